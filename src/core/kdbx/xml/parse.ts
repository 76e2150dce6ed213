import { required } from '../errors';
import { MAX_XML_DEPTH } from '../limits';
import type { Pacer } from '../pacer';
import { child, isTrue, textOf, withChildren, type XmlElement, type XmlNode } from './element';
import type { EntryBytes } from './entry-bytes';
import { maskedSecret } from './secret';
import { XmlSource } from './source';
import {
  attributesOf,
  BLANK,
  DECLARATION,
  END_TAG,
  ensure,
  INSTRUCTION,
  OTHER_ENCODING,
  START_TAG,
} from './syntax';
import { fitsXml, unescapeText } from './text';
import { upgradeTime } from './time';

const SLICE_BYTES = 64 * 1024;

/** An entry that stays bytes until somebody asks for its children. */
export class PackedEntry implements XmlElement {
  readonly name = 'Entry';
  readonly startTag = '<Entry>';
  readonly endTag = '</Entry>';
  private unpacked: XmlElement | undefined;

  constructor(readonly source: EntryBytes) {}

  get children(): readonly XmlNode[] {
    const { bytes, origin, startOffset } = this.source;
    this.unpacked ??= new Parser(new XmlSource(bytes, origin), startOffset).finish();
    return required(child(this.unpacked, 'Entry')).children;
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
  source: XmlSource,
  pacer: Pacer,
  onProgress?: (fraction: number) => void,
): Promise<ParsedXml> {
  const parser = new Parser(source, 0);
  for (let end = SLICE_BYTES; end < source.bytes.length; end += SLICE_BYTES) {
    parser.readUpTo(end);
    onProgress?.(end / source.bytes.length);
    await pacer.pauseIfDue();
  }
  return { document: parser.finish(), secretBytes: parser.offset };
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

  /** `offset` is where in the keystream the next protected value starts. */
  constructor(
    private readonly source: XmlSource,
    public offset: number,
  ) {
    const start = source.has('\xEF\xBB\xBF', 0) ? 3 : 0;
    const declaration =
      DECLARATION.exec(source.text(start, source.find('<', start + 1)))?.[0] ?? '';
    ensure(!OTHER_ENCODING.test(declaration));
    this.current = { name: '', startTag: declaration, attributes: null, children: [] };
    this.position = start + declaration.length;
  }

  readUpTo(end: number): void {
    while (this.position < end) {
      if (!this.isAt('<')) this.addText(this.takeUpToTag());
      else if (this.isAt('<?')) ensure(INSTRUCTION.test(this.readSection('<?', '?>')));
      else if (this.isAt('<!')) this.readCommentOrCdata();
      else if (!this.readPackedEntry()) this.readTagAndText();
    }
  }

  finish(): XmlElement {
    this.readUpTo(this.source.bytes.length);
    const { name, startTag, children } = this.current;
    const roots = children.filter((node) => typeof node !== 'string');
    ensure(this.ancestors.length === 0 && roots.length === 1);
    return { name, startTag, endTag: '', children };
  }

  private isAt(markup: string): boolean {
    return this.source.has(markup, this.position);
  }

  private takeUpToTag(): string {
    const start = this.position;
    this.position = this.source.find('<', start + 1);
    return this.source.text(start, this.position);
  }

  private addText(text: string): void {
    if (!BLANK.test(text)) {
      ensure(this.ancestors.length > 0 && !text.includes(']]>') && fitsXml(unescapeText(text)));
    }
    this.current.children.push(text);
  }

  private readCommentOrCdata(): void {
    if (this.ancestors.length > 0 && this.isAt('<![')) this.readSection('<![CDATA[', ']]>');
    else ensure(!this.readSection('<!--', '-->').slice(4, -2).includes('--'));
  }

  private readSection(opening: string, closing: string): string {
    const end = this.source.find(closing, this.position + opening.length) + closing.length;
    const section = this.source.text(this.position, end);
    ensure(this.isAt(opening) && end <= this.source.bytes.length && fitsXml(section));
    this.current.children.push(section);
    this.position = end;
    return section;
  }

  private readPackedEntry(): boolean {
    const holdsEntries = this.current.name === 'Group' || this.current.name === 'History';
    if (!holdsEntries || !this.isAt('<Entry>')) return false;
    const entry = this.source.usualEntry(this.position, this.offset);
    if (!entry) return false;
    this.current.children.push(new PackedEntry(entry));
    this.position += entry.bytes.length;
    this.offset = entry.endOffset;
    return true;
  }

  private readTagAndText(): void {
    const segment = this.takeUpToTag();
    const isEnd = segment[1] === '/';
    const match = required((isEnd ? END_TAG : START_TAG).exec(segment));
    const { 0: tag, 1: name = '', 2: attributes } = match;
    if (isEnd) {
      ensure(name === this.current.name);
      this.close(tag);
    } else {
      ensure(this.ancestors.push(this.current) <= MAX_XML_DEPTH);
      this.current = {
        name,
        startTag: tag,
        attributes: attributes ? attributesOf(tag) : null,
        children: [],
      };
      if (tag.endsWith('/>')) this.close('');
    }
    if (tag.length < segment.length) this.addText(segment.slice(tag.length));
  }

  private close(endTag: string): void {
    const { name, startTag, attributes, children } = this.current;
    const written = { name, startTag, endTag, children };
    const element = this.source.origin.isKdbx3 ? withBinaryTime(written) : written;
    this.current = required(this.ancestors.pop());
    this.current.children.push(attributes ? this.interpret(element, attributes) : element);
  }

  private interpret(element: XmlElement, attributes: Map<string, string>): XmlElement {
    const { origin } = this.source;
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
}

function withBinaryTime(element: XmlElement): XmlElement {
  if (!/(Time|Changed)$/.test(element.name)) return element;
  const time = upgradeTime(textOf(element));
  return time === textOf(element) ? element : withChildren(element, [time]);
}
