import { createHash } from 'node:crypto';

import { escapeText } from '@/core/kdbx/xml/text';
import { formatTime } from '@/core/kdbx/xml/time';

import { type PackOptions, packSafe, toMask } from './pack';

const SITES = 'Harbour Bank,Maple Mail,Café Lumen,Orbit Air,Pixel & Pine,Почта,図書館'.split(',');
const ENTRIES_PER_GROUP = 100;
const DAY = 86_400_000;
const START = Date.UTC(2020, 0, 1);

/** A start tag's inside, then text or children. */
type Tree = [string, string | Tree[]];

/**
 * A safe as KeePassXC lays it out, the same for the same count. Entries have up to three earlier
 * versions, and some have tags, notes, a one-time code, an expiry, a weak password or an attachment.
 */
export function generateSafe(entryCount: number, options?: PackOptions): Promise<Uint8Array> {
  const attachments = [Buffer.from('Recovery codes\n1111-2222\n3333-4444\n')];
  return packSafe(generateXml(entryCount), { attachments, ...options });
}

export function generateXml(entryCount: number): string {
  const entries = Array.from({ length: entryCount }, (_, index) => entry(index));
  const groups = Array.from({ length: Math.ceil(entryCount / ENTRIES_PER_GROUP) }, (_, index) =>
    group(`Group ${index + 1}`, entries.splice(0, ENTRIES_PER_GROUP)),
  );
  const meta = Object.entries({
    Generator: 'KeePassXC',
    DatabaseName: 'Generated',
    RecycleBinEnabled: 'True',
    HistoryMaxItems: '10',
    HistoryMaxSize: '6291456',
  });
  const root: Tree[] = [group('Passwords', groups), ['DeletedObjects', '']];
  const file = print(['KeePassFile', Object.entries({ Meta: meta, Root: root })], '');
  return `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n${file}`;
}

function group(name: string, members: Tree[]): Tree {
  const own = { UUID: noise(name, 16), Name: name, Notes: '', IconID: '48', Times: times(START) };
  return ['Group', [...Object.entries(own), ...members]];
}

function entry(index: number): Tree {
  const history = Array.from({ length: index % 4 }, (_, age): Tree => [
    'Entry',
    version(index, age),
  ]);
  return ['Entry', [...version(index, history.length), ['History', history]]];
}

function version(index: number, revision: number): Tree[] {
  const every = (period: number): boolean => index % period === 0;
  const fields = [
    field('Notes', every(3) ? `Customer number ${100_000 + index}\nAsk for the <blue> desk` : ''),
    field('Password', every(41) ? 'summer2020' : noise(`${index}/${revision}`, 15), true),
    field('Title', `${SITES[index % SITES.length]} ${index}`),
    field('URL', `https://login.site-${index}.example/account`),
    field('UserName', `user${index}@example.com`),
  ];
  if (every(10)) fields.push(field('otp', `otpauth://totp/${index}?secret=JBSWY3DPEHPK3PXP`, true));
  if (every(250))
    fields.push(['Binary', Object.entries({ Key: 'codes.txt', 'Value Ref="0"': '' })]);
  return [
    ...Object.entries({
      UUID: noise(`entry ${index}`, 16),
      IconID: '0',
      ForegroundColor: '',
      BackgroundColor: '',
      OverrideURL: '',
      Tags: every(5) ? 'shared,work' : '',
      Times: times(START + revision * 90 * DAY + index * 1000, every(97)),
    }),
    ...fields,
    [
      'AutoType',
      Object.entries({ Enabled: 'True', DataTransferObfuscation: '0', DefaultSequence: '' }),
    ],
  ];
}

function field(name: string, value: string, isProtected = false): Tree {
  const stored: Tree = isProtected ? ['Value Protected="True"', toMask(value)] : ['Value', value];
  return ['String', [['Key', name], stored]];
}

function times(modified: number, expires = false): Tree[] {
  return Object.entries({
    LastModificationTime: formatTime(modified),
    CreationTime: formatTime(START),
    LastAccessTime: formatTime(modified),
    ExpiryTime: formatTime(modified + 365 * DAY),
    Expires: expires ? 'True' : 'False',
    UsageCount: '0',
    LocationChanged: formatTime(START),
  });
}

function noise(seed: string, bytes: number): string {
  return createHash('sha256').update(seed).digest().toString('base64', 0, bytes);
}

function print([tag, content]: Tree, indent: string): string {
  if (content.length === 0) return `${indent}<${tag}/>\n`;
  const inside =
    typeof content === 'string'
      ? escapeText(content)
      : `\n${content.map((child) => print(child, `${indent}\t`)).join('')}${indent}`;
  return `${indent}<${tag}>${inside}</${tag.split(' ')[0]}>\n`;
}
