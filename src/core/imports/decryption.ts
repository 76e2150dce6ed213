import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';

import { decryptGcm, type GcmMessage, KEY_LENGTH } from '@/core/sealing/aes-gcm';

import { ImportError } from './export-file';

export function passwordBytes(password: string): Uint8Array<ArrayBuffer> {
  return utf8fromStringLoose(password);
}

export async function pbkdf2(
  password: string,
  salt: Uint8Array,
  hash: 'SHA-1' | 'SHA-256',
  iterations: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const base = await crypto.subtle.importKey('raw', passwordBytes(password), 'PBKDF2', false, [
    'deriveBits',
  ]);
  const parameters = { name: 'PBKDF2', salt: new Uint8Array(salt), hash, iterations };
  return new Uint8Array(await crypto.subtle.deriveBits(parameters, base, KEY_LENGTH * 8));
}

export async function decryptText(message: GcmMessage): Promise<string> {
  const plain = await decryptGcm(message);
  if (!plain) throw new ImportError('wrongPassword');
  return utf8toString(plain);
}
