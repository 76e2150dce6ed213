import { SafeError } from '../errors';

/** The inside of a character class: the controls that XML 1.0 cannot hold, even as a reference. */
export const CONTROLS = String.raw`\x00-\x08\x0B\x0C\x0E-\x1F`;
export const SPACE = String.raw`[\t\n\r ]`;

const FORBIDDEN_CHARACTERS = new RegExp(`[${CONTROLS}\uFFFE\uFFFF]`, 'g');
const ENTITIES = new Map([
  ['&amp;', '&'],
  ['&lt;', '<'],
  ['&gt;', '>'],
  ['&quot;', '"'],
  ['&apos;', "'"],
]);

export function fitsXml(text: string): boolean {
  return text.search(FORBIDDEN_CHARACTERS) === -1;
}

/** Drops what XML cannot hold, as KeePass does. A bare CR would be read back as a line feed. */
export function escapeText(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTERS, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\r', '&#13;');
}

export function normaliseLineEnds(raw: string): string {
  return raw.includes('\r') ? raw.replace(/\r\n?/g, '\n') : raw;
}

/** Throws on a reference that XML does not define. */
export function unescapeText(raw: string): string {
  const text = normaliseLineEnds(raw);
  return text.includes('&') ? text.replace(/&#?\w*;?/g, referencedCharacter) : text;
}

function referencedCharacter(reference: string): string {
  const named = ENTITIES.get(reference);
  if (named) return named;
  const digits = /^&#(\d+|x[\da-fA-F]+);$/.exec(reference)?.[1];
  const code = Number(`0${digits ?? ''}`);
  const isScalar = code < 0xd800 || (code > 0xdfff && code <= 0x10ffff);
  if (!isScalar || !fitsXml(String.fromCodePoint(code))) throw new SafeError('damaged');
  return String.fromCodePoint(code);
}
