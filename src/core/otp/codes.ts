import { HOTP, Secret } from 'otpauth';

import type { Token } from './token';

const STEAM_ALPHABET = '23456789BCDFGHJKMNPQRTVWXY';
/** Ten digits hold all 31 bits of the truncated HMAC. */
const UNTRUNCATED_DIGITS = 10;

/** The code for one value of the moving factor: an HOTP counter or a time step. */
export function codeFor({ type, secret, algorithm, digits }: Token, counter: number): string {
  const input = { secret: Secret.fromBase32(secret), algorithm, counter };
  if (type !== 'steam') return HOTP.generate({ ...input, digits });

  const value = Number(HOTP.generate({ ...input, digits: UNTRUNCATED_DIGITS }));
  const base = STEAM_ALPHABET.length;
  return Array.from({ length: digits }, (_, place) =>
    STEAM_ALPHABET.charAt(Math.floor(value / base ** place) % base),
  ).join('');
}

export function unixSeconds(milliseconds: number): number {
  return Math.floor(milliseconds / 1000);
}

export function timeStep(period: number, seconds: number): number {
  return Math.floor(seconds / period);
}

export function secondsLeft(period: number, seconds: number): number {
  return period - (seconds % period);
}

/** The code at a Unix time in seconds; for HOTP, the one that the stored counter gives. */
export function codeAt(token: Token, seconds: number): string {
  return codeFor(token, token.type === 'hotp' ? token.counter : timeStep(token.period, seconds));
}

/** Groups of three, with no digit left alone at the end. Five characters stay together. */
export function groupCode(code: string): string {
  return code.length <= 5 ? code : code.replace(/.{3}(?=.{2})/g, '$& ');
}
