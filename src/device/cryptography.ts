interface Argon2Request {
  variant: 'argon2d' | 'argon2id';
  password: Uint8Array;
  salt: Uint8Array;
  memoryKiB: number;
  passes: number;
  lanes: number;
  keyLength: number;
}

interface ScryptRequest {
  password: Uint8Array;
  salt: Uint8Array;
  cost: number;
  blockSize: number;
  parallelism: number;
  keyLength: number;
}

/** What Web Crypto lacks. AES, HMAC, SHA and PBKDF2 come from the global `crypto.subtle`. */
export interface Cryptography {
  randomBytes(length: number): Uint8Array;
  /** Version 0x13 only. */
  argon2(request: Argon2Request): Promise<Uint8Array>;
  scrypt(request: ScryptRequest): Promise<Uint8Array>;
  /** As in RFC 8439, from block 0. Each call goes on from the last, which took whole blocks. */
  chacha20(key: Uint8Array, nonce: Uint8Array): (bytes: Uint8Array) => Uint8Array;
}
