import {
  BinaryStream,
  Consts,
  CryptoEngine,
  HmacBlockTransform,
  Int64,
  KdbxHeader,
  VarDictionary,
} from 'kdbxweb';

import { joinBytes } from '@/core/bytes';

import { required, SafeError } from '../errors';
import { MAX_CONTENT_BYTES, MAX_FILE_BYTES } from '../limits';
import type { KdbxDevice } from '../types';
import type { WrittenXml } from '../xml/write';
import { applyCipher } from './cipher';
import { newContext, readHeader } from './envelope';
import { type FileKeys, signHeader } from './file-keys';
import { kdfParameters } from './kdf';

/** KDBX 4.1 with AES-256, and Argon2d at 64 MiB, 3 passes and 2 lanes. */
export function newHeader(): KdbxHeader {
  const { UInt32, UInt64 } = VarDictionary.ValueType;
  const header = KdbxHeader.create();
  header.versionMinor = 1;
  header.setKdf(Consts.KdfId.Argon2d);
  const parameters = required(header.kdfParameters);
  parameters.set('M', UInt64, Int64.from(64 * 1024 * 1024));
  parameters.set('I', UInt64, Int64.from(3));
  parameters.set('P', UInt32, 2);
  header.generateSalts();
  return header;
}

/** The same cipher, KDF cost and public data in KDBX 4, with every seed, salt and IV fresh. */
export function nextHeader(previous: KdbxHeader): KdbxHeader {
  const header = readHeader(new BinaryStream(headerBytes(previous)));
  header.kdfParameters = kdfParameters(header);
  if (header.versionMajor < 4) header.setVersion(4);
  header.crsAlgorithm = Consts.CrsAlgorithm.ChaCha20;
  header.generateSalts();
  return header;
}

/** Refuses to write a file that would be too large to open again. */
export async function encrypt(
  xml: WrittenXml,
  header: KdbxHeader,
  keys: FileKeys,
  { codecs, cryptography }: KdbxDevice,
): Promise<Uint8Array> {
  const content = xml.appendTo(innerHeaderBytes(header, xml));
  if (content.length > MAX_CONTENT_BYTES) throw new SafeError('tooLarge');
  const isGzip = header.compression === Consts.CompressionAlgorithm.GZip;
  const stored = isGzip ? await codecs.gzip(content) : content;
  const encrypted = await applyCipher('encrypt', header, keys.cipherKey, stored, cryptography);
  const start = headerBytes(header);
  const file = joinBytes([
    start,
    await CryptoEngine.sha256(start),
    await signHeader(start, keys),
    await HmacBlockTransform.encrypt(encrypted, keys.hmacKey),
  ]);
  if (file.length > MAX_FILE_BYTES) throw new SafeError('tooLarge');
  return file;
}

function headerBytes(header: KdbxHeader): ArrayBuffer {
  const stream = new BinaryStream();
  header.write(stream);
  return stream.getWrittenBytes();
}

function innerHeaderBytes(header: KdbxHeader, { binaries }: WrittenXml): ArrayBuffer {
  const context = newContext();
  binaries.forEach((binary) => context.kdbx.binaries.addWithHash(binary));
  const stream = new BinaryStream();
  header.writeInnerHeader(stream, context);
  return stream.getWrittenBytes();
}
