import { openGenerated, reopened, titles } from '../testing/safes';

let safe;
beforeAll(async () => {
  const empty = await openGenerated(0);
  const added = empty.safe.addEntries(empty.safe.rootUuid, [
    { title: 'Old café' },
    { title: 'Zebra Café', username: 'zoë', tags: ['lunch'] },
    { title: 'airline', notes: 'Lounge <CAFE> pass', url: 'https://orbit.example' },
    {
      title: 'Bank',
      password: 'hunter2',
      fields: [
        { name: 'PIN', value: '4711', isProtected: true },
        { name: 'Branch', value: 'Почта', isProtected: false },
      ],
    },
  ]);
  safe = await reopened(empty.key, added.safe.remove(added.uuids[0]));
});

test.each([
  ['', ['airline', 'Bank', 'Zebra Café']],
  ['cafe', ['Zebra Café', 'airline']],
  ['  ZOE   café ', ['Zebra Café']],
  ['<cafe>', ['airline']],
  ['orbit.', ['airline']],
  ['lunch', ['Zebra Café']],
  ['почта', ['Bank']],
  ['hunter2', []],
  ['4711', []],
])('searching for %p finds %j', (query, found) => {
  expect(titles(safe.search(query))).toEqual(found);
});
