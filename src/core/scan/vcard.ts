import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { decodeText } from './character-sets';
import { type Contact, contactFrom, joined } from './contact';
import { escaped, splitEscaped } from './escaped-text';

// [group.]NAME[;parameters]:value, where a quoted parameter may hold a colon.
const PROPERTY = /^\s*(?:[\w-]+\.)?([\w-]+)(;(?:"[^"]*"|[^":])*)?:([^]*)$/;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;

/** Reads the first card of a vCard 2.1, 3.0 or 4.0 text. */
export function readVcard(code: string): Contact | null {
  const [card = ''] = code.split(/^[ \t]*END:VCARD/im);
  const properties = unfoldedLines(card).flatMap(readProperty);
  const values = (name: string): string[] =>
    properties.filter((property) => property.name === name).map(({ value }) => value);
  const parts = (name: string): string[] => splitEscaped(values(name)[0] ?? '', ';').map(textOf);

  const [familyName = '', givenName = '', middleName = ''] = parts('N');
  return contactFrom({
    name: textOf(values('FN')[0] ?? ''),
    givenName: joined([givenName, middleName], ' '),
    familyName,
    organisation: joined(parts('ORG'), ', '),
    phones: values('TEL').map(textOf),
    emails: values('EMAIL').map(textOf),
  });
}

export function writeVcard(contact: Contact): string {
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${escaped(contact.name)}`,
    `N:${escaped(contact.familyName)};${escaped(contact.givenName)}`,
    ...contact.phones.map((phone) => `TEL:${escaped(phone)}`),
    ...contact.emails.map((email) => `EMAIL:${escaped(email)}`),
    `ORG:${escaped(contact.organisation)}`,
    'END:VCARD',
  ]
    .map((line) => line.replace(/[\r\n]+/g, ' '))
    .join('\n');
}

function unfoldedLines(card: string): string[] {
  const [, ...written] = card.split(/\r\n|\r|\n/);
  // A card pasted from a template has every line indented, which is not folding.
  const indent = /^[ \t]*/.exec(written.find((line) => line.trim()) ?? '')?.[0] ?? '';
  const lines: string[] = [];
  let current = '';
  for (const indented of written) {
    const line = indented.startsWith(indent) ? indented.slice(indent.length) : indented;
    if (current.endsWith('=') && QUOTED_PRINTABLE.test(current)) {
      current = current.slice(0, -1) + line;
    } else if (/^[ \t]/.test(line)) {
      current += line.slice(1);
    } else {
      lines.push(current);
      current = line;
    }
  }
  return [...lines, current];
}

function readProperty(line: string): { name: string; value: string }[] {
  const [, name, parameters = '', value] = PROPERTY.exec(line) ?? [];
  if (!name || !value) return [];
  const characterSet = /CHARSET="?([\w-]+)/i.exec(parameters)?.[1];
  const text = QUOTED_PRINTABLE.test(line) ? fromQuotedPrintable(value, characterSet) : value;
  return [{ name: name.toUpperCase(), value: text }];
}

function fromQuotedPrintable(value: string, characterSet?: string): string {
  const bytes = value
    .split(/=([\da-f]{2})/i)
    .flatMap((part, index) => (index % 2 ? parseInt(part, 16) : [...utf8fromStringLoose(part)]));
  return decodeText(Uint8Array.from(bytes), characterSet);
}

/** Every field that is kept is a single line, so a line break becomes a space. */
function textOf(value: string): string {
  return value.replace(/\\([\\;,:"])|\\n|[\r\n]+/gi, (_, literal?: string) => literal ?? ' ');
}
