import {
  entryTitled,
  entryXml,
  failsWith,
  NOW,
  openGenerated,
  openXml,
  reopened,
  safeXml,
  titles,
} from '../testing/safes';
import { decrypted } from '../testing/standard-parser';

const passwords = (versions) => versions.map(({ password }) => password);
const field = (name, value = '', isProtected = false) => ({ name, value, isProtected });

async function oneEntry(meta = '', rest = '', options = {}) {
  const opened = await openXml(safeXml(entryXml(1, 'Bank', rest), meta), options);
  return { ...opened, uuid: opened.safe.entries[0].uuid };
}
const withPasswords = (safe, uuid, list) =>
  list.reduce((edited, password) => edited.updateEntry(uuid, { password }), safe);

test('a new entry keeps every part through a save', async () => {
  const { safe, key } = await openGenerated(0);
  const content = {
    title: 'Bank',
    username: ' zoë ',
    password: '\uFEFFp\t\0',
    url: 'https://bank.example/?a=1&b=2',
    notes: 'one\r\ntwo',
    fields: [field('PIN', '4711', true), field('Branch', 'North')],
    tags: ['money', 'home'],
    expiresAt: Date.UTC(2031, 1, 3),
  };
  const added = safe.addEntries(safe.rootUuid, [content]);
  const saved = await reopened(key, added.safe);
  expect(saved.entry(added.uuids[0])).toMatchObject({
    ...content,
    createdAt: NOW,
    modifiedAt: NOW,
  });
  expect(saved.history(added.uuids[0])).toEqual([]);
  expect(safe.entries).toEqual([]);
});

test('an edit keeps the old version, and whatever it does not name', async () => {
  const { safe } = await openGenerated(2);
  const { attachments, ...old } = entryTitled(safe, 'Harbour Bank 0');
  const changes = { password: 'new', expiresAt: null, tags: [] };
  const edited = safe.updateEntry(old.uuid, changes);
  expect(edited.entry(old.uuid)).toMatchObject({ ...old, ...changes, modifiedAt: NOW });
  expect(edited.entry(old.uuid).attachments[0].read()).toEqual(attachments[0].read());
  expect(edited.history(old.uuid)).toMatchObject([
    { password: old.password, modifiedAt: old.modifiedAt },
  ]);
  const isOther = ({ uuid }) => uuid !== old.uuid;
  expect(edited.entries.find(isOther)).toBe(safe.entries.find(isOther));
});

test('saving a form without a change is no edit', async () => {
  const { safe } = await openGenerated(1);
  const entry = entryTitled(safe, 'Harbour Bank 0');
  expect(safe.updateEntry(entry.uuid, entry)).toBe(safe);
  expect(safe.move(entry.uuid, entry.groupUuid)).toBe(safe);
});

test('an edit is newer than the version before it, even by a clock that is behind', async () => {
  const { safe } = await openGenerated(1, { clock: { time: Date.UTC(2001, 0) } });
  const { uuid, modifiedAt } = entryTitled(safe, 'Harbour Bank 0');
  expect(withPasswords(safe, uuid, ['a', 'b']).entry(uuid).modifiedAt).toBe(modifiedAt + 2000);
});

test.each([
  ['<HistoryMaxItems>2</HistoryMaxItems>', ['c', 'b']],
  ['<HistoryMaxItems>0</HistoryMaxItems>', []],
  ['<HistoryMaxItems>-1</HistoryMaxItems>', ['c', 'b', 'a', '']],
  ['<HistoryMaxSize>20</HistoryMaxSize>', ['c']],
])('the history obeys %s', async (meta, kept) => {
  const attachment = '<Binary><Key>scan.pdf</Key><Value Ref="0"/></Binary>';
  const { safe, uuid } = await oneEntry(meta, attachment, { attachments: [new Uint8Array(500)] });
  expect(passwords(withPasswords(safe, uuid, [...'abcd']).history(uuid))).toEqual(kept);
});

test('restoring a version keeps the one that it replaces', async () => {
  const { safe, key, uuid } = await oneEntry();
  const restored = await reopened(
    key,
    withPasswords(safe, uuid, [...'abc']).restoreVersion(uuid, 1),
  );
  expect(restored.entry(uuid).password).toBe('a');
  expect(passwords(restored.history(uuid))).toEqual(['c', 'b', 'a', '']);
});

test('a restore keeps a version past the size limit, which later costs no other', async () => {
  const large = '<Binary><Key>scan.pdf</Key><Value Ref="0"/></Binary>';
  const { safe, uuid } = await oneEntry(
    '<HistoryMaxSize>400</HistoryMaxSize>',
    `${large}<History>${entryXml(1, 'Before')}</History>`,
    { attachments: [new Uint8Array(500)] },
  );
  const restored = safe.restoreVersion(uuid, 0);
  expect(restored.history(uuid)).toMatchObject([{ attachments: [{ size: 500 }] }, {}]);
  expect(titles(withPasswords(restored, uuid, ['a']).history(uuid))).toEqual(['Before', 'Before']);
});

test('custom fields can be protected, renamed and removed', async () => {
  const { safe, key, uuid } = await oneEntry(
    '<MemoryProtection><ProtectNotes>True</ProtectNotes></MemoryProtection>',
  );
  const fields = [field('Kept', 'hidden', true), field('Renamed', 'b')];
  const edited = safe
    .updateEntry(uuid, { fields: [field('Kept', 'a'), field('Old', 'b'), field('Gone', 'c')] })
    .updateEntry(uuid, { fields, notes: 'hidden', password: 'hidden' });
  expect(edited.entry(uuid)).toMatchObject({ fields, notesProtected: true });
  expect(edited.search('hidden')).toEqual([]);
  expect((await decrypted(await key.encrypt(edited))).xml).not.toContain('hidden');
});

test.each([
  ['invalidFieldName', { fields: [field('Password')] }],
  ['invalidFieldName', { fields: [field('a'), field('a')] }],
  ['invalidFieldName', { fields: [field(' ')] }],
  ['invalidFieldName', { fields: [field('Title\x01')] }],
  ['invalidText', { password: 'half \uD83D' }],
])('refuses with %s rather than store %j as something else', async (code, changes) => {
  const { safe, uuid } = await oneEntry();
  expect(() => safe.updateEntry(uuid, changes)).toThrow(failsWith(code));
});

test('groups are added, renamed and moved, but never into themselves', async () => {
  const { safe, key, uuid } = await oneEntry();
  const work = safe.addGroup(safe.rootUuid, 'Wrok');
  const mail = work.safe.addGroup(safe.rootUuid, 'Mail');
  const moved = mail.safe.renameGroup(work.uuid, 'Work\x07').move(mail.uuid, work.uuid);
  const saved = await reopened(key, moved.move(uuid, mail.uuid));
  expect(saved.groups).toMatchObject([
    { name: 'Root', parentUuid: null, entryCount: 1 },
    { name: 'Work', parentUuid: safe.rootUuid, entryCount: 1 },
    { name: 'Mail', parentUuid: work.uuid, entryCount: 1 },
  ]);
  expect(saved.history(uuid)).toEqual([]);
  expect(() => saved.move(work.uuid, mail.uuid)).toThrow(failsWith('invalidMove'));
  expect(() => saved.move(work.uuid, uuid)).toThrow(failsWith('notFound'));
});

test('entries with the same identifier, or none, all survive and can be edited apart', async () => {
  const xml = safeXml(entryXml(1, 'a') + entryXml(1, 'b') + entryXml(0, 'c'));
  const { safe, key } = await openXml(xml);
  const saved = await reopened(key, safe.updateEntry(safe.entries[1].uuid, { title: 'b2' }));
  expect(titles(saved.entries)).toEqual(['a', 'b2', 'c']);
  expect((await saved.merge((await openXml(xml)).safe)).merged).toBe(saved);
});
