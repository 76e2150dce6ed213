import { fromBase64 } from '@exodus/bytes/base64.js';
import { z } from 'zod';

import { splitName } from '@/core/otp/setup-uri';
import { readToken } from '@/core/otp/token';

import { decryptText, pbkdf2 } from '../decryption';
import { type ExportContents, type ExportFile, ImportError } from '../export-file';
import { optionalNumber, optionalText, readItems } from '../rows';

const PBKDF2_ROUNDS = 10_000;

const fileSchema = z.object({ services: z.unknown().optional(), servicesEncrypted: optionalText });
const serviceSchema = z.object({
  name: optionalText,
  secret: optionalText,
  order: z.object({ position: z.number().nullish() }).nullish(),
  otp: z
    .object({
      account: optionalText,
      issuer: optionalText,
      label: optionalText,
      tokenType: optionalText,
      algorithm: optionalText,
      digits: optionalNumber,
      period: optionalNumber,
      counter: optionalNumber,
    })
    .nullish(),
});

export function readTwoFas(json: unknown): ExportFile {
  const { services, servicesEncrypted } = fileSchema.parse(json);
  if (!servicesEncrypted) return { source: 'twoFas', contents: readServices(services) };

  const [data, salt, nonce] = servicesEncrypted.split(':').map((part) => fromBase64(part));
  if (!data || !salt || !nonce) throw new ImportError('damaged');
  return {
    source: 'twoFas',
    unlock: async ({ password }) => {
      const key = await pbkdf2(password, salt, 'SHA-256', PBKDF2_ROUNDS);
      return readServices(JSON.parse(await decryptText({ key, nonce, data })));
    },
  };
}

function readServices(services: unknown): ExportContents {
  return readItems(services, serviceSchema, ({ name, secret, order, otp }) => {
    const issuer = name || otp?.issuer || '';
    const label = otp?.account ?? splitName(otp?.label ?? '', issuer).label;
    return {
      reading: readToken({ ...otp, type: otp?.tokenType, issuer, label, secret }),
      position: order?.position,
    };
  });
}
