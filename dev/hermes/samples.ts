import encodeQr from 'qr';

import { createSafe } from '@/core/kdbx/safe-file';
import type { KdbxDevice } from '@/core/kdbx/types';

import { sampleCodes } from '../sample-codes';
import { AWKWARD_TEXT, type Job } from './tasks';

const SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
const SETUP_CODES = [
  `otpauth://totp/Caf%C3%A9:ann+1@example.com?secret=${SECRET}&algorithm=SHA256&digits=8`,
  `otpauth://totp/100%?secret=${SECRET.toLowerCase()}&algorithm=sha512&period=60`,
  `otpauth://hotp/Bank?secret=${SECRET}&counter=4294967297`,
  `steam://${SECRET}`,
];

const SCANS = [
  ...sampleCodes.map(({ text }) => text),
  ...SETUP_CODES,
  'otpauth://totp/Broken?secret=1',
  // Expo's URL has no IDNA, so these are where a phone is most likely to differ.
  'https://ｂａｄ.test/',
  'https://b\u00ADa\u200Bd.test./',
  'https://\u0430pple.com/',
  'https://xn--pple-43d.com/',
  'https://bücher.example/straße?q=ü#ß',
  'http://１９２.０.２.１/',
  'https://good.test／bad.test/',
  'https://a\u202Eb.test/',
  'https://xn--a.test/',
  'HTTPS://user:secret@Example.COM:443\\a/../b',
  'http://0xC0.0.513/',
  'http://[2001:DB8:0::1]:8080/',
  'https://rnybank.example/',
  'https://bit.ly/x?next=https%3A%2F%2Fpaypa1.com%2F',
  'https://0-pple--43d-com.translate.goog/amp/s/paypa1.com?_x_tr_enc=0',
  'WIFI:S:Caf\\;é;T:WPA;P:a\\:b\\\\c;H:true;;',
  'BEGIN:VCARD\r\nVERSION:2.1\r\nN;CHARSET=SHIFT_JIS;ENCODING=QUOTED-PRINTABLE:=8E=52=93=63\r\nEND:VCARD',
  'BEGIN:VCARD\nVERSION:2.1\nFN;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:Caf=E9\nTEL:1\nEND:VCARD',
  '{"server":"https://mdm.example","token":"abc","org":"Example Ltd"}',
  AWKWARD_TEXT,
];

const EXPORTS = [
  Buffer.from(SETUP_CODES.join('\n')),
  Buffer.from(`\uFEFF${SETUP_CODES.join('\r\n')}`, 'utf16le'),
  Buffer.from('otpauth-migration://offline?data=ChcKCkhlbGxvId6tvu8SA2FubiABKAEwAg%3D%3D'),
  Buffer.from(`name,login_username,login_totp\n"Café, Ltd",ann,${SECRET}\n`),
  Buffer.from(
    JSON.stringify({
      encrypted: false,
      items: [{ name: 'Café', login: { username: 'ann', totp: SECRET } }],
    }),
  ),
];

async function sampleSafe(device: KdbxDevice, password: string): Promise<string> {
  const { safe, key } = await createSafe(device, 'Sample', password);
  const entries = ['Zoo', 'apple', 'Éclair', 'Item 10', 'Item 9'].map((title) => ({
    title,
    password: AWKWARD_TEXT,
    tags: ['one', 'two'],
    expiresAt: Date.UTC(2040, 0),
  }));
  const file = await key.encrypt(safe.addEntries(safe.rootUuid, entries).safe);
  return Buffer.from(file).toString('base64');
}

function samplePicture(): string {
  const modules = encodeQr('https://example.com/é', 'raw', { scale: 4, border: 4 }).flat();
  const pixels = modules.flatMap((dark) => (dark ? [0, 0, 0, 255] : [255, 255, 255, 255]));
  return Buffer.from(pixels).toString('base64');
}

export async function sampleJobs(device: KdbxDevice): Promise<Job[]> {
  return [
    ...SCANS.map((input): Job => ({ task: 'scan', input })),
    ...EXPORTS.map((file): Job => ({ task: 'accounts', input: file.toString('base64') })),
    { task: 'picture', input: samplePicture() },
    { task: 'password', input: 'Pässword1' },
    { task: 'safe', input: await sampleSafe(device, AWKWARD_TEXT), password: AWKWARD_TEXT },
  ];
}
