import { fromBase64 } from '@exodus/bytes/base64.js';
import { fromHex } from '@exodus/bytes/hex.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { readToken } from '@/core/otp/token';
import { joinBytes } from '@/core/bytes';
import { decryptGcm, KEY_LENGTH } from '@/core/sealing/aes-gcm';

import { passwordBytes } from '../decryption';
import { type ExportContents, type ExportFile, ImportError, type Unlock } from '../export-file';
import { optionalNumber, optionalText, readItems } from '../rows';

const PASSWORD_SLOT = 1;
/** N × r × p, over all slots: eight times Aegis's own setting, and at most 256 MiB. */
const MAX_SCRYPT_WORK = 2 ** 21;

const gcmSchema = z.object({ nonce: z.string(), tag: z.string() });
const fileSchema = z.object({ header: z.unknown(), db: z.unknown() });
const headerSchema = z.object({
  slots: z.array(z.looseObject({ type: z.number() })),
  params: gcmSchema,
});
const slotSchema = z.object({
  key: z.string(),
  key_params: gcmSchema,
  salt: z.string(),
  n: z.int().positive(),
  r: z.int().positive(),
  p: z.int().positive(),
});
const entrySchema = z.object({
  type: z.string(),
  name: optionalText,
  issuer: optionalText,
  favorite: z.boolean().nullish(),
  info: z.object({
    secret: optionalText,
    algo: optionalText,
    digits: optionalNumber,
    period: optionalNumber,
    counter: optionalNumber,
  }),
});

export function readAegis(json: unknown): ExportFile {
  const { header, db } = fileSchema.parse(json);
  return typeof db === 'string'
    ? { source: 'aegis', unlock: unlocker(headerSchema.parse(header), fromBase64(db)) }
    : { source: 'aegis', contents: readVault(db) };
}

function readVault(vault: unknown): ExportContents {
  const { entries } = z.object({ entries: z.unknown() }).parse(vault);
  return readItems(entries, entrySchema, ({ type, name, issuer, favorite, info }) => ({
    reading: readToken({ ...info, type, issuer, label: name, algorithm: info.algo }),
    pinned: favorite,
  }));
}

function unlocker(header: z.infer<typeof headerSchema>, vault: Uint8Array): Unlock {
  const slots = z
    .array(slotSchema)
    .parse(header.slots.filter(({ type }) => type === PASSWORD_SLOT));
  if (slots.length === 0) throw new ImportError('encryptedAegis');
  const work = slots.reduce((sum, { n, r, p }) => sum + n * r * p, 0);
  if (work > MAX_SCRYPT_WORK) throw new ImportError('tooCostly');

  return async ({ password }, { cryptography }) => {
    for (const slot of slots) {
      const slotKey = await cryptography.scrypt({
        password: passwordBytes(password),
        salt: fromHex(slot.salt),
        cost: slot.n,
        blockSize: slot.r,
        parallelism: slot.p,
        keyLength: KEY_LENGTH,
      });
      const masterKey = await decrypt(slotKey, fromHex(slot.key), slot.key_params);
      if (!masterKey) continue;
      const plain = await decrypt(masterKey, vault, header.params);
      if (!plain) throw new ImportError('damaged');
      return readVault(JSON.parse(utf8toString(plain)));
    }
    throw new ImportError('wrongPassword');
  };
}

function decrypt(
  key: Uint8Array,
  ciphertext: Uint8Array,
  { nonce, tag }: z.infer<typeof gcmSchema>,
): Promise<Uint8Array | null> {
  return decryptGcm({ key, nonce: fromHex(nonce), data: joinBytes([ciphertext, fromHex(tag)]) });
}
