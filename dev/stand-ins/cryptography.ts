import { chacha20 } from '@noble/ciphers/chacha.js';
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
  chacha20(key, nonce) {
    let done = 0;
    return (bytes) => {
      const output = chacha20(key, nonce, bytes, undefined, done / 64);
      done += bytes.length;
      return output;
    };
  },
};
