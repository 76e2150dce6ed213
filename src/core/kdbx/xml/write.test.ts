import fc from 'fast-check';

import { generateSafe } from '../../../../dev/safes/generate';
import { packSafe, toMask } from '../../../../dev/safes/pack';
import { pastedText, xmlText } from '../testing/arbitraries';
import { entryTitled, open, openGenerated, reopened, safeXml, uuidNumber } from '../testing/safes';
import { allUnder, decrypted, entriesOf, fieldsOf, under } from '../testing/standard-parser';

const numeric = (pattern) => (text) => text.replace(pattern, (char) => `&#${char.codePointAt(0)};`);

/** Each list starts with the usual way, so that many entries take the packed path. */
const mostly = (usual, ...others) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, fc.constantFrom(...others));
const layout = fc.record({
  gap: mostly(
    '\r\n\t',
    '',
    '<!-- <Entry> -->',
    '<?note ?>',
    '<Extra a="1"><Key>Title</Key></Extra>',
  ),
  inTag: mostly('', ' ', '\n'),
  protect: mostly('Protected="True"', "Protected = 'True'", 'a=">" Protected="True"'),
  escape: mostly(
    numeric(/[<>&\r]/g),
    numeric(/[^a-z]/gu),
    numeric(/[<&\]]/g),
    (text) => `<![CDATA[${text.replaceAll(']]>', ']]]]><![CDATA[>')}]]>`,
  ),
  selfClosing: fc.boolean(),
  historyAt: fc.nat(5),
});
const version = fc.record({
  Title: xmlText,
  Password: pastedText,
  Notes: xmlText,
  PIN: pastedText,
});
const entries = fc.array(fc.tuple(layout, fc.array(version, { minLength: 1, maxLength: 3 })), {
  minLength: 1,
  maxLength: 4,
});

function printEntry([style, [current, ...earlier]], index) {
  const tag = (name, inside, attributes = '') =>
    inside === '' && style.selfClosing
      ? `<${name}${attributes}${style.inTag}/>`
      : `<${name}${attributes}${style.inTag}>${inside}</${name}${style.inTag}>`;
  const parts = Object.entries(current).map(([name, text]) => {
    const value = name.startsWith('P')
      ? tag('Value', text && toMask(text), ` ${style.protect}`)
      : tag('Value', style.escape(text));
    return tag('String', tag('Key', name) + style.gap + value);
  });
  parts.unshift(tag('UUID', uuidNumber(index + 1)));
  const history = earlier.map((each) => printEntry([style, [each]], index)).join(style.gap);
  if (history) parts.splice(style.historyAt, 0, tag('History', history));
  return tag('Entry', parts.join(style.gap)) + style.gap;
}

const fileOf = (list) => packSafe(safeXml(list.map(printEntry).join('')));
const uuidOf = (entry) => Buffer.from(under(entry, 'UUID').text, 'base64').toString('base64url');
const asFields = ({ title, password, notes, fields }) => ({
  Title: title,
  Password: password,
  Notes: notes,
  PIN: fields[0].value,
});

test('reads any layout as a standard parser does, and saves it unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(entries, async (list) => {
      const file = await fileOf(list);
      const { tree } = await decrypted(file);
      const { safe, key } = await open(file);
      for (const entry of entriesOf(tree)) {
        const versions = [entry, ...allUnder(under(entry, 'History'), 'Entry').reverse()];
        const read = [safe.entry(uuidOf(entry)), ...safe.history(uuidOf(entry))];
        expect(read.map(asFields)).toEqual(versions.map(fieldsOf));
      }
      expect((await decrypted(await key.encrypt(safe))).tree).toEqual(tree);
    }),
    { seed: 2, numRuns: 120 },
  );
});

test('stores any pasted text exactly, and changes no other entry', async () => {
  const changes = fc.record({ title: pastedText, password: pastedText, notes: pastedText });
  await fc.assert(
    fc.asyncProperty(
      entries,
      fc.nat(),
      changes,
      async (list, choice, { title, password, notes }) => {
        const file = await fileOf(list);
        const before = entriesOf((await decrypted(file)).tree);
        const { safe, key } = await open(file);
        const [old] = before.splice(choice % list.length, 1);
        const edited = safe.updateEntry(uuidOf(old), { title, password, notes, url: 'new' });

        const after = entriesOf((await decrypted(await key.encrypt(edited))).tree);
        const [saved] = after.splice(choice % list.length, 1);
        const wanted = { Title: title, Password: password, Notes: notes, URL: 'new' };
        expect(fieldsOf(saved)).toEqual({ ...fieldsOf(old), ...wanted });
        expect(allUnder(saved, 'Extra')).toEqual(allUnder(old, 'Extra'));
        expect(allUnder(under(saved, 'History'), 'Entry').at(-1).children).toEqual(
          old.children.filter(({ name }) => name !== 'History'),
        );
        expect(after).toEqual(before);
      },
    ),
    { seed: 3, numRuns: 120 },
  );
});

test('keeps the text of an untouched safe to the letter, but for the masks', async () => {
  const file = await generateSafe(120);
  const { safe, key } = await open(file);
  const unmasked = async (each) => (await decrypted(each)).xml.replace(/"True">[^<]+/g, '');
  expect(await unmasked(await key.encrypt(safe))).toBe(await unmasked(file));
});

test('an attachment leaves the file with the last entry that holds it', async () => {
  const { safe, key } = await openGenerated(251);
  const destroy = (from, { uuid }) => from.remove(uuid).remove(uuid);
  const one = destroy(safe, entryTitled(safe, 'Harbour Bank 0'));
  const [attachment] = entryTitled(await reopened(key, one), 'Почта 250').attachments;
  expect(Buffer.from(attachment.read()).toString()).toMatch(/^Recovery codes/);

  const none = destroy(one, entryTitled(safe, 'Почта 250'));
  expect((await decrypted(await key.encrypt(none))).attachmentCount).toBe(0);
});
