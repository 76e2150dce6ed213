import { Buffer } from 'node:buffer';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import type { Codecs } from '@/device/codecs';

const chunkSize = 256 * 1024;

/** A Buffer's `slice` and `toString` differ from those of the Uint8Array that a phone returns. */
const plain = (buffer: Buffer): Uint8Array =>
  new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);

export const nodeCodecs: Codecs = {
  gzip: async (bytes) => plain(await promisify(gzip)(bytes, { chunkSize })),
  gunzip: async (bytes, maxOutputLength) =>
    plain(await promisify(gunzip)(bytes, { chunkSize, maxOutputLength })),
  decodeUtf8: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(),
};
