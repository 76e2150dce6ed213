import { MAX_RECORDS, withRecord } from './history';

const fill = (count, raw) =>
  Array.from({ length: count }, (_, id) => ({ id, title: '', raw })).reduce(
    (records, record) => withRecord(records, record),
    [],
  );

test('the oldest records go once the cap is reached', () => {
  const records = fill(MAX_RECORDS + 2, 'short');
  expect(records).toHaveLength(MAX_RECORDS);
  expect([records[0].id, records.at(-1).id]).toEqual([MAX_RECORDS + 1, 2]);
});

test('the fullest codes stay within what Android can read back', () => {
  const records = fill(MAX_RECORDS, '\u0001'.repeat(2953));
  expect(Buffer.byteLength(JSON.stringify(records))).toBeLessThan(1_600_000);
  expect(records[0].id).toBe(MAX_RECORDS - 1);
});
