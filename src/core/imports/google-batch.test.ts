import { manyAccounts } from '@/core/otp/testing/samples';

import { addToBatch, batchContents } from './google-batch';
import { accountFields, exportCode, field, googleCodes } from './testing/google-codes';

const accounts = manyAccounts(35);
const [first, second, third, fourth] = googleCodes(accounts);

test('codes are read in any order, once each, and the missing ones are named', () => {
  const begun = addToBatch([], [fourth, second, fourth]);
  expect(begun).toMatchObject({ missing: [1, 3], problem: null });
  const whole = addToBatch(begun.codes, [third, decodeURIComponent(first)]);
  expect(batchContents(whole)).toEqual({ accounts, skipped: [], missingCodes: [] });
});

test.each([
  ['otherExport', googleCodes(accounts, 7)[1]],
  ['damagedCode', second.slice(0, 80)],
  ['notExportCode', 'https://example.com'],
])('%s adds nothing', (problem, text) => {
  const { codes } = addToBatch([], [first]);
  expect(addToBatch(codes, [text])).toMatchObject({ missing: [2, 3, 4], problem });
});

test('a code that is cut at any byte gives no shortened key', () => {
  const bytes = field(1, accountFields(accounts[0]));
  for (let end = 1; end < bytes.length; end++) {
    expect(addToBatch([], [exportCode(bytes.slice(0, end))]).problem).toBe('damagedCode');
  }
});
