import { createHash } from 'node:crypto';

import { Secret } from 'otpauth';

import type { NewAccount } from '../account-book';
import type { Token } from '../token';

export const RFC_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

export function token(changes: Partial<Token> = {}): Token {
  return {
    type: 'totp',
    issuer: 'Example',
    label: 'ana',
    secret: RFC_SECRET,
    algorithm: 'SHA1',
    digits: 6,
    period: 30,
    counter: 0,
    ...changes,
  };
}

export function account(changes: Partial<NewAccount> = {}): NewAccount {
  return { ...token(), pinned: false, ...changes };
}

export function secretOf(seed: string | number): string {
  return Secret.fromHex(createHash('sha1').update(String(seed)).digest('hex')).base32;
}

/** Accounts that Google Authenticator could hold: every tenth is HOTP, and all have their own key. */
export function manyAccounts(count: number): NewAccount[] {
  return Array.from({ length: count }, (_, index) =>
    account({
      issuer: `Service ${index}`,
      label: `ana+${index}@example.com`,
      secret: secretOf(index),
      algorithm: index % 7 === 5 ? 'SHA256' : index % 7 === 6 ? 'SHA512' : 'SHA1',
      digits: index % 6 === 4 ? 8 : 6,
      ...(index % 10 === 9 && { type: 'hotp', counter: index }),
    }),
  );
}

/** One of each kind. */
export const MIXED_ACCOUNTS = [
  account({ issuer: 'Büro', label: 'zoë+work@example.com', secret: secretOf('a') }),
  account({ issuer: 'Mail', secret: secretOf('b'), algorithm: 'SHA512', digits: 8, period: 50 }),
  account({
    type: 'hotp',
    issuer: 'Bank',
    secret: secretOf('c'),
    algorithm: 'SHA256',
    digits: 7,
    counter: 12,
  }),
  account({ type: 'steam', issuer: 'Steam', secret: secretOf('d'), digits: 5 }),
];
