import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { ByteUtils, Credentials, CryptoEngine, ProtectedValue } from 'kdbxweb';

import { SafeError } from '../errors';
import type { SafeCredentials } from '../types';

const MAX_XML_KEY_FILE_BYTES = 64 * 1024;

/** The hashes that make up a master key. */
export type MasterKey = Pick<Credentials, 'passwordHash' | 'keyFileHash'>;

export async function hashPassword(password: string): Promise<ProtectedValue> {
  return ProtectedValue.fromBinary(await ProtectedValue.fromString(password).getHash());
}

/** The keys that the credentials may mean, the likelier first. */
export async function candidateKeys(credentials: SafeCredentials): Promise<MasterKey[]> {
  const keyFileHash = credentials.keyFile ? await hashKeyFile(credentials.keyFile) : undefined;
  const withoutPassword = { passwordHash: undefined, keyFileHash };
  if ('passwordDigest' in credentials) {
    if (!credentials.passwordDigest) return [withoutPassword];
    return [{ passwordHash: ProtectedValue.fromBase64(credentials.passwordDigest), keyFileHash }];
  }
  if (credentials.password === null) return [withoutPassword];
  const typed = { passwordHash: await hashPassword(credentials.password), keyFileHash };
  return keyFileHash && credentials.password === '' ? [withoutPassword, typed] : [typed];
}

export function copyKey({ passwordHash, keyFileHash }: MasterKey): MasterKey {
  return { passwordHash: passwordHash?.clone(), keyFileHash: keyFileHash?.clone() };
}

export function wipeKey({ passwordHash, keyFileHash }: MasterKey): void {
  passwordHash?.value.fill(0);
  keyFileHash?.value.fill(0);
}

export async function compositeKey(key: MasterKey): Promise<ArrayBuffer> {
  return Object.assign(await new Credentials(null).ready, key).getHash();
}

/** Any file can be a key file. kdbxweb would refuse other XML, such as an SVG, so we hash that. */
async function hashKeyFile(file: Uint8Array): Promise<ProtectedValue | undefined> {
  const holdsKey =
    file.length === 32 ||
    file.length === 64 ||
    (file.length <= MAX_XML_KEY_FILE_BYTES && utf8toStringLoose(file).includes('<KeyFile'));
  // A copy, because kdbxweb scrambles the bytes that it is given.
  const key = holdsKey
    ? Uint8Array.from(file)
    : await CryptoEngine.sha256(ByteUtils.arrayToBuffer(file));
  try {
    return (await new Credentials(null, key).ready).keyFileHash;
  } catch {
    throw new SafeError('invalidKeyFile');
  }
}
