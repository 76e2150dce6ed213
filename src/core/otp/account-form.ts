import { z } from 'zod';

import { readBase32Secret, readHexSecret } from './secret';
import {
  ALGORITHMS,
  readName,
  readToken,
  type Token,
  TOKEN_DEFAULTS,
  TOKEN_TYPES,
  wholeNumber,
} from './token';

/** For values that the user types. One that was scanned or imported stays as it is. */
export const TYPED_LIMITS = { secretLength: 16, minPeriod: 10, maxPeriod: 120, digits: [6, 8] };

const fieldsSchema = z.object({
  type: z.enum(TOKEN_TYPES),
  issuer: z.string(),
  label: z.string(),
  secret: z.string(),
  isHex: z.boolean(),
  algorithm: z.enum(ALGORITHMS),
  digits: z.number(),
  period: z.string(),
  counter: z.string(),
});
export type AccountFields = z.infer<typeof fieldsSchema>;

export type SecretProblem = 'tooShort' | 'notBase32' | 'maybeHex' | 'notHex';

export function toAccountFields(token?: Token): AccountFields {
  const { type = 'totp', issuer = '', label = '', secret = '' } = token ?? {};
  const { algorithm, digits, period, counter } = token ?? TOKEN_DEFAULTS;
  const numbers = { digits, period: `${period}`, counter: `${counter}` };
  return { type, issuer, label, secret, isHex: false, algorithm, ...numbers };
}

export function accountFormSchema(original?: Token): z.ZodType<Token, AccountFields> {
  return fieldsSchema.transform((fields, context) => {
    const secret = (fields.isHex ? readHexSecret : readBase32Secret)(fields.secret);
    const problems = {
      label:
        !readName(fields).label &&
        !(original?.label === '' && readName(fields).issuer) &&
        'missing',
      secret: secret !== original?.secret && secretProblem(fields, secret),
      period: fields.type !== 'hotp' && !isAllowedPeriod(fields.period, original) && 'outOfRange',
      counter: fields.type === 'hotp' && wholeNumber(fields.counter) === null && 'notWhole',
    };
    for (const [field, message] of Object.entries(problems)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
    const reading = readToken({ ...fields, secret });
    return reading.ok ? reading.token : z.NEVER;
  });
}

function secretProblem(typed: AccountFields, secret: string | null): SecretProblem | null {
  if (secret && secret.length >= TYPED_LIMITS.secretLength) return null;
  if (typed.isHex) return 'notHex';
  if (secret || typed.secret.trim().length < TYPED_LIMITS.secretLength) return 'tooShort';
  return readHexSecret(typed.secret) ? 'maybeHex' : 'notBase32';
}

function isAllowedPeriod(typed: string, original?: Token): boolean {
  const period = wholeNumber(typed) ?? 0;
  const { minPeriod, maxPeriod } = TYPED_LIMITS;
  return period === original?.period || (period >= minPeriod && period <= maxPeriod);
}
