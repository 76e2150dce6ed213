import { createCipheriv } from 'node:crypto';

import type { Cryptography } from '@/device/cryptography';

import { wasmCryptography } from './cryptography';

/** ChaCha20 comes from OpenSSL, as on a phone. */
export const nodeCryptography: Cryptography = {
  ...wasmCryptography,
  chacha20(key, nonce) {
    const cipher = createCipheriv('chacha20', key, Buffer.concat([Buffer.alloc(4), nonce]));
    return (bytes) => new Uint8Array(cipher.update(bytes));
  },
};
