import { required, SafeError } from '../errors';
import { MAX_XML_DEPTH } from '../limits';
import type { Pacer } from '../pacer';
import { child, isTrue, type Origin, textOf, type XmlElement, type XmlNode } from './element';
import { EntryText } from './entry-text';
import { maskedSecret } from './secret';
import { fitsXml, SPACE, unescapeText } from './text';

const NAME_START = String.raw`A-Za-z_:\xC0-\xD6\xD8-\xF6\xF8-\u02FF\u0370-\u1FFF\u2C00-\uDFFF`;
const NAME = String.raw`[${NAME_START}][${NAME_START}\d.\xB7\u0300-\u036F-]*`;
const ATTRIBUTE = new RegExp(`${SPACE}+(${NAME})${SPACE}*=${SPACE}*("[^<"]*"|'[^<']*')`, 'g');
const START_TAG = new RegExp(`<(${NAME})((?:${ATTRIBUTE.source})*)${SPACE}*/?>`, 'y');
const END_TAG = new RegExp(`</(${NAME})${SPACE}*>`, 'y');
const INSTRUCTION = new RegExp(String.raw`^<\?(?!xml[\s?])${NAME}(?:${SPACE}|\?>$)`, 'i');
const DECLARATION = /^\uFEFF?(?:<\?xml\s+version\s*=\s*["']1\.\d+["'][^<>?]*\?>)?/;
const OTHER_ENCODING = /encoding\s*=\s*["'](?!(?:utf-?8|(?:us-)?ascii)["'])/i;
const BLANK = new RegExp(`^${SPACE}*$`);
const SLICE_CHARACTERS = 64 * 1024;

/** An entry that stays text until somebody asks for its children. */
export class PackedEntry implements XmlElement {
  readonly name = 'Entry';
  readonly startTag = '<Entry>';
  readonly endTag = '</Entry>';
  private unpacked: XmlElement | undefined;

  constructor(readonly source: EntryText) {}

  get children(): readonly XmlNode[] {
    const { text, origin, startOffset } = this.source;
    this.unpacked ??= required(child(new Parser(text, origin, startOffset).finish(), 'Entry'));
    return this.unpacked.children;
  }
}

export interface ParsedXml {
  /** A nameless element around the whole text. */
  document: XmlElement;
  /** How much of the keystream its protected values take. */
  secretBytes: number;
}

/** Reads any well-formed UTF-8 XML without a DOCTYPE, and calls the rest damaged. */
export async function parseXml(
  xml: string,
  origin: Origin,
  pacer: Pacer,
  onProgress?: (fraction: number) => void,
): Promise<ParsedXml> {
  const parser = new Parser(xml, origin, 0);
  for (let end = SLICE_CHARACTERS; end < xml.length; end += SLICE_CHARACTERS) {
    parser.readUpTo(end);
    onProgress?.(end / xml.length);
    await pacer.pauseIfDue();
  }
  return { document: parser.finish(), secretBytes: parser.offset };
}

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

interface OpenElement {
  name: string;
  startTag: string;
  attributes: Map<string, string> | null;
  children: XmlNode[];
}

class Parser {
  private position: number;
  private current: OpenElement;
  private readonly ancestors: OpenElement[] = [];

  constructor(
    private readonly xml: string,
    private readonly origin: Origin,
    public offset: number,
  ) {
    const declaration = DECLARATION.exec(xml)?.[0] ?? '';
    ensure(!OTHER_ENCODING.test(declaration));
    this.current = { name: '', startTag: declaration, attributes: null, children: [] };
    this.position = declaration.length;
  }

  readUpTo(end: number): void {
    while (this.position < end) {
      const second = this.xml[this.position + 1];
      if (this.xml[this.position] !== '<') this.readText();
      else if (second === '/') this.readEndTag();
      else if (second === '?') ensure(INSTRUCTION.test(this.readSection('<?', '?>')));
      else if (second === '!') this.readCommentOrCdata();
      else if (!this.readPackedEntry()) this.readStartTag();
    }
  }

  finish(): XmlElement {
    this.readUpTo(this.xml.length);
    const { name, startTag, children } = this.current;
    const roots = children.filter((node) => typeof node !== 'string');
    ensure(this.ancestors.length === 0 && roots.length === 1);
    return { name, startTag, endTag: '', children };
  }

  private readText(): void {
    const next = this.xml.indexOf('<', this.position);
    const text = this.xml.slice(this.position, next === -1 ? undefined : next);
    if (!BLANK.test(text)) {
      ensure(this.ancestors.length > 0 && fitsXml(text) && !text.includes(']]>'));
      unescapeText(text);
    }
    this.current.children.push(text);
    this.position += text.length;
  }

  private readCommentOrCdata(): void {
    if (this.ancestors.length > 0 && this.xml[this.position + 2] === '[') {
      this.readSection('<![CDATA[', ']]>');
    } else {
      ensure(!this.readSection('<!--', '-->').slice(4, -2).includes('--'));
    }
  }

  private readSection(opening: string, closing: string): string {
    const end = this.xml.indexOf(closing, this.position + opening.length);
    const section = this.xml.slice(this.position, end + closing.length);
    ensure(end !== -1 && section.startsWith(opening) && fitsXml(section));
    this.current.children.push(section);
    this.position += section.length;
    return section;
  }

  private readPackedEntry(): boolean {
    if (this.current.name !== 'Group' && this.current.name !== 'History') return false;
    const source = EntryText.at(this.xml, this.position, this.origin, this.offset);
    if (!source) return false;
    this.current.children.push(new PackedEntry(source));
    this.position += source.text.length;
    this.offset = source.endOffset;
    return true;
  }

  private readStartTag(): void {
    const match = this.take(START_TAG);
    const startTag = match[0];
    ensure(this.ancestors.push(this.current) <= MAX_XML_DEPTH);
    const attributes = match[2] ? attributesOf(match[2]) : null;
    this.current = { name: match[1] ?? '', startTag, attributes, children: [] };
    if (startTag.endsWith('/>')) this.close('');
  }

  private readEndTag(): void {
    const match = this.take(END_TAG);
    ensure(match[1] === this.current.name);
    this.close(match[0]);
  }

  private close(endTag: string): void {
    const { name, startTag, attributes, children } = this.current;
    const element = { name, startTag, endTag, children };
    this.current = required(this.ancestors.pop());
    this.current.children.push(attributes ? this.interpret(element, attributes) : element);
  }

  private interpret(element: XmlElement, attributes: Map<string, string>): XmlElement {
    const { origin } = this;
    const id = attributes.get('Ref');
    if (id !== undefined && this.current.name === 'Binary') {
      return { ...element, ref: { origin, id } };
    }
    if (!isTrue(attributes.get('Protected'))) return element;
    const base64 = textOf(element).replace(/\s/g, '');
    ensure(/^[A-Za-z\d+/]*={0,2}$/.test(base64));
    ensure(element.children.every((node) => typeof node === 'string'));
    const secret = maskedSecret(base64, origin.keystream, this.offset);
    this.offset += secret.size;
    return { ...element, children: [], secret };
  }

  private take(pattern: RegExp): RegExpExecArray {
    pattern.lastIndex = this.position;
    const match = required(pattern.exec(this.xml));
    this.position = pattern.lastIndex;
    return match;
  }
}

function ensure(isWellFormed: boolean): void {
  if (!isWellFormed) throw new SafeError('damaged');
}
