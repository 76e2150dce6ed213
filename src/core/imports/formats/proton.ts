import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { parseKeyOrSetupCode } from '@/core/otp/setup-uri';
import { KEY_LENGTH, splitNonce } from '@/core/sealing/aes-gcm';

import { decryptText, passwordBytes } from '../decryption';
import type { ExportContents, ExportFile } from '../export-file';
import { optionalText, readItems } from '../rows';

const ARGON2 = { variant: 'argon2id', memoryKiB: 19_456, passes: 2, lanes: 1 } as const;
const ASSOCIATED_DATA = 'proton.authenticator.export.v1';

const entrySchema = z.object({ content: z.object({ uri: z.string(), name: optionalText }) });

export function readProton(json: unknown): ExportFile {
  return { source: 'proton', contents: readEntries(json) };
}

export function readEncryptedProton(json: unknown): ExportFile {
  const file = z.object({ salt: z.string(), content: z.string() }).parse(json);
  const salt = fromBase64(file.salt);
  const content = splitNonce(fromBase64(file.content));
  return {
    source: 'proton',
    unlock: async ({ password }, { cryptography }) => {
      const request = { ...ARGON2, password: passwordBytes(password), salt, keyLength: KEY_LENGTH };
      const key = await cryptography.argon2(request);
      const associatedData = utf8fromString(ASSOCIATED_DATA);
      return readEntries(JSON.parse(await decryptText({ ...content, key, associatedData })));
    },
  };
}

function readEntries(json: unknown): ExportContents {
  const { entries } = z.object({ entries: z.unknown() }).parse(json);
  return readItems(entries, entrySchema, ({ content }) => ({
    reading: parseKeyOrSetupCode(content.uri, { label: content.name }),
  }));
}
