import { getRandomValues } from 'expo-crypto';
import { argon2, createCipheriv, scrypt } from 'react-native-quick-crypto';

import type { Cryptography } from '../cryptography';

type KeyCallback = (error: Error | null, key?: Uint8Array) => void;

/** On failure Argon2 passes an empty key beside the error. A Buffer's `slice` would not copy. */
function derive(start: (done: KeyCallback) => void): Promise<Uint8Array> {
  return new Promise((resolve, reject) =>
    start((error, key) => (error || !key ? reject(error) : resolve(new Uint8Array(key)))),
  );
}

export const cryptography: Cryptography = {
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  argon2({ variant, password, salt, memoryKiB, passes, lanes, keyLength }) {
    const parameters = {
      message: password,
      nonce: salt,
      memory: memoryKiB,
      passes,
      parallelism: lanes,
      tagLength: keyLength,
    };
    return derive((done) => argon2(variant, parameters, done));
  },
  scrypt({ password, salt, cost: N, blockSize: r, parallelism: p, keyLength }) {
    // What OpenSSL needs. The default limit of 32 MiB is just too small for an Aegis vault.
    const maxmem = 128 * r * (N + p + 2);
    return derive((done) => scrypt(password, salt, keyLength, { N, r, p, maxmem }, done));
  },
  chacha20(key, nonce) {
    // OpenSSL takes the block counter in front of the nonce.
    const cipher = createCipheriv('chacha20', key, Uint8Array.of(0, 0, 0, 0, ...nonce));
    return (bytes) => new Uint8Array(cipher.update(bytes));
  },
};
