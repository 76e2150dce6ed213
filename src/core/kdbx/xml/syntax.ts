import { SafeError } from '../errors';
import { fitsXml, SPACE, unescapeText } from './text';

const NAME_START = String.raw`A-Za-z_:\xC0-\xD6\xD8-\xF6\xF8-\u02FF\u0370-\u1FFF\u2C00-\uDFFF`;
const NAME = String.raw`[${NAME_START}][${NAME_START}\d.\xB7\u0300-\u036F-]*`;
const ATTRIBUTE = new RegExp(`${SPACE}+(${NAME})${SPACE}*=${SPACE}*("[^<"]*"|'[^<']*')`, 'g');
export const START_TAG = new RegExp(`^<(${NAME})((?:${ATTRIBUTE.source})*)${SPACE}*/?>`);
export const END_TAG = new RegExp(`^</(${NAME})${SPACE}*>`);
export const INSTRUCTION = new RegExp(String.raw`^<\?(?!xml[\s?])${NAME}(?:${SPACE}|\?>$)`, 'i');
export const DECLARATION = /^<\?xml(?:[\t-\r ]+[a-z]+ *= *(?:"[\w.-]+"|'[\w.-]+'))+[\t-\r ]*\?>/;
export const OTHER_ENCODING = /encoding\s*=\s*["'](?!(?:utf-?8|(?:us-)?ascii)["'])/i;
export const BLANK = new RegExp(`^${SPACE}*$`);

export function attributesOf(startTag: string): Map<string, string> {
  const attributes = new Map<string, string>();
  for (const [, name = '', quoted = ''] of startTag.matchAll(ATTRIBUTE)) {
    ensure(!attributes.has(name) && fitsXml(quoted));
    attributes.set(name, unescapeText(quoted.slice(1, -1)));
  }
  return attributes;
}

export function withAttribute(startTag: string, name: string, value: number): string {
  return startTag.replace(ATTRIBUTE, (old, found) =>
    found === name ? ` ${name}="${value}"` : old,
  );
}

export function ensure(isWellFormed: boolean): void {
  if (!isWellFormed) throw new SafeError('damaged');
}
