import fc from 'fast-check';

import { nodeDevice } from '../../../../dev/node-device';
import { generateXml } from '../../../../dev/safes/generate';
import { Pacer } from '../pacer';
import { entryXml, failsWith, fieldXml, openXml, safeXml, titles } from '../testing/safes';
import { standardParse } from '../testing/standard-parser';
import { PackedEntry, parseXml } from './parse';
import { XmlSource } from './source';

const parse = (xml) => parseXml(new XmlSource(Buffer.from(xml), nodeDevice), new Pacer(Infinity));
const unprotected = (xml) => xml.replace(/ Protected="True"|[«»]/g, '');

function isWellFormed(bytes) {
  try {
    return Boolean(standardParse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)));
  } catch {
    return false;
  }
}

test('accepts a mangled document exactly when a standard parser does', async () => {
  const original = Buffer.from(unprotected(generateXml(2)).replace(/^<\?.*\?>|\t/g, ''));
  const markup = fc.constantFrom(
    ...['', ' ', '<', '>', '&', '/', '"', '\x01', '\uFFFE', '\uFFFD', 'é', '🔑', ']]>', '</Entry>'],
    ...['&#0;', '&#65;', '&#xD800;', '&#55296;', '&#65534;', '&#1114112;', '&nbsp;', '&amp'],
    ...['<a/>', '<a b="1" b="2"/>', "<a b='&'/>", '<a b=1/>', '<1/>', '<?xml ?>', '<?go on?>'],
    ...['<!-- a -->', '<!-- a -- b -->', '<!-- a --->', '<!--', '<![CDATA[<]]>', '<![CDATA['],
  );
  const bytes = fc.uint8Array({ min: 0x80, minLength: 1, maxLength: 4 });
  const inserted = fc.oneof({ arbitrary: markup, weight: 4 }, bytes);
  const place = fc.oneof(fc.noBias(fc.nat(original.length)), fc.constant(original.indexOf('Bank')));
  await fc.assert(
    fc.asyncProperty(place, fc.nat(2), inserted, async (at, cut, text) => {
      const parts = [original.subarray(0, at), Buffer.from(text), original.subarray(at + cut)];
      const xml = Buffer.concat(parts);
      const verdict = await parse(xml).then(
        () => 'read',
        ({ code }) => code,
      );
      expect(verdict).toBe(isWellFormed(xml) ? 'read' : 'damaged');
    }),
    { seed: 1, numRuns: 1500 },
  );
});

test('builds no elements for entries in the usual layout', async () => {
  const entries = (node) =>
    node.name === 'Entry' ? [node] : (node.children?.flatMap(entries) ?? []);
  const { document } = await parse(unprotected(generateXml(300)).replaceAll('\n', '\r\n'));
  expect(entries(document).filter((entry) => entry instanceof PackedEntry)).toHaveLength(300);
});

test('reads an entry that is longer than a window, and those around it', async () => {
  const notes = 'é'.repeat(200_000);
  const members = entryXml(1, 'a') + entryXml(2, 'b', fieldXml('Notes', notes)) + entryXml(3, 'c');
  const { safe } = await openXml(safeXml(members));
  expect(titles(safe.entries)).toEqual(['a', 'b', 'c']);
  expect(safe.entry(safe.entries[1].uuid).notes).toBe(notes);
});

test('takes nothing in comments, CDATA or unknown elements for an entry', async () => {
  const ghost = entryXml(9, 'ghost');
  const members = `<!--${ghost}--><Notes><![CDATA[${ghost}]]></Notes><Plugin>${ghost}</Plugin>`;
  const real = entryXml(1, 'real', `<Plugin>${fieldXml('Title', 'other')}</Plugin>`);
  const prologue = `\uFEFF<?xml version='1.0' encoding='UTF-8' ?>\n`;
  expect(titles((await openXml(prologue + safeXml(members + real))).safe.entries)).toEqual([
    'real',
  ]);
});

test.each([
  ['a DOCTYPE', `<!DOCTYPE a [<!ENTITY b "c">]>${safeXml('')}`],
  ['another encoding', `<?xml version="1.0" encoding="ISO-8859-1"?>${safeXml('')}`],
  ['endless nesting', safeXml('<Group>'.repeat(5000) + '</Group>'.repeat(5000))],
  ['a protected value that is not Base64', safeXml('<Notes Protected="True">abcde</Notes>')],
  ['two root groups', safeXml('</Group><Group>')],
  ['XML of another kind', '<html/>'],
  ['nothing', ''],
])('refuses %s', async (_, xml) => {
  await expect(openXml(xml)).rejects.toEqual(failsWith('damaged'));
});
