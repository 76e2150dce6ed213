import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';

import { nodeDevice } from '../../../dev/node-device';
import { generateSafe } from '../../../dev/safes/generate';
import { keepassxc } from '../../../dev/safes/keepassxc';
import { SAMPLE_PASSWORD } from '../../../dev/safes/pack';
import { createSafe } from './safe-file';
import { editScript, pastedText, play } from './testing/arbitraries';
import { entryTitled, fixture, NOW, open, openGenerated } from './testing/safes';
import {
  allUnder,
  entriesOf,
  fieldsOf,
  groupsOf,
  standardParse,
  under,
} from './testing/standard-parser';

const folder = mkdtempSync(join(tmpdir(), 'merlon-interop-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(bytes, name = 'safe') {
  const path = join(folder, `${name}.kdbx`);
  writeFileSync(path, bytes);
  return path;
}
const exported = (path) => standardParse(keepassxc('export', path));

/** The file as KeePassXC writes it after a change that touches no entry. */
function rewritten(bytes) {
  const path = saved(bytes);
  keepassxc('mkdir', path, 'Desktop');
  return readFileSync(path);
}

test('KeePassXC reads a new safe', async () => {
  const { safe, key } = await createSafe(nodeDevice, 'Mine', SAMPLE_PASSWORD);
  const fields = [{ name: 'PIN', value: '4711', isProtected: true }];
  const content = {
    title: 'Bank ]]> 🔑',
    username: ' zoë ',
    password: 'p\t<&>',
    notes: 'a\nb',
    fields,
  };
  const tree = exported(saved(await key.encrypt(safe.addEntries(safe.rootUuid, [content]).safe)));
  expect(entriesOf(tree).map(fieldsOf)).toEqual([
    {
      Title: 'Bank ]]> 🔑',
      UserName: ' zoë ',
      Password: 'p\t<&>',
      URL: '',
      Notes: 'a\nb',
      PIN: '4711',
    },
  ]);
});

test('one edit in a desktop safe of 1,500 entries changes nothing else', async () => {
  const original = rewritten(await generateSafe(1500));
  const { safe, key } = await open(original);
  const edited = safe.updateEntry(entryTitled(safe, 'Harbour Bank 7').uuid, { password: 'new' });
  const [before, after] = [original, await key.encrypt(edited)].map((file) =>
    exported(saved(file)),
  );
  const [old, current] = [before, after].map(
    (tree) =>
      groupsOf(tree)[1].children.splice(
        groupsOf(tree)[1].children.indexOf(entriesOf(tree)[7]),
        1,
      )[0],
  );
  expect(fieldsOf(current)).toEqual({ ...fieldsOf(old), Password: 'new' });
  expect(fieldsOf(under(current, 'History').children.at(-1))).toEqual(fieldsOf(old));
  expect(JSON.stringify(after) === JSON.stringify(before)).toBe(true);
});

test.each(['kdbx3.kdbx', 'chacha20-argon2id.kdbx'])(
  'KeePassXC reads %s after an edit',
  async (name) => {
    const { safe, key } = await open(fixture(name));
    const edited = safe.updateEntry(entryTitled(safe, 'Harbour Bank').uuid, { password: 'third' });
    const path = saved(await key.encrypt(edited));
    expect(keepassxc('show', '--attributes', 'Password', path, 'Harbour Bank')).toBe('third\n');
  },
);

test('any pasted text opens in KeePassXC, and passwords come back from it unchanged', async () => {
  const { safe, key } = await openGenerated(0);
  const texts = fc.sample(pastedText, { seed: 5, numRuns: 300 });
  const group = safe.addGroup(safe.rootUuid, texts.join(''));
  const added = group.safe.addEntries(
    group.uuid,
    texts.map((text) => ({
      title: text,
      username: text,
      password: text,
      notes: text,
      tags: [text],
    })),
  );
  const back = (await open(rewritten(await key.encrypt(added.safe)))).safe;
  // KeePassXC ends a protected value at its first NUL, and drops a byte order mark before it.
  expect(added.uuids.map((uuid) => back.entry(uuid).password)).toEqual(
    texts.map((text) => text.replace(/^\uFEFF|\0[^]*/g, '')),
  );
});

test('a copy that KeePassXC only rewrote has no changed entries', async () => {
  const { safe, key } = await openGenerated(20);
  const content = { notes: 'one\r\ntwo', tags: ['b', 'a'], expiresAt: NOW + 500 };
  const ours = safe.addEntries(safe.rootUuid, [content]).safe.remove(safe.entries[0].uuid);
  const theirs = (await open(rewritten(await key.encrypt(ours)))).safe;
  expect(await ours.merge(theirs)).toMatchObject({
    added: [],
    changed: [],
    deleted: [],
    groupChanges: 1,
  });
});

function outline(tree) {
  const version = (entry) => ({
    ...fieldsOf(entry),
    tags: under(entry, 'Tags').text,
    modified: under(entry, 'Times', 'LastModificationTime').text,
    attachments: allUnder(entry, 'Binary').length,
  });
  const members = groupsOf(tree).flatMap((group) =>
    [...allUnder(group, 'Entry'), ...allUnder(group, 'Group')].map((member) => [
      under(member, 'UUID').text,
      {
        parent: under(group, 'UUID').text,
        content:
          under(member, 'Name')?.text ??
          [member, ...allUnder(under(member, 'History'), 'Entry')].map(version),
      },
    ]),
  );
  return Object.fromEntries(members);
}

// KeePassXC's merge ignores final deletes, and has no answer to two groups moved into each other.
const scripts = fc.sample(editScript(['emptyBin', 'moveGroup']), { seed: 6, numRuns: 25 });

test.each(scripts.map((script, index) => [index, script]))(
  'random edits %i merge as in keepassxc-cli',
  async (_, script) => {
    const clock = { time: NOW };
    const { safe, key } = await openGenerated(8, { clock });
    const [ours, theirs] = play(script, safe.remove(safe.entries[7].uuid), clock, 5000);
    const [ourFile, theirFile] = [await key.encrypt(ours), await key.encrypt(theirs)];

    const target = saved(ourFile, 'ours');
    keepassxc('merge', '--same-credentials', target, saved(theirFile, 'theirs'));
    const { merged } = await (
      await open(ourFile, { clock })
    ).safe.merge((await open(theirFile)).safe);
    expect(outline(exported(saved(await key.encrypt(merged))))).toEqual(outline(exported(target)));
  },
);
