import { toBase32 } from '@exodus/bytes/base32.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { CustomField } from '@/core/kdbx/types';

import { readBase64Secret, readHexSecret } from './secret';
import { parseKeyOrSetupCode, toSetupUri } from './setup-uri';
import {
  type RawToken,
  readToken,
  type Token,
  TOKEN_DEFAULTS,
  type TokenName,
  type TokenReading,
} from './token';
import { readParameters } from './uri-parameters';

/** One of a KeePass entry's fields, by its name. */
export type FieldOf = (name: string) => string | null | undefined;

/** Whether a field of a KeePass entry holds a one-time code's key or settings. */
export function isOtpField(name: string): boolean {
  return /^(?:otp$|TOTP Se(?:ed|ttings)$|TimeOtp-|HmacOtp-)/.test(name);
}

/** The token of a KeePass entry, in any client's layout. Null when the entry has none. */
export function readOtpFields(field: FieldOf): TokenReading | null {
  const name: TokenName = { issuer: field('Title') ?? '', label: field('UserName') ?? '' };
  const otp = field('otp')?.trim();
  if (otp && !/^(?:\w+=[^&]*&)*key=/i.test(otp)) return parseKeyOrSetupCode(otp, name);
  const raw = otp
    ? keeOtpToken(otp)
    : (seedToken(field) ??
      keePassToken(field, 'TimeOtp', 'totp') ??
      keePassToken(field, 'HmacOtp', 'hotp'));
  return raw && readToken({ ...name, ...raw });
}

/** The KeeOtp plug-in's `key=…&size=…&step=…`. */
function keeOtpToken(text: string): RawToken {
  const { values } = readParameters(text);
  const isBase32 = /^base32$/i.test(values.get('encoding') ?? 'base32');
  return {
    type: values.get('type'),
    secret: isBase32 ? values.get('key') : null,
    algorithm: values.get('otphashmode'),
    digits: values.get('size'),
    period: values.get('step'),
    counter: values.get('counter'),
  };
}

/** Older KeePassXC entries, whose settings read `30;6`, or `30;S` for Steam. */
function seedToken(field: FieldOf): RawToken | null {
  const secret = field('TOTP Seed');
  if (!secret) return null;
  const [period, digits] = field('TOTP Settings')?.split(';') ?? [];
  return { type: digits?.trim() === 'S' ? 'steam' : 'totp', secret, period, digits };
}

const KEEPASS_ENCODINGS: [string, (text: string) => string | null][] = [
  ['Secret-Base32', (text) => text],
  ['Secret-Hex', readHexSecret],
  ['Secret-Base64', readBase64Secret],
  ['Secret', (text) => toBase32(utf8fromStringLoose(text))],
];

function keePassToken(field: FieldOf, prefix: string, type: Token['type']): RawToken | null {
  for (const [encoding, decode] of KEEPASS_ENCODINGS) {
    const key = field(`${prefix}-${encoding}`);
    if (!key) continue;
    return {
      type,
      secret: decode(key),
      algorithm: field(`${prefix}-Algorithm`),
      digits: field(`${prefix}-Length`),
      period: field(`${prefix}-Period`),
      counter: field(`${prefix}-Counter`),
    };
  }
  return null;
}

export function plainField(name: string, value: string): CustomField {
  return { name, value, isProtected: false };
}

/** HOTP stays out of `otp`, where KeePassXC would show a time-based code for it. */
export function toOtpFields(token: Token): CustomField[] {
  const { type, secret, algorithm, digits, counter } = token;
  if (type !== 'hotp') return [{ name: 'otp', value: toSetupUri(token), isProtected: true }];
  return [
    { name: 'HmacOtp-Secret-Base32', value: secret, isProtected: true },
    plainField('HmacOtp-Counter', `${counter}`),
    // KeePass defines no fields for these two, and knows only their defaults.
    ...(digits === TOKEN_DEFAULTS.digits ? [] : [plainField('HmacOtp-Length', `${digits}`)]),
    ...(algorithm === TOKEN_DEFAULTS.algorithm ? [] : [plainField('HmacOtp-Algorithm', algorithm)]),
  ];
}
