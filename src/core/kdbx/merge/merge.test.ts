import fc from 'fast-check';

import { editScript, play } from '../testing/arbitraries';
import {
  entryTitled,
  entryXml,
  fixture,
  NOW,
  open,
  openGenerated,
  openXml,
  reopened,
  safeXml,
  titles,
  uuidNumber,
} from '../testing/safes';
import { decrypted } from '../testing/standard-parser';
import { formatTime } from '../xml/time';

const clock = { time: NOW };
let safe, key, cafe, bank, mail;

beforeEach(async () => {
  ({ safe, key } = await openGenerated(4, { clock }));
  [cafe, bank, mail] = safe.entries.map(({ uuid }) => uuid);
});

/** A copy that is edited a minute later, and comes back through a file. */
function later(edit) {
  clock.time += 60_000;
  return reopened(key, edit());
}
const merged = async (ours, theirs) => (await ours.merge(theirs)).merged;
const bothWays = async (a, b) => [await merged(a, b), await merged(b, a)];
const passwordsOf = (each, uuid) =>
  [each.entry(uuid), ...each.history(uuid)].map(({ password }) => password);

test('previews what was added, changed and deleted, and changes nothing itself', async () => {
  const theirs = await later(() =>
    safe
      .addEntries(safe.rootUuid, [{ title: 'New' }])
      .safe.updateEntry(bank, { password: 'new' })
      .remove(cafe)
      .remove(mail)
      .remove(mail),
  );
  const preview = await safe.merge(theirs);
  expect(titles(preview.added)).toEqual(['New']);
  expect(titles(preview.changed)).toEqual(['Harbour Bank 0']);
  expect(titles(preview.deleted)).toEqual(['Café Lumen 2', 'Maple Mail 1']);
  expect(preview.groupChanges).toBe(1);
  expect(safe.entry(bank).password).toBe('summer2020');
  expect(await preview.merged.merge(theirs)).toEqual({
    merged: preview.merged,
    added: [],
    changed: [],
    deleted: [],
    groupChanges: 0,
  });
});

test('the newer edit wins and the other goes to the history', async () => {
  const older = await later(() => safe.updateEntry(bank, { password: 'older' }));
  const newer = await later(() => safe.updateEntry(bank, { password: 'newer' }));
  for (const result of await bothWays(older, newer)) {
    expect(passwordsOf(await reopened(key, result), bank)).toEqual([
      'newer',
      'older',
      'summer2020',
    ]);
  }
  expect(titles((await newer.merge(older)).changed)).toEqual(['Harbour Bank 0']);
});

test('of two edits in the same second neither is lost', async () => {
  const [ours, theirs] = ['ours', 'theirs'].map((password) => safe.updateEntry(bank, { password }));
  expect(passwordsOf(await merged(ours, theirs), bank)).toEqual(['ours', 'theirs', 'summer2020']);
});

test('a move on one side and an edit on the other both carry over', async () => {
  const moved = await later(() => safe.move(bank, safe.rootUuid));
  const edited = await later(() => safe.updateEntry(bank, { password: 'new' }));
  for (const result of await bothWays(moved, edited)) {
    expect(result.entry(bank)).toMatchObject({ groupUuid: safe.rootUuid, password: 'new' });
  }
});

test('a final delete carries over, unless the entry was edited after it', async () => {
  const editedBefore = await later(() => safe.updateEntry(bank, { password: 'before' }));
  const deleted = await later(() => safe.remove(safe.groups[1].uuid).emptyRecycleBin());
  const editedAfter = await later(() => safe.updateEntry(bank, { password: 'after' }));
  for (const result of await bothWays(editedBefore, deleted)) {
    expect((await merged(result, safe)).entries).toEqual([]);
  }
  for (const result of await bothWays(editedAfter, deleted)) {
    expect((await reopened(key, result)).entries).toMatchObject([
      { uuid: bank, groupUuid: safe.groups[1].uuid },
    ]);
  }
});

test('entries stay deleted when each copy made a bin of its own', async () => {
  const results = await bothWays(
    await later(() => safe.remove(bank)),
    await later(() => safe.remove(cafe)),
  );
  for (const result of [...results, ...(await bothWays(...results))]) {
    expect([bank, cafe].map((uuid) => result.entry(uuid).inRecycleBin)).toEqual([true, true]);
  }
});

test('carries attachments, icons, plug-in data and a newer name', async () => {
  const copy = (number, name) =>
    openXml(
      safeXml(
        entryXml(number, name, '<Binary><Key>file</Key><Value Ref="0"/></Binary>'),
        `<DatabaseName>${name}</DatabaseName>
        <DatabaseNameChanged>${formatTime(NOW + number * 1000)}</DatabaseNameChanged>
        <CustomIcons><Icon><UUID>${uuidNumber(number)}</UUID><Data>AAA${number}</Data></Icon></CustomIcons>
        <CustomData><Item><Key>${name} browser</Key><Value>key</Value></Item></CustomData>`,
      ),
      { attachments: [Buffer.from(`${name} bytes`)] },
    );
  const [phone, desktop] = [await copy(1, 'phone'), await copy(2, 'desktop')];
  const file = await phone.key.encrypt(await merged(phone.safe, desktop.safe));
  const result = (await open(file)).safe;
  expect(result.name).toBe('desktop');
  for (const name of ['phone', 'desktop']) {
    expect(`${Buffer.from(entryTitled(result, name).attachments[0].read())}`).toBe(`${name} bytes`);
  }
  expect((await decrypted(file)).xml).toMatch(/AAA1.*AAA2.*phone browser.*desktop browser/s);
});

test('knows a copy of the same safe, also across versions of the format', async () => {
  const old = await open(fixture('kdbx3.kdbx'));
  const upgraded = await reopened(old.key, old.safe);
  expect(upgraded.isCopyOf(old.safe)).toBe(true);
  expect(await merged(upgraded, old.safe)).toBe(upgraded);
  expect(safe.isCopyOf(old.safe)).toBe(false);
});

test.each([0, 2])('the losing edit is kept with a history of at most %i', async (limit) => {
  const meta = `<HistoryMaxItems>${limit}</HistoryMaxItems>`;
  const base = (await openXml(safeXml(entryXml(1, 'Bank'), meta))).safe;
  const { uuid } = base.entries[0];
  const phone = base.updateEntry(uuid, { password: 'only here' });
  const desktop = [...'abcd'].reduce((each, notes) => each.updateEntry(uuid, { notes }), base);
  for (const result of await bothWays(phone, desktop)) {
    expect(passwordsOf(result, uuid)).toContain('only here');
    expect(await merged(result, phone)).toBe(result);
    expect(await merged(result, desktop)).toBe(result);
  }
});

test('after any edits, no live password is lost and merging again changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(editScript(), fc.constantFrom(0, 5000), async (script, stepMs) => {
      const [ours, theirs] = play(script, safe, clock, stepMs);
      const result = await reopened(key, await merged(ours, theirs));
      for (const [copy, other] of [
        [ours, theirs],
        [theirs, ours],
      ]) {
        const kept = copy.entries.filter(({ uuid }) => other.entry(uuid) || !safe.entry(uuid));
        for (const { uuid } of kept) {
          expect(passwordsOf(result, uuid)).toContain(copy.entry(uuid).password);
        }
        expect((await merged(result, copy)) === result).toBe(true);
      }
    }),
    { seed: 4, numRuns: 150 },
  );
});
