import fc from 'fast-check';

import { accountFormSchema, toAccountFields } from './account-form';
import { anyToken, SEEDED } from './testing/arbitraries';
import { token } from './testing/samples';

const HEX_KEY = '3132333435363738393031323334353637383930';
const typed = (changes) =>
  accountFormSchema().safeParse({ ...toAccountFields(token()), ...changes });

test.each([
  { secret: 'gezd gnbv gy3t qojq-GEZD\u00a0GNBV GY3T QOJQ\n' },
  { secret: HEX_KEY, isHex: true },
  { label: ' ana ', period: ' 30' },
])('takes %j', (changes) => {
  expect(typed(changes).data).toEqual(token());
});

test.each([
  [{ label: ' ' }, 'missing'],
  [{ secret: 'JBSWY3DP' }, 'tooShort'],
  [{ secret: 'JBSWY3DPEHPK3PX!' }, 'notBase32'],
  [{ secret: HEX_KEY }, 'maybeHex'],
  [{ isHex: true }, 'notHex'],
  [{ period: '9' }, 'outOfRange'],
  [{ period: '121' }, 'outOfRange'],
  [{ period: '' }, 'outOfRange'],
  [{ type: 'hotp', counter: '1.5' }, 'notWhole'],
])('refuses %j', (changes, message) => {
  expect(typed(changes).error.issues).toMatchObject([{ message }]);
});

test('an account that came without a label needs none', () => {
  const steam = token({ issuer: 'Steam', label: '' });
  expect(accountFormSchema(steam).parse(toAccountFields(steam))).toEqual(steam);
});

test('any scanned or imported account saves after a rename', () => {
  fc.assert(
    fc.property(anyToken, (each) => {
      const fields = { ...toAccountFields(each), label: 'renamed' };
      expect(accountFormSchema(each).parse(fields)).toEqual({ ...each, label: 'renamed' });
    }),
    SEEDED,
  );
});
