import { entryTitled, entryXml, fieldXml, openXml, safeXml, titles } from '../testing/safes';

const id = (number) => `0${number}`.repeat(16);
const bank = entryXml(
  1,
  'Harbour Bank',
  fieldXml('UserName', 'zoe') + fieldXml('Password', 'p$&amp;') + fieldXml('Branch', 'North'),
);

test.each([
  [`{REF:P@I:${id(1)}}`, 'p$&'],
  [`id {ref:u@i:${id(1)}}!`, 'id zoe!'],
  ['{REF:U@T:harbour bank}', 'zoe'],
  ['{REF:T@U:zo}', 'Harbour Bank'],
  ['{REF:I@O:North}', id(1)],
  [`{REF:P@I:${id(7)}}`, `{REF:P@I:${id(7)}}`],
  ['{REF:P@I:xyz} {TITLE}', '{REF:P@I:xyz} {TITLE}'],
])('%s reads %s', async (text, resolved) => {
  expect((await openXml(safeXml(bank))).safe.resolve(text)).toBe(resolved);
});

test('lists follow a reference as its target changes, but never to a password', async () => {
  const title = `Copy {REF:P@I:${id(1)}}`;
  const username = `{REF:U@I:${id(1)}}`;
  const { safe } = await openXml(
    safeXml(bank + entryXml(2, title, fieldXml('UserName', username))),
  );
  expect(safe.entries[0]).toMatchObject({ title, username: 'zoe' });
  expect(entryTitled(safe, title).username).toBe(username);
  const edited = safe.updateEntry(safe.entries[1].uuid, { username: 'sam' });
  expect(titles(edited.search('sam'))).toEqual([title, 'Harbour Bank']);
});

test('a deleted entry gives way to a new one of its name', async () => {
  const { safe } = await openXml(safeXml(bank));
  const successor = { title: 'Harbour Bank', password: 'new' };
  const edited = safe.remove(safe.entries[0].uuid).addEntries(safe.rootUuid, [successor]).safe;
  expect(edited.resolve('{REF:P@T:Harbour Bank}')).toBe('new');
});

test('a value that refers to itself many times stays small', async () => {
  const loop = `{REF:N@I:${id(1)}}`.repeat(50);
  const { safe } = await openXml(safeXml(entryXml(1, 'Loop', fieldXml('Notes', loop))));
  expect(safe.resolve(loop).length).toBeLessThan(100 * loop.length);
});
