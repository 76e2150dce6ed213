import { ByteUtils, ChaCha20, Consts, CryptoEngine, type KdbxHeader } from 'kdbxweb';

import { required, SafeError } from '../errors';
import type { Pacer } from '../pacer';

const TWOFISH = 'rWjyn1dvS7mjatR6+WU0bA==';
const IV_BYTES = new Map<string, number>([
  [Consts.CipherId.Aes, 16],
  [Consts.CipherId.ChaCha20, 12],
]);
/** Whole 64-byte blocks, so that each slice goes on where the last one ended. */
const CHACHA_SLICE_BYTES = 16 * 1024;

export function checkCipher(header: KdbxHeader): void {
  const { id } = required(header.dataCipherUuid);
  if (!IV_BYTES.has(id)) throw new SafeError(id === TWOFISH ? 'twofish' : 'unsupportedCipher');
  if (header.encryptionIV?.byteLength !== IV_BYTES.get(id)) throw new SafeError('damaged');
}

export async function applyCipher(
  direction: 'encrypt' | 'decrypt',
  header: KdbxHeader,
  key: ArrayBuffer,
  data: ArrayBuffer | Uint8Array,
  pacer?: Pacer,
): Promise<ArrayBuffer> {
  const iv = required(header.encryptionIV);
  const input = ByteUtils.arrayToBuffer(data);
  if (header.dataCipherUuid?.id === Consts.CipherId.Aes) {
    const aes = CryptoEngine.createAesCbc();
    await aes.importKey(key);
    return aes[direction](input, iv);
  }

  const chacha = new ChaCha20(new Uint8Array(key), new Uint8Array(iv));
  const output = new Uint8Array(input.byteLength);
  for (let offset = 0; offset < output.length; offset += CHACHA_SLICE_BYTES) {
    const slice = new Uint8Array(input).subarray(offset, offset + CHACHA_SLICE_BYTES);
    output.set(chacha.encrypt(slice), offset);
    await pacer?.pauseIfDue();
  }
  return output.buffer;
}
