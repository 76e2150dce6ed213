import fc from 'fast-check';

import { escaped } from './escaped-text';
import { readPayload } from './payload';
import { writeVcard } from './vcard';

const SEEDED = { seed: 4, numRuns: 300 };
const card = (...lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD'].join('\r\n');

describe('Wi-Fi codes', () => {
  test.each([
    ['WIFI:T:WPA;S:Harbour;P:tide;;', { ssid: 'Harbour', security: 'WPA', password: 'tide' }],
    ['\ufeffwifi:p:tide;s:Harbour;h:TRUE', { security: 'WPA', password: 'tide', hidden: true }],
    ['WIFI:S:Den\\;P\\:decoy;P:back\\\\;;', { ssid: 'Den;P:decoy', password: 'back\\' }],
    ['WIFI:S:"C0FFEE";P:"quoted";;', { ssid: 'C0FFEE', password: '"quoted"' }],
    ['WIFI:S:Room ;P: two words \n', { ssid: 'Room ', password: ' two words ' }],
    ['WIFI:T:WPA;\nS:Attic;\nP:lamp;\n;', { ssid: 'Attic', password: 'lamp' }],
    ['WIFI:S:a;P:ab\\cd;;', { password: 'ab\\cd' }],
    ['WIFI:P:pa;ss;word;S:Inn;;', { ssid: 'Inn', password: 'pa;ss;word' }],
    ['WIFI:S:Inn;P:pa;ss;;thanks', { ssid: 'Inn', password: 'pa;ss' }],
    ['WIFI:T:nopass;S:a;P:None;;', { security: 'open', password: '' }],
    ['WIFI:T:sae;S:a;P:b;;', { security: 'WPA3' }],
    ['WIFI:T:WPA;R:1;S:a;P:b;;', { security: 'WPA3' }],
    ['WIFI:T:WPA2/WPA3;S:a;P:b;;', { security: 'WPA' }],
    ['WIFI:T:WPA2-EAP;S:a;H:MSCHAPV2;PH2:GTC;P:b;;', { security: 'EAP', hidden: false }],
    ['WIFI:T:WEP;S:a;P:b;;', { security: 'WEP' }],
    ['WIFI:T:;S:Ferry;P:;;', { security: 'open', password: '' }],
  ])('%j', (code, network) => {
    expect(readPayload(code)).toMatchObject({ kind: 'wifi', network });
  });

  test('any name and password come back as they went in', () => {
    const value = fc.string({ minLength: 1, unit: fc.constantFrom(...'aP \\;:,"é☕') });
    fc.assert(
      fc.property(value, value, (ssid, password) => {
        const { network } = readPayload(`WIFI:S:${escaped(ssid)};P:${escaped(password)};;`);
        expect(network).toMatchObject({ ssid, password });
      }),
      SEEDED,
    );
  });
});

describe('contacts', () => {
  test.each([
    [
      'a name in parts',
      card('N:Quill;Ada;Mae;Dr;', 'FN:Dr Ada Quill', 'ORG:Example\\, Inc.;Research;'),
      {
        name: 'Dr Ada Quill',
        givenName: 'Ada Mae',
        familyName: 'Quill',
        organisation: 'Example, Inc., Research',
      },
    ],
    ['a whole name only', card('FN:Bo van Reed'), { givenName: 'Bo van Reed', familyName: '' }],
    ['an empty FN', card('FN:', 'N:Thorn;Gus'), { name: 'Gus Thorn' }],
    [
      "Android's quoted-printable, broken inside a character",
      card('FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E7=94=B0=E4=', '=B8=AD', 'TEL;CELL:1'),
      { name: '田中', phones: ['1'] },
    ],
    [
      'a legacy character set',
      card('FN;CHARSET=windows-1251;QUOTED-PRINTABLE:=DF=ED=E0'),
      { name: 'Яна' },
    ],
    ['no character set', card('FN;ENCODING=QUOTED-PRINTABLE:Ren=E9'), { name: 'René' }],
    [
      'folds, groups, URIs, repeats and quoted parameters',
      card(
        'FN:Lou He',
        ' ath',
        'item1.TEL;LABEL="a:b":tel:+1555',
        'TEL:+1555',
        'EMAIL:mailto:l@example.com',
      ),
      { name: 'Lou Heath', phones: ['+1555'], emails: ['l@example.com'] },
    ],
    [
      'a photo whose Base64 ends like a soft line break',
      card('PHOTO;ENCODING=b:AAA=', 'FN:Pia'),
      { name: 'Pia' },
    ],
    [
      'an indented template',
      card('  VERSION:3.0', '  FN:Rae', '  TEL:2'),
      { name: 'Rae', phones: ['2'] },
    ],
    ['two cards', `${card('FN:One', 'TEL:1')}\n${card('FN:Two', 'TEL:2')}`, { phones: ['1'] }],
    [
      'MECARD',
      'MECARD:N:Fenn,Di;ORG:Salt\\; Pepper;TEL:1;NOTE:HOTEL:5;TEL:2;EMAIL:;;',
      {
        name: 'Di Fenn',
        familyName: 'Fenn',
        organisation: 'Salt; Pepper',
        phones: ['1', '2'],
        emails: [],
      },
    ],
    ['MECARD with a whole name', 'mecard:N:Lark\\, Wren', { name: 'Lark, Wren' }],
  ])('%s', (_, code, contact) => {
    expect(readPayload(code)).toMatchObject({ kind: 'contact', contact });
  });

  test('a contact that is written as a vCard reads back the same', () => {
    const value = fc.string({ unit: fc.constantFrom(...'an= \\;:,"é') }).map(escaped);
    fc.assert(
      fc.property(value, value, value, (family, given, other) => {
        const { contact } = readPayload(`MECARD:N:${family},${given};ORG:${other};TEL:1${other};;`);
        expect(readPayload(writeVcard(contact)).contact).toEqual(contact);
      }),
      SEEDED,
    );
  });
});

test.each([
  ['\ufeffHTTPS://EXAMPLE.COM/A\r\n', 'https://example.com/A'],
  ['WWW.EXAMPLE.COM:8080/OFFER', 'https://www.example.com:8080/OFFER'],
  ['example.co.uk', 'https://example.co.uk/'],
  ['URLTO:Lunch:http://example.com/', 'http://example.com/'],
  ['URL: example.com/menu', 'https://example.com/menu'],
  ['MEBKM:TITLE:www.example.com;URL:https\\://bad.test/;;', 'https://bad.test/'],
])('%j is the link %s', (code, href) => {
  expect(readPayload(code)).toMatchObject({ kind: 'url', link: { href } });
});

test.each([
  ['otpauth://totp/ana?secret=JBSWY3DPEHPK3PXP', 'otpauth'],
  ['otpauth://totp/ana?secret=0189', 'invalid'],
  ['otpauth-migration://offline?data=AAAA', 'migration'],
  [' {"server":"https://mdm.example","token":"t","org":"Example"}', 'enrollment'],
])('%j is of the kind %s', (code, kind) => {
  expect(readPayload(code).kind).toBe(kind);
});

test.each([
  'Our menu is at https://example.com/menu',
  'ada@example.com',
  'notes.txt',
  'README.md',
  '1.2.3',
  'javascript:void(0)//https://example.com',
  'URLTO:Prize:javascript:void(0)',
  'WIFI:T:WPA;P:orphan;;',
  'https://bad.test\nThanks',
  'BEGIN:VCARD\nEND:VCARD',
  '{"server":"https://mdm.example"}',
])('%j stays text', (text) => {
  expect(readPayload(text)).toEqual({ kind: 'text', text });
});
