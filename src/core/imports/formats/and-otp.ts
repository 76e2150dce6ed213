import { utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { readToken, type TokenName } from '@/core/otp/token';
import { decryptGcm, splitNonce } from '@/core/sealing/aes-gcm';

import { passwordBytes, pbkdf2 } from '../decryption';
import { type ExportContents, type ExportFile, ImportError } from '../export-file';
import { optionalNumber, optionalText, readItems } from '../rows';

const MAX_PBKDF2_ROUNDS = 10_000_000;
const SALT_START = 4;
const SALT_END = 16;

const entrySchema = z.object({
  type: optionalText,
  issuer: optionalText,
  label: optionalText,
  secret: optionalText,
  algorithm: optionalText,
  digits: optionalNumber,
  period: optionalNumber,
  counter: optionalNumber,
});

/** Other apps export bare arrays too, under other names that would be taken for absent values. */
export function isAndOtp(json: unknown): boolean {
  const signature = z.object({ secret: z.string(), label: z.string(), type: z.string() });
  return (
    Array.isArray(json) &&
    (json.length === 0 || json.some((entry) => signature.safeParse(entry).success))
  );
}

export function readAndOtp(json: unknown): ExportFile {
  return { source: 'andOtp', contents: readEntries(json) };
}

/** Neither encrypted form has a signature, so only the password can tell them apart. */
export function readEncryptedAndOtp(bytes: Uint8Array): ExportFile {
  if (bytes.length <= SALT_END) throw new ImportError('unknownFormat');
  return {
    source: 'andOtp',
    unlock: async ({ password }) => {
      const plain = (await decryptOld(bytes, password)) ?? (await decrypt(bytes, password));
      if (!plain) throw new ImportError('wrongPassword');
      return readEntries(JSON.parse(utf8toString(plain)));
    },
  };
}

async function decrypt(bytes: Uint8Array, password: string): Promise<Uint8Array | null> {
  const rounds = new DataView(bytes.buffer, bytes.byteOffset).getUint32(0);
  if (rounds === 0 || rounds > MAX_PBKDF2_ROUNDS) return null;
  const key = await pbkdf2(password, bytes.subarray(SALT_START, SALT_END), 'SHA-1', rounds);
  return decryptGcm({ key, ...splitNonce(bytes.subarray(SALT_END)) });
}

async function decryptOld(bytes: Uint8Array, password: string): Promise<Uint8Array | null> {
  const key = new Uint8Array(await crypto.subtle.digest('SHA-256', passwordBytes(password)));
  return decryptGcm({ key, ...splitNonce(bytes) });
}

function readEntries(entries: unknown): ExportContents {
  return readItems(entries, entrySchema, (entry) => ({
    reading: readToken(entry.issuer === undefined ? { ...entry, ...oldName(entry.label) } : entry),
  }));
}

function oldName(name?: string | null): TokenName {
  const [, issuer = '', label = ''] = /^(?:(.*?) - )?([^]*)$/.exec(name ?? '') ?? [];
  return { issuer, label };
}
