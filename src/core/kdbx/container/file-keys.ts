import { ByteUtils, CryptoEngine, HmacBlockTransform, Int64, type KdbxHeader } from 'kdbxweb';

import { joinBytes } from '@/core/bytes';

import { required } from '../errors';
import { compositeKey, type MasterKey } from './credentials';
import { type KdfTools, transformKey } from './kdf';

/** The keys of one file, which depend on the seeds in its header. */
export interface FileKeys {
  cipherKey: ArrayBuffer;
  hmacKey: ArrayBuffer;
}

export async function deriveFileKeys(
  masterKey: MasterKey,
  header: KdbxHeader,
  tools: KdfTools,
): Promise<FileKeys> {
  const composite = await compositeKey(masterKey);
  const transformed = await transformKey(composite, header, tools);
  const seeded = joinBytes([required(header.masterSeed), transformed]);
  const marked = joinBytes([seeded, Uint8Array.of(1)]);
  const keys = {
    cipherKey: await CryptoEngine.sha256(seeded.buffer),
    hmacKey: await CryptoEngine.sha512(marked.buffer),
  };
  [composite, transformed, seeded, marked].forEach(ByteUtils.zeroBuffer);
  return keys;
}

export function wipeFileKeys({ cipherKey, hmacKey }: FileKeys): void {
  [cipherKey, hmacKey].forEach(ByteUtils.zeroBuffer);
}

export async function signHeader(headerBytes: ArrayBuffer, keys: FileKeys): Promise<ArrayBuffer> {
  const key = await HmacBlockTransform.getHmacKey(keys.hmacKey, new Int64(0xffffffff, 0xffffffff));
  return CryptoEngine.hmacSha256(key, headerBytes);
}
