import { readBase32Secret } from './secret';

export const TOKEN_TYPES = ['totp', 'hotp', 'steam'] as const;
export const ALGORITHMS = ['SHA1', 'SHA256', 'SHA512'] as const;
export const TOKEN_DEFAULTS = { algorithm: 'SHA1', digits: 6, period: 30, counter: 0 } as const;
export const STEAM_DIGITS = 5;

/** All that it takes to name an account and compute its codes. */
export interface Token {
  type: (typeof TOKEN_TYPES)[number];
  issuer: string;
  label: string;
  /** Upper-case Base32 without padding, so that equal keys are equal strings. */
  secret: string;
  algorithm: (typeof ALGORITHMS)[number];
  digits: number;
  period: number;
  /** The next counter to use. */
  counter: number;
}

/** A token as another program wrote it. What is null, absent or empty takes its default. */
export interface RawToken {
  type?: string | null;
  issuer?: string | null;
  label?: string | null;
  secret?: string | null;
  algorithm?: string | null;
  digits?: string | number | null;
  period?: string | number | null;
  counter?: string | number | null;
}

export type TokenFault =
  | 'malformed'
  | 'ambiguous'
  | 'pushOnly'
  | 'type'
  | 'secret'
  | 'algorithm'
  | 'digits'
  | 'period'
  | 'counter';

export type TokenName = Pick<Token, 'issuer' | 'label'>;

export type TokenReading =
  { ok: true; token: Token } | { ok: false; fault: TokenFault; name: TokenName };

/** Checks a token from outside. An unusable value is a fault, since a default gives wrong codes. */
export function readToken(raw: RawToken): TokenReading {
  const type = TOKEN_TYPES.find((known) => known === (raw.type || 'totp').toLowerCase());
  if (!type) return refuseToken('type', raw);

  const secret = readBase32Secret(raw.secret ?? '');
  if (!secret) return refuseToken('secret', raw);

  const hash = (raw.algorithm || TOKEN_DEFAULTS.algorithm).toUpperCase().replace(/HMAC|[-_ ]/g, '');
  const algorithm = ALGORITHMS.find((known) => known === hash);
  if (!algorithm) return refuseToken('algorithm', raw);

  const digits = type === 'steam' ? STEAM_DIGITS : wholeNumber(raw.digits, TOKEN_DEFAULTS.digits);
  if (digits === null || digits < 5 || digits > 10) return refuseToken('digits', raw);

  const period = wholeNumber(type === 'hotp' ? null : raw.period, TOKEN_DEFAULTS.period);
  if (!period) return refuseToken('period', raw);

  const counter = wholeNumber(type === 'hotp' ? raw.counter : null, TOKEN_DEFAULTS.counter);
  if (counter === null) return refuseToken('counter', raw);

  return {
    ok: true,
    token: { type, ...readName(raw), secret, algorithm, digits, period, counter },
  };
}

export function refuseToken(fault: TokenFault, raw: RawToken = {}): TokenReading {
  return { ok: false, fault, name: readName(raw) };
}

export function renamed(
  reading: TokenReading,
  rename: (name: TokenName) => TokenName,
): TokenReading {
  return reading.ok
    ? { ok: true, token: { ...reading.token, ...rename(reading.token) } }
    : { ...reading, name: rename(reading.name) };
}

export function wholeNumber(
  value: RawToken['period'],
  absent: number | null = null,
): number | null {
  const text = String(value ?? '').trim();
  if (!text) return absent;
  return /^\d+$/.test(text) && Number.isSafeInteger(Number(text)) ? Number(text) : null;
}

/** Controls and direction overrides disguise a name; XML and URIs cannot hold the rest. */
const UNFIT_FOR_A_NAME = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069\ufffe\uffff]+/gu;

export function readName({ issuer, label }: RawToken): TokenName {
  const clean = (text?: string | null): string => text?.replace(UNFIT_FOR_A_NAME, ' ').trim() ?? '';
  return { issuer: clean(issuer), label: clean(label) };
}
