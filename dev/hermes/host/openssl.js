// Plays the C++ half of react-native-quick-crypto. Its real JavaScript runs on top, and so decides
// which Web Crypto calls work. Like the C++, these take an ArrayBuffer and no view of one.
import { cbc, gcm } from '@noble/ciphers/aes.js';
import { chacha20 } from '@noble/ciphers/chacha.js';
import { argon2d, argon2id } from '@noble/hashes/argon2.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { scrypt } from '@noble/hashes/scrypt.js';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

const HASHES = { sha1, sha256, sha512 };
const TAG_LENGTH = 16;

function view(buffer) {
  if (!(buffer instanceof ArrayBuffer)) throw new TypeError('The value is not an ArrayBuffer');
  return new Uint8Array(buffer);
}

const toBuffer = (bytes) => bytes.slice().buffer;

function createDigest() {
  let state;
  return {
    createHash: (name) => (state = HASHES[name].create()),
    createHmac: (name, key) => (state = hmac.create(HASHES[name], view(key))),
    update: (data) => state.update(view(data)),
    digest: () => toBuffer(state.digest()),
  };
}

function createChaCha20(key, iv) {
  if (iv.byteLength !== 16) throw new Error('ChaCha20 IV must be 16 bytes');
  let block = new DataView(iv).getUint32(0, true);
  return {
    update(data) {
      const output = chacha20(view(key), view(iv).slice(4), view(data), undefined, block);
      block += data.byteLength / 64;
      return toBuffer(output);
    },
  };
}

function createCipher({ isCipher, cipherType, cipherKey, iv }) {
  if (cipherType === 'chacha20') return createChaCha20(cipherKey, iv);
  const mode = { cbc, gcm }[cipherType.slice(-3)];
  let input, associatedData;
  let tag = new Uint8Array();
  return {
    setAAD: (data) => (associatedData = view(data)),
    setAuthTag: (data) => (tag = view(data)),
    getAuthTag: () => toBuffer(tag),
    update(data) {
      input = view(data);
      return new ArrayBuffer(0);
    },
    final() {
      const cipher = mode(view(cipherKey), view(iv), associatedData);
      if (!isCipher) return toBuffer(cipher.decrypt(concatBytes(input, tag)));
      const output = cipher.encrypt(input);
      const end = output.length - (mode === gcm ? TAG_LENGTH : 0);
      tag = output.subarray(end);
      return toBuffer(output.subarray(0, end));
    },
  };
}

export function fillRandomly(bytes) {
  bytes.set(bytes.map(() => Math.random() * 256));
  return bytes;
}

export const hybridObjects = {
  Hash: createDigest,
  Hmac: createDigest,
  Cipher: () => ({
    getCipherInfo: (name) => ({ chacha20: { keyLength: 32, ivLength: 16 } })[name],
  }),
  CipherFactory: () => ({ createCipher }),
  KeyObjectHandle() {
    let key;
    return { init: (_type, data) => (key = view(data).slice()), exportKey: () => toBuffer(key) };
  },
  Random: () => ({
    randomFillSync: (buffer, start, size) =>
      fillRandomly(view(buffer).subarray(start, start + size)),
  }),
  Pbkdf2: () => ({
    pbkdf2: async (password, salt, c, dkLen, hash) =>
      toBuffer(pbkdf2(HASHES[hash], view(password), view(salt), { c, dkLen })),
  }),
  Argon2: () => ({
    hash: async (variant, password, salt, p, dkLen, m, t) =>
      toBuffer({ argon2d, argon2id }[variant](view(password), view(salt), { p, dkLen, m, t })),
  }),
  Scrypt: () => ({
    async deriveKey(password, salt, N, r, p, maxmem, dkLen) {
      if (128 * r * (N + 2) + 128 * r * p > maxmem) throw new Error('memory limit exceeded');
      return toBuffer(scrypt(view(password), view(salt), { N, r, p, dkLen }));
    },
  }),
  Utils: () => ({
    bufferToString(buffer, encoding, start, end) {
      const bytes = view(buffer).subarray(start, end);
      return encoding === 'latin1'
        ? Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')
        : new TextDecoder(encoding, { ignoreBOM: true }).decode(bytes);
    },
  }),
};
