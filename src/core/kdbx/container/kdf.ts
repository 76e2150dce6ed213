import {
  ByteUtils,
  Consts,
  CryptoEngine,
  Int64,
  type KdbxHeader,
  KeyEncryptorAes,
  KeyEncryptorKdf,
  VarDictionary,
} from 'kdbxweb';

import type { Cryptography } from '@/device/cryptography';

import { required, SafeError } from '../errors';
import {
  MAX_AES_KDF_ROUNDS,
  MAX_ARGON2_LANES,
  MAX_ARGON2_MEMORY_BYTES,
  MAX_ARGON2_WORK_BYTES,
} from '../limits';
import type { Pacer } from '../pacer';

const AES_ROUNDS_PER_SLICE = 100_000;

export interface KdfTools {
  cryptography: Cryptography;
  pacer: Pacer;
  onProgress?: (fraction: number | null) => void;
}

/** In the form of KDBX 4, whatever the file's version. */
export function kdfParameters(header: KdbxHeader): VarDictionary {
  if (header.versionMajor >= 4) return required(header.kdfParameters);
  const { Bytes, UInt64 } = VarDictionary.ValueType;
  const parameters = new VarDictionary();
  const rounds = Math.min(required(header.keyEncryptionRounds), Number.MAX_SAFE_INTEGER);
  parameters.set(
    '$UUID',
    Bytes,
    ByteUtils.arrayToBuffer(ByteUtils.base64ToBytes(Consts.KdfId.Aes)),
  );
  parameters.set('S', Bytes, header.transformSeed);
  parameters.set('R', UInt64, Int64.from(rounds));
  return parameters;
}

export function checkKdf(header: KdbxHeader): void {
  const parameters = kdfParameters(header);
  const id = kdfId(parameters);
  if (id === Consts.KdfId.Argon2d || id === Consts.KdfId.Argon2id) checkArgon2(parameters);
  else if (id !== Consts.KdfId.Aes) throw new SafeError('unsupportedKdf');
  else if (count(parameters, 'R') > MAX_AES_KDF_ROUNDS) throw new SafeError('kdfTooCostly');
  if (bytes(parameters, 'S').byteLength !== 32) throw new SafeError('unsupportedKdf');
}

function checkArgon2(parameters: VarDictionary): void {
  const version = parameters.get('V');
  if (version === 0x10) throw new SafeError('oldArgon2');
  const memory = count(parameters, 'M');
  const lanes = count(parameters, 'P');
  if (
    memory > MAX_ARGON2_MEMORY_BYTES ||
    memory * count(parameters, 'I') > MAX_ARGON2_WORK_BYTES ||
    lanes > MAX_ARGON2_LANES
  ) {
    throw new SafeError('kdfTooCostly');
  }
  const hasSecretInputs = parameters.get('K') !== undefined || parameters.get('A') !== undefined;
  if (version !== 0x13 || hasSecretInputs || memory % 1024 !== 0 || memory < lanes * 8 * 1024) {
    throw new SafeError('unsupportedKdf');
  }
}

export function transformKey(
  compositeKey: ArrayBuffer,
  header: KdbxHeader,
  tools: KdfTools,
): Promise<ArrayBuffer> {
  const parameters = kdfParameters(header);
  const transform = kdfId(parameters) === Consts.KdfId.Aes ? aesKdf : argon2;
  return transform(compositeKey, parameters, tools);
}

/** In slices, because a phone's Web Crypto runs AES on the JavaScript thread. */
async function aesKdf(
  compositeKey: ArrayBuffer,
  parameters: VarDictionary,
  { pacer, onProgress }: KdfTools,
): Promise<ArrayBuffer> {
  const rounds = count(parameters, 'R');
  let key: Uint8Array = new Uint8Array(compositeKey);
  for (let done = 0; done < rounds; done += AES_ROUNDS_PER_SLICE) {
    onProgress?.(done / rounds);
    await pacer.pauseIfDue();
    const slice = Math.min(AES_ROUNDS_PER_SLICE, rounds - done);
    key = await KeyEncryptorAes.encrypt(key, bytes(parameters, 'S'), slice);
  }
  return CryptoEngine.sha256(ByteUtils.arrayToBuffer(key));
}

function argon2(
  compositeKey: ArrayBuffer,
  parameters: VarDictionary,
  { cryptography, onProgress }: KdfTools,
): Promise<ArrayBuffer> {
  onProgress?.(null);
  CryptoEngine.setArgon2Impl(async (password, salt, memoryKiB, passes, keyLength, lanes, type) => {
    const key = await cryptography.argon2({
      variant: type === CryptoEngine.Argon2TypeArgon2d ? 'argon2d' : 'argon2id',
      password: new Uint8Array(password),
      salt: new Uint8Array(salt),
      memoryKiB,
      passes,
      lanes,
      keyLength,
    });
    return ByteUtils.arrayToBuffer(key);
  });
  return KeyEncryptorKdf.encrypt(compositeKey, parameters);
}

function kdfId(parameters: VarDictionary): string {
  return ByteUtils.bytesToBase64(bytes(parameters, '$UUID'));
}

function bytes(parameters: VarDictionary, name: string): ArrayBuffer {
  const value = parameters.get(name);
  return required(value instanceof ArrayBuffer ? value : null);
}

function count(parameters: VarDictionary, name: string): number {
  const value = parameters.get(name);
  // Int64's own `value` throws past 2^53, where we want to name the cause.
  const number = value instanceof Int64 ? value.hi * 2 ** 32 + value.lo : value;
  return required(typeof number === 'number' && number >= 1 ? number : null);
}
