import { readOtpFields, toOtpFields } from './keepass-fields';
import { RFC_SECRET, token } from './testing/samples';

const read = (fields) =>
  readOtpFields((name) => ({ Title: 'Example', UserName: 'ana', ...fields })[name]);

test.each([
  [{ otp: `otpauth://totp/Example:ana?secret=${RFC_SECRET}` }, {}],
  [{ otp: RFC_SECRET }, {}],
  [{ otp: `key=${RFC_SECRET}&size=8&step=60` }, { digits: 8, period: 60 }],
  [
    { 'TOTP Seed': RFC_SECRET, 'TOTP Settings': '30;S' },
    { type: 'steam', digits: 5 },
  ],
  [
    { 'TimeOtp-Secret': '12345678901234567890', 'TimeOtp-Algorithm': 'HMAC-SHA-256' },
    { algorithm: 'SHA256' },
  ],
  [
    { 'HmacOtp-Secret-Base64': btoa('12345678901234567890'), 'HmacOtp-Counter': '4' },
    { type: 'hotp', counter: 4 },
  ],
])('reads %j', (fields, changes) => {
  expect(read(fields)).toEqual({ ok: true, token: token(changes) });
});

test('an entry without such fields has no token', () => {
  expect(read({})).toBeNull();
});

test('HOTP stays out of the field where KeePassXC would show a time-based code', () => {
  const names = toOtpFields(token({ type: 'hotp' })).map(({ name }) => name);
  expect(names).toEqual(['HmacOtp-Secret-Base32', 'HmacOtp-Counter']);
});
