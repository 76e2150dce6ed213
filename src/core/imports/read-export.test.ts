import fc from 'fast-check';

import { SEEDED } from '@/core/otp/testing/arbitraries';
import { account, MIXED_ACCOUNTS } from '@/core/otp/testing/samples';

import { nodeDevice } from '../../../dev/node-device';
import { importFault } from './export-file';
import { readExport } from './read-export';
import * as encrypted from './testing/encrypted-exports';
import * as plain from './testing/plain-exports';

const PASSWORD = 'pässword 🔑';
const { aegisVault: _vault, ...plainWriters } = plain;

const textOf = (file) => (typeof file === 'string' ? file : JSON.stringify(file, null, 1));
const read = (file) => readExport(file instanceof Uint8Array ? file : Buffer.from(textOf(file)));
const faultOf = (file) => read(file).then(() => null, importFault);

const SAVED_AS = {
  'as exported': (text) => text,
  'with a BOM and CRLF': (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`,
  'with blank lines': (text) => `\n\n${text.replaceAll('\n', '\n\n')}\n \n`,
  'as UTF-16': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
};

describe.each(Object.entries(plainWriters))('%s', (_name, write) => {
  const text = textOf(write(MIXED_ACCOUNTS));

  test.each(Object.entries(SAVED_AS))('gives every account %s', async (_how, save) => {
    const { contents } = await read(save(text));
    expect(contents).toMatchObject({ accounts: MIXED_ACCOUNTS, skipped: [] });
  });

  test('with a piece cut out is refused by a known fault, or read', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(text.length), fc.nat(20), async (at, length) => {
        const fault = await faultOf(text.slice(0, at) + text.slice(at + length));
        expect([null, 'damaged', 'unknownFormat']).toContain(fault);
      }),
      { ...SEEDED, numRuns: 60 },
    );
  });
});

test.each(Object.entries(encrypted))('%s opens with its password alone', async (_name, write) => {
  const { unlock } = await read(await write(MIXED_ACCOUNTS, PASSWORD));
  expect(await unlock({ password: 'wrong' }, nodeDevice).catch(importFault)).toBe('wrongPassword');
  expect((await unlock({ password: PASSWORD }, nodeDevice)).accounts).toEqual(MIXED_ACCOUNTS);
});

test('a spreadsheet’s title line, semicolons and capitals change nothing', async () => {
  const csv = plain.bitwardenCsv(MIXED_ACCOUNTS).replace(/.*/, (header) => header.toUpperCase());
  const { contents } = await read(`My vault;;\n${csv.replaceAll(',', ';')}\n;;;;;;;`);
  expect(contents).toMatchObject({ accounts: MIXED_ACCOUNTS, skipped: [] });
});

test.each([
  ['under a title', (link) => `[Work] login totp\n${link}`],
  ['between tabs', (link) => `Name\t${link}\told phone`],
  ['between commas', (link) => `Name,${link},false,a note`],
  ['in quotes', (link) => `"${link}";"a note"`],
])('links %s give the same accounts', async (_how, write) => {
  const lines = plain.uriList(MIXED_ACCOUNTS).split('\n').map(write);
  const { contents } = await read(lines.join('\n'));
  expect(contents).toMatchObject({ accounts: MIXED_ACCOUNTS, skipped: [] });
});

test('a bad row is named with its reason, and costs only itself', async () => {
  const rows = [account({ label: 'old', algorithm: 'MD5' }), account(), account({ secret: '1' })];
  expect((await read(plain.aegis(rows))).contents).toMatchObject({
    accounts: [account()],
    skipped: [
      { row: 1, label: 'old', reason: 'algorithm' },
      { row: 3, reason: 'secret' },
    ],
  });
});

test.each([
  ['encryptedBitwarden', { encrypted: true, data: '2.abc' }],
  ['encryptedEnte', { version: 1, kdfParams: {}, encryptedData: 'abc' }],
  ['picture', Buffer.from('89504e470d0a1a0a', 'hex')],
  ['unknownFormat', 'A shopping list'],
  ['unknownFormat', ''],
  ['tooLarge', new Uint8Array(32 * 1024 * 1024 + 1)],
])('refuses as %s', async (fault, file) => {
  expect(await faultOf(file)).toBe(fault);
});

test('a costly key derivation is refused before the password is asked for', async () => {
  const file = encrypted.encryptedAegis([], PASSWORD);
  file.header.slots[1].n = 2 ** 30;
  expect(await faultOf(file)).toBe('tooCostly');
});
