import { utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { readToken } from '@/core/otp/token';
import { KEY_LENGTH, splitNonce } from '@/core/sealing/aes-gcm';

import { decryptText, passwordBytes, pbkdf2 } from '../decryption';
import { type ExportContents, type ExportFile, ImportError } from '../export-file';
import { nameOfNumber, optionalNumber, optionalText, readItems } from '../rows';

const SIGNATURE_LENGTH = 16;
const SALT_LENGTH = 16;
const ARGON2 = { variant: 'argon2id', memoryKiB: 65_536, passes: 3, lanes: 4 } as const;
const OLD = { saltEnd: 20, ivEnd: 36, rounds: 64_000 };

const TYPES = { 1: 'hotp', 2: 'totp', 4: 'steam' };
const ALGORITHMS = { 0: 'SHA1', 1: 'SHA256', 2: 'SHA512' };

const authenticatorSchema = z.object({
  Type: z.number(),
  Issuer: optionalText,
  Username: optionalText,
  Secret: optionalText,
  Algorithm: z.number().default(0),
  Digits: optionalNumber,
  Period: optionalNumber,
  Counter: optionalNumber,
  Ranking: z.number().nullish(),
});

export function readStratum(json: unknown): ExportFile {
  return { source: 'stratum', contents: readAuthenticators(json) };
}

export function readEncryptedStratum(bytes: Uint8Array): ExportFile {
  const body = bytes.subarray(SIGNATURE_LENGTH);
  return {
    source: 'stratum',
    unlock: async ({ password }, { cryptography }) => {
      const salt = body.subarray(0, SALT_LENGTH);
      const request = { ...ARGON2, password: passwordBytes(password), salt, keyLength: KEY_LENGTH };
      const key = await cryptography.argon2(request);
      const text = await decryptText({ key, ...splitNonce(body.subarray(SALT_LENGTH)) });
      return readAuthenticators(JSON.parse(text));
    },
  };
}

export function readOldEncryptedStratum(bytes: Uint8Array): ExportFile {
  const body = new Uint8Array(bytes.subarray(SIGNATURE_LENGTH));
  return {
    source: 'stratum',
    unlock: async ({ password }) => {
      const raw = await pbkdf2(password, body.slice(0, OLD.saltEnd), 'SHA-1', OLD.rounds);
      const key = await crypto.subtle.importKey('raw', raw, 'AES-CBC', false, ['decrypt']);
      const parameters = { name: 'AES-CBC', iv: body.slice(OLD.saltEnd, OLD.ivEnd) };
      try {
        const plain = await crypto.subtle.decrypt(parameters, key, body.slice(OLD.ivEnd));
        return readAuthenticators(JSON.parse(utf8toString(new Uint8Array(plain))));
      } catch {
        // Without a MAC, a wrong password shows only as bad padding or as nonsense.
        throw new ImportError('wrongPassword');
      }
    },
  };
}

function readAuthenticators(json: unknown): ExportContents {
  const { Authenticators } = z.object({ Authenticators: z.unknown() }).parse(json);
  return readItems(Authenticators, authenticatorSchema, (item) => ({
    reading: readToken({
      type: nameOfNumber(TYPES, item.Type),
      issuer: item.Issuer,
      label: item.Username,
      secret: item.Secret,
      algorithm: nameOfNumber(ALGORITHMS, item.Algorithm),
      digits: item.Digits,
      period: item.Period,
      counter: item.Counter,
    }),
    position: item.Ranking,
  }));
}
