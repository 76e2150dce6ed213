import { Secret } from 'otpauth';

import type { NewAccount } from '../../otp/account-book';
import { toSetupUri } from '../../otp/setup-uri';

const step = ({ type, period, counter }: NewAccount) =>
  type === 'hotp' ? { counter } : { period };

/** Accounts in the shapes that other authenticators export. */
export const aegisVault = (accounts: NewAccount[]) => ({
  version: 3,
  entries: accounts.map((each) => ({
    type: each.type,
    name: each.label,
    issuer: each.issuer,
    favorite: each.pinned,
    info: { secret: each.secret, algo: each.algorithm, digits: each.digits, ...step(each) },
  })),
});

export const aegis = (accounts: NewAccount[]) => ({
  version: 1,
  header: { slots: null, params: null },
  db: aegisVault(accounts),
});

export const twoFas = (accounts: NewAccount[]) => ({
  schemaVersion: 4,
  services: accounts
    .map((each, position) => ({
      name: each.issuer,
      secret: each.secret,
      order: { position },
      otp: {
        account: each.label,
        tokenType: each.type.toUpperCase(),
        algorithm: each.algorithm,
        digits: each.digits,
        ...step(each),
      },
    }))
    .reverse(),
});

export const andOtp = (accounts: NewAccount[]) =>
  accounts.map((each) => {
    const { secret, issuer, label, algorithm, digits } = each;
    return {
      secret,
      issuer,
      label,
      algorithm,
      digits,
      type: each.type.toUpperCase(),
      ...step(each),
    };
  });

export const bitwarden = (accounts: NewAccount[]) => ({
  encrypted: false,
  items: [
    { name: 'A note', type: 2 },
    { name: 'A plain login', login: { password: 'hunter2', totp: null } },
    ...accounts.map((each) => ({
      name: 'Item',
      favorite: each.pinned,
      login: { totp: toSetupUri(each) },
    })),
  ],
});

export const bitwardenCsv = (accounts: NewAccount[]) =>
  [
    'folder,favorite,type,name,notes,login_username,login_password,login_totp',
    ',,note,A note,"two\notpauth://totp/lines?secret=AAAA",,,',
    ...accounts.map((each) => `,${each.pinned ? 1 : ''},login,Item,,,hunter2,${toSetupUri(each)}`),
  ].join('\n');

export const freeOtp = (accounts: NewAccount[]) => ({
  tokenOrder: accounts.map(({ issuer, label }) => `${issuer}:${label}`),
  tokens: accounts
    .map(({ type, issuer, label, secret, algorithm, digits, period, counter }) => ({
      type: type === 'hotp' ? 'HOTP' : 'TOTP',
      issuerExt: issuer,
      secret: [...Int8Array.from(Secret.fromBase32(secret).bytes)],
      algo: algorithm,
      ...{ label, digits, period, counter },
    }))
    .reverse(),
});

export const proton = (accounts: NewAccount[]) => ({
  version: 1,
  entries: accounts.map((each) => ({
    content: {
      uri: each.type === 'steam' ? `steam://${each.secret}` : toSetupUri(each),
      name: each.label,
    },
  })),
});

export const stratum = (accounts: NewAccount[]) => ({
  Authenticators: accounts
    .map((each, Ranking) => ({
      Type: { hotp: 1, totp: 2, steam: 4 }[each.type],
      Issuer: each.issuer,
      Username: each.label,
      Secret: each.secret,
      Algorithm: { SHA1: 0, SHA256: 1, SHA512: 2 }[each.algorithm],
      Digits: each.digits,
      Period: each.period,
      Counter: each.counter,
      Ranking,
    }))
    .reverse(),
});

export const uriList = (accounts: NewAccount[]) => accounts.map(toSetupUri).join('\n');
