import fc from 'fast-check';

import { applyForm, entryFormSchema, startingForm } from './entry-form';
import { dayText, dayTextInMonths, parseDay } from './expiry-day';
import { safeWith } from './testing/safe-with';

const FROM_A_DESKTOP = {
  title: '',
  username: ' sam\t',
  notes: 'one\r\ntwo',
  tags: ['b', 'a'],
  expiresAt: Date.UTC(2030, 4, 6, 13, 37, 21),
  fields: [{ name: ' PIN ', value: '1\n2', isProtected: true }],
};

async function editing() {
  const { safe, uuids } = await safeWith(FROM_A_DESKTOP);
  const before = startingForm(safe, uuids[0]);
  const check = (typed) => entryFormSchema(before, false).safeParse({ ...before, ...typed });
  const save = (typed) => applyForm(safe, before, check(typed).data, uuids[0]);
  return { safe, uuid: uuids[0], check, save };
}

test('changing the password leaves every other value exactly as it was', async () => {
  const { save, uuid } = await editing();
  expect(save({ password: ' new ' }).entry(uuid)).toMatchObject({
    ...FROM_A_DESKTOP,
    password: ' new ',
  });
});

test('saving an untouched form is no edit', async () => {
  const { save, safe } = await editing();
  expect(save({})).toBe(safe);
});

test('tags are tidied, the expiry can be cleared, and a field left blank is dropped', async () => {
  const { save, uuid } = await editing();
  const fields = [{ name: '', value: '', isProtected: false }];
  expect(save({ tags: ' work;home , ,work', expires: ' ', fields }).entry(uuid)).toMatchObject({
    tags: ['work', 'home'],
    expiresAt: null,
    fields: [],
  });
});

const named = (...names) => ({
  fields: names.map((name) => ({ name, value: 'x', isProtected: false })),
});

test.each([
  [{ title: ' ' }, 'titleRequired', 'title'],
  [{ expires: '03/04/2030' }, 'invalidDay', 'expires'],
  [named(''), 'nameRequired', 'fields.0.name'],
  [named('Password'), 'nameTaken', 'fields.0.name'],
  [named('PIN', 'PIN'), 'nameTaken', 'fields.1.name'],
])('%j is refused beside its field', async (typed, fault, path) => {
  const { issues } = (await editing()).check(typed).error;
  expect(issues.map((issue) => [issue.message, issue.path.join('.')])).toEqual([[fault, path]]);
});

describe('an expiry date', () => {
  test.each(['2030-03-04', ' 2030/3/4 ', '2030. 3. 4.', '20300304', '２０３０－０３－０４'])(
    'may be typed as %j',
    (text) => expect(parseDay(text)).toBe(new Date(2030, 2, 4).getTime()),
  );

  test.each(['2030-02-30', '2030-13-01', '0030-01-01', '2030-1', 'soon'])('is not %j', (text) =>
    expect(parseDay(text)).toBeNull(),
  );

  test('reads back as the day that it shows', () => {
    const sameDay = (time) => dayText(parseDay(dayText(time))) === dayText(time);
    fc.assert(fc.property(fc.integer({ min: 0, max: 4e12 }), sameDay), { seed: 1 });
  });

  test('some months ahead stays in a month that is shorter', () =>
    expect(dayTextInMonths(new Date(2030, 10, 30).getTime(), 3)).toBe('2031-02-28'));
});
