import { BinaryStream, ByteUtils, Consts, HashedBlockTransform, HmacBlockTransform } from 'kdbxweb';

import { sameBytes } from '@/core/bytes';
import type { Codecs } from '@/device/codecs';
import type { Cryptography } from '@/device/cryptography';

import { required, SafeError } from '../errors';
import { MAX_CONTENT_BYTES } from '../limits';
import type { KdbxDevice } from '../types';
import { Keystream } from '../xml/keystream';
import { XmlSource } from '../xml/source';
import { applyCipher } from './cipher';
import { type Envelope, newContext, uint32At } from './envelope';
import { type FileKeys, signHeader } from './file-keys';

export async function keysFit(
  envelope: Envelope,
  keys: FileKeys,
  cryptography: Cryptography,
): Promise<boolean> {
  const { header, headerBytes, headerHmac, payload } = envelope;
  if (headerHmac) {
    if (sameBytes(headerHmac, await signHeader(headerBytes, keys))) return true;
    // Keys that the blocks accept are right, so it is the header's signature that has changed.
    const blocks = HmacBlockTransform.decrypt(ByteUtils.arrayToBuffer(payload), keys.hmacKey);
    if (await blocks.catch(() => null)) throw new SafeError('damaged');
    return false;
  }
  // Decrypting KDBX 3 fails alike for a wrong key and a cut file. Its known first bytes tell which.
  const start = required(header.streamStartBytes);
  const expected = await applyCipher('encrypt', header, keys.cipherKey, start, cryptography);
  return sameBytes(expected.slice(0, start.byteLength), payload.subarray(0, start.byteLength));
}

/** The keys are known to fit, so any failure is the file's. */
export async function decrypt(
  envelope: Envelope,
  keys: FileKeys,
  { codecs, cryptography }: KdbxDevice,
): Promise<XmlSource> {
  try {
    const { header } = envelope;
    const stored = new Uint8Array(await decryptPayload(envelope, keys, cryptography));
    const isGzip = header.compression === Consts.CompressionAlgorithm.GZip;
    const content = isGzip ? await inflate(stored, codecs, MAX_CONTENT_BYTES) : stored;

    const isKdbx3 = header.versionMajor < 4;
    const context = newContext();
    const stream = new BinaryStream(ByteUtils.arrayToBuffer(content));
    if (!isKdbx3) header.readInnerHeader(stream, context);
    const { binaries } = context.kdbx;
    await binaries.computeHashes();
    const origin = {
      keystream: await Keystream.of(header, cryptography),
      binaries,
      isKdbx3,
      codecs,
    };
    return new XmlSource(content.subarray(stream.pos), origin);
  } catch (error) {
    throw error instanceof SafeError ? error : new SafeError('damaged');
  }
}

export async function inflate(
  gzip: Uint8Array,
  codecs: Codecs,
  maxBytes: number,
): Promise<Uint8Array> {
  try {
    return await codecs.gunzip(gzip, maxBytes);
  } catch {
    const statedSize = uint32At(gzip, gzip.length - 4) ?? 0;
    throw new SafeError(statedSize > maxBytes ? 'tooLarge' : 'damaged');
  }
}

async function decryptPayload(
  { header, payload }: Envelope,
  { cipherKey, hmacKey }: FileKeys,
  cryptography: Cryptography,
): Promise<ArrayBuffer> {
  if (header.versionMajor >= 4) {
    const encrypted = await HmacBlockTransform.decrypt(ByteUtils.arrayToBuffer(payload), hmacKey);
    return applyCipher('decrypt', header, cipherKey, encrypted, cryptography);
  }
  const blocks = await applyCipher('decrypt', header, cipherKey, payload, cryptography);
  return HashedBlockTransform.decrypt(blocks.slice(required(header.streamStartBytes).byteLength));
}
