import { argon2d, argon2id, scrypt } from 'hash-wasm';

import type { Cryptography } from '@/device/cryptography';

export const wasmCryptography: Cryptography = {
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  argon2: ({ variant, password, salt, memoryKiB, passes, lanes, keyLength }) =>
    ({ argon2d, argon2id })[variant]({
      password,
      salt,
      memorySize: memoryKiB,
      iterations: passes,
      parallelism: lanes,
      hashLength: keyLength,
      outputType: 'binary',
    }),
  scrypt: ({ cost, keyLength, ...request }) =>
    scrypt({ ...request, costFactor: cost, hashLength: keyLength, outputType: 'binary' }),
};
