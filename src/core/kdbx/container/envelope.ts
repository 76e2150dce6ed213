import {
  BinaryStream,
  ByteUtils,
  Consts,
  CryptoEngine,
  Kdbx,
  KdbxContext,
  KdbxError,
  KdbxHeader,
} from 'kdbxweb';

import { sameBytes } from '@/core/bytes';

import { SafeError } from '../errors';
import { MAX_FILE_BYTES } from '../limits';
import { AttachmentPool } from './attachment-pool';
import { checkCipher } from './cipher';
import { checkKdf } from './kdf';

const HASH_BYTES = 32;
const SIGNATURE_AND_VERSION_BYTES = 12;

/** What a file shows without its password. */
export interface Envelope {
  header: KdbxHeader;
  headerBytes: ArrayBuffer;
  headerHash: ArrayBuffer;
  /** Null in KDBX 3. */
  headerHmac: ArrayBuffer | null;
  payload: Uint8Array;
}

/** kdbxweb's header reads and writes attachments through the pool of a database object. */
export function newContext(): KdbxContext {
  const kdbx = new Kdbx();
  kdbx.binaries = new AttachmentPool();
  return new KdbxContext({ kdbx });
}

/** Refuses whatever can be refused before the key is derived. */
export async function readEnvelope(file: Uint8Array): Promise<Envelope> {
  if (file.length > MAX_FILE_BYTES) throw new SafeError('tooLarge');
  checkSignature(file);
  const stream = new BinaryStream(ByteUtils.arrayToBuffer(file));
  const header = readHeader(stream);
  const headerBytes = stream.readBytesNoAdvance(0, stream.pos);
  const headerHash = await CryptoEngine.sha256(headerBytes);

  let headerHmac = null;
  if (header.versionMajor >= 4) {
    if (!sameBytes(stream.readBytes(HASH_BYTES), headerHash)) throw new SafeError('damaged');
    headerHmac = stream.readBytes(HASH_BYTES);
    checkBlockFraming(file.subarray(stream.pos));
  }
  const payload = file.subarray(stream.pos);
  if (header.masterSeed?.byteLength !== 32 || payload.length <= HASH_BYTES) {
    throw new SafeError('damaged');
  }
  checkCipher(header);
  checkKdf(header);
  return { header, headerBytes, headerHash, headerHmac, payload };
}

export function readHeader(stream: BinaryStream): KdbxHeader {
  try {
    return KdbxHeader.read(stream, newContext());
  } catch (error) {
    const isVersion = error instanceof KdbxError && error.code === Consts.ErrorCodes.InvalidVersion;
    // Past the signatures, the same error is about a part of the header, not about the file.
    throw new SafeError(
      isVersion && stream.pos <= SIGNATURE_AND_VERSION_BYTES ? 'unsupportedVersion' : 'damaged',
    );
  }
}

export function uint32At(bytes: Uint8Array, offset: number): number | null {
  if (offset < 0 || offset + 4 > bytes.length) return null;
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(offset, true);
}

function checkSignature(file: Uint8Array): void {
  const { FileMagic, Sig2Kdb } = Consts.Signatures;
  if (uint32At(file, 0) !== FileMagic) throw new SafeError('notKdbx');
  if (uint32At(file, 4) === Sig2Kdb) throw new SafeError('keePass1');
}

/** Each block is an HMAC, a length and that many bytes. An empty one ends a complete file. */
function checkBlockFraming(blocks: Uint8Array): void {
  let offset = 0;
  let length;
  do {
    length = uint32At(blocks, offset + HASH_BYTES);
    if (length === null) throw new SafeError('damaged');
    offset += HASH_BYTES + 4 + length;
  } while (length > 0);
}
