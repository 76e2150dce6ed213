import fc from 'fast-check';

import { parseSetupCode, toSetupUri } from './setup-uri';
import { anyToken, SEEDED } from './testing/arbitraries';
import { RFC_SECRET, token } from './testing/samples';

const KEY = `secret=${RFC_SECRET}`;

test.each([
  [`otpauth://totp/Example:ana?${KEY}`, {}],
  [` OTPAUTH://TOTP/Example%3A%20ana?SECRET=${RFC_SECRET.toLowerCase()}\n`, {}],
  [`otpauth://totp/Old:ana?${KEY}&amp;issuer=Example`, {}],
  [`otpauth://totp/ana?issuer=Example&secret=${RFC_SECRET.replace(/.{4}/g, '$&+')}`, {}],
  [`otpauth://totp/Example:100%?${KEY}`, { label: '100%' }],
  [`otpauth://totp/Example:team #1?${KEY}`, { label: 'team #1' }],
  [`otpauth://totp/a:b:ana?${KEY}&issuer=a:b`, { issuer: 'a:b' }],
  [
    `otpauth://totp/Example:ana?${KEY}&algorithm=sha-256&digits=7&period=300`,
    { algorithm: 'SHA256', digits: 7, period: 300 },
  ],
  [`otpauth://hotp/Example:ana?${KEY}&counter=5`, { type: 'hotp', counter: 5 }],
  [`otpauth://totp/Steam:ana?${KEY}`, { type: 'steam', issuer: 'Steam', digits: 5 }],
])('reads %j', (text, changes) => {
  expect(parseSetupCode(text)).toEqual({ ok: true, token: token(changes) });
});

test.each([
  ['otpauth://totp/ana', 'secret'],
  ['otpauth://totp/ana?secret=0189', 'secret'],
  [`otpauth://totp/ana?${KEY}&secret=JBSWY3DPEHPK3PXP`, 'ambiguous'],
  [`otpauth://totp/ana?${KEY} - old phone`, 'ambiguous'],
  [`otpauth://totp/ana?${KEY}&algorithm=MD5`, 'algorithm'],
  [`otpauth://totp/ana?${KEY}&digits=11`, 'digits'],
  [`otpauth://totp/ana?${KEY}&period=0`, 'period'],
  [`otpauth://hotp/ana?${KEY}&counter=-1`, 'counter'],
  [`otpauth://motp/ana?${KEY}`, 'type'],
])('gives no default for %j', (text, fault) => {
  expect(parseSetupCode(text)).toMatchObject({ ok: false, fault });
});

test('any token reads back from its own setup code', () => {
  fc.assert(
    fc.property(anyToken, (each) => {
      expect(parseSetupCode(toSetupUri(each))).toEqual({ ok: true, token: each });
    }),
    SEEDED,
  );
});

test('a mangled code is refused, or gives a token that is stable', () => {
  fc.assert(
    fc.property(anyToken, fc.nat(200), fc.string({ unit: 'binary' }), (each, at, noise) => {
      const uri = toSetupUri(each);
      const reading = parseSetupCode(uri.slice(0, at) + noise + uri.slice(at + 1));
      if (reading.ok) expect(parseSetupCode(toSetupUri(reading.token))).toEqual(reading);
      else expect(reading.fault).toEqual(expect.any(String));
    }),
    SEEDED,
  );
});
