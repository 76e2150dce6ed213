import { ByteUtils, Consts, CryptoEngine, type KdbxHeader } from 'kdbxweb';

import type { Cryptography } from '@/device/cryptography';

import { required, SafeError } from '../errors';

const TWOFISH = 'rWjyn1dvS7mjatR6+WU0bA==';
const IV_BYTES = new Map<string, number>([
  [Consts.CipherId.Aes, 16],
  [Consts.CipherId.ChaCha20, 12],
]);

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
  cryptography: Cryptography,
): Promise<ArrayBuffer> {
  const iv = required(header.encryptionIV);
  const input = ByteUtils.arrayToBuffer(data);
  if (header.dataCipherUuid?.id === Consts.CipherId.Aes) {
    const aes = CryptoEngine.createAesCbc();
    await aes.importKey(key);
    return aes[direction](input, iv);
  }

  const chacha = cryptography.chacha20(new Uint8Array(key), new Uint8Array(iv));
  return ByteUtils.arrayToBuffer(chacha(new Uint8Array(input)));
}
