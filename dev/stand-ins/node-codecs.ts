import { Buffer } from 'node:buffer';
import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';

import type { Codecs } from '@/device/codecs';

/** As in the native module. */
const GZIP_OPTIONS = { level: 3, chunkSize: 256 * 1024 };

const asBuffer = ({ buffer, byteOffset, length }: Uint8Array): Buffer =>
  Buffer.from(buffer, byteOffset, length);

/** A Buffer's `slice` and `toString` differ from those of the Uint8Array that a phone returns. */
const plain = ({ buffer, byteOffset, length }: Buffer): Uint8Array =>
  new Uint8Array(buffer, byteOffset, length);

export const nodeCodecs: Codecs = {
  gzip: async (bytes) => plain(await promisify(gzip)(bytes, GZIP_OPTIONS)),
  async gunzip(bytes, maxOutputLength) {
    // Output that fits one chunk is not copied, and gzip's last four bytes state its size.
    const statedSize = asBuffer(bytes).readUInt32LE(bytes.length - 4);
    const chunkSize = Math.max(Math.min(statedSize, maxOutputLength), constants.Z_DEFAULT_CHUNK);
    return plain(await promisify(gunzip)(bytes, { chunkSize, maxOutputLength }));
  },
  decodeUtf8: (bytes) => asBuffer(bytes).toString('utf8'),
  decodeLatin1: (bytes) => asBuffer(bytes).toString('latin1'),
};
