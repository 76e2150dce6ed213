import { Secret } from 'otpauth';

import { codeAt, codeFor, groupCode } from './codes';
import { token } from './testing/samples';

const rfcKey = (length) => Secret.fromUTF8('1234567890'.repeat(7).slice(0, length)).base32;

test.each([
  [59, '94287082', '46119246', '90693936'],
  [1111111109, '07081804', '68084774', '25091201'],
  [1234567890, '89005924', '91819424', '93441116'],
  [20000000000, '65353130', '77737706', '47863826'],
])('the codes of RFC 6238 at %i s', (seconds, ...expected) => {
  const codes = Object.entries({ SHA1: 20, SHA256: 32, SHA512: 64 }).map(([algorithm, length]) =>
    codeAt(token({ algorithm, secret: rfcKey(length), digits: 8 }), seconds),
  );
  expect(codes).toEqual(expected);
});

test('the codes of RFC 4226', () => {
  const codes = [0, 1, 2, 9].map((counter) => codeFor(token({ type: 'hotp' }), counter));
  expect(codes).toEqual(['755224', '287082', '359152', '520489']);
});

test('a Steam code spells the truncated value in its own alphabet, lowest place first', () => {
  // RFC 4226 gives 1094287082 for counter 1.
  expect(codeAt(token({ type: 'steam', digits: 5 }), 59)).toBe('PV9M4');
});

test('no digit stands alone in a group', () => {
  const groups = ['12345', '123456', '1234567', '12345678'].map(groupCode);
  expect(groups).toEqual(['12345', '123 456', '123 4567', '123 456 78']);
});
