import { toBase32 } from '@exodus/bytes/base32.js';
import { z } from 'zod';

import { STEAM_ISSUER } from '@/core/otp/setup-uri';
import { readToken } from '@/core/otp/token';

import type { ExportFile } from '../export-file';
import { optionalNumber, optionalText, readItems } from '../rows';

const fileSchema = z.object({ tokens: z.unknown(), tokenOrder: z.array(z.string()) });
const tokenSchema = z.object({
  type: optionalText,
  issuerExt: optionalText,
  issuerInt: optionalText,
  label: optionalText,
  secret: z.array(z.int().min(-128).max(255)).catch([]),
  algo: optionalText,
  digits: optionalNumber,
  period: optionalNumber,
  counter: optionalNumber,
});

export function readFreeOtp(json: unknown): ExportFile {
  const { tokens, tokenOrder } = fileSchema.parse(json);
  const positions = new Map(tokenOrder.map((name, position) => [name, position]));
  const contents = readItems(tokens, tokenSchema, (token) => ({
    reading: readToken({
      ...token,
      type: token.issuerExt === STEAM_ISSUER && token.type === 'TOTP' ? 'steam' : token.type,
      issuer: token.issuerExt || token.issuerInt,
      secret: toBase32(Uint8Array.from(token.secret)),
      algorithm: token.algo,
      // It stores one less than the setup code said, which makes -1 of a counter never used.
      counter: token.counter === -1 ? 0 : token.counter,
    }),
    position:
      positions.get(`${token.issuerInt}:${token.label}`) ??
      positions.get(`${token.issuerExt}:${token.label}`) ??
      positions.get(token.label ?? ''),
  }));
  return { source: 'freeOtp', contents };
}
