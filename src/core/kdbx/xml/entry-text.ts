import type { BinaryRef, Origin } from './element';
import { maskedSecret, type Secret } from './secret';
import { FORBIDDEN, SPACE, unescapeText } from './text';

export interface StoredField {
  name: string;
  value: string | Secret;
}

const GAP = `${SPACE}*`;
const PLAIN = `[^<>&${FORBIDDEN}]*`;
/** Only numbers that are certain to be allowed. The parser judges the others. */
const CODE = String.raw`x[9AD]|9|1[03]|3[2-9]|[4-9]\d|[1-9]\d{2,3}|[1-4]\d{4,5}`;
const TEXT = `${PLAIN}(?:&(?:amp|lt|gt|quot|apos|#(?:${CODE}));${PLAIN})*`;
const TOKEN = '[+-;=A-z]*';
const BASE64 = '[A-Za-z0-9+/]*={0,2}';

// Each of these matches an element from just after its "<".
const ending = (name: string, content: string): string => `(?:>${content}</${name}>| ?/>)`;
const leaf = (name: string, content = TOKEN): string => name + ending(name, content);
const anyOf = (...elements: string[]): string => `${GAP}(?:<(?:${elements.join('|')})${GAP})*`;
const branch = (name: string, ...elements: string[]): string => leaf(name, anyOf(...elements));
const pair = (name: string, value: string): string =>
  `${name}>${GAP}<Key>${TEXT}</Key>${GAP}<Value(?:${value})${GAP}</${name}>`;

const VERSION = anyOf(
  pair(
    'String',
    `(?: Protected="False")?${ending('Value', TEXT)}| Protected="True"${ending('Value', BASE64)}`,
  ),
  leaf('UUID'),
  leaf('IconID'),
  ...['ForegroundColor', 'BackgroundColor', 'OverrideURL', 'Tags'].map((name) => leaf(name, TEXT)),
  branch(
    'Times',
    leaf('LastModificationTime'),
    leaf('CreationTime'),
    leaf('LastAccessTime'),
    leaf('ExpiryTime'),
    leaf('Expires'),
    leaf('UsageCount'),
    leaf('LocationChanged'),
  ),
  branch(
    'AutoType',
    leaf('Enabled'),
    leaf('DataTransferObfuscation'),
    leaf('DefaultSequence', TEXT),
    branch('Association', leaf('Window', TEXT), leaf('KeystrokeSequence', TEXT)),
  ),
  pair('Binary', ' Ref="[0-9]+" ?/>'),
  ...['CustomIconUUID', 'QualityCheck', 'PreviousParentGroup'].map((name) => leaf(name)),
  branch('CustomData', pair('Item', ending('Value', TEXT))),
);
const USUAL_ENTRY = new RegExp(
  `<Entry>${VERSION}(?:<${branch('History', leaf('Entry', VERSION))}${VERSION})?</Entry>`,
  'y',
);

const PROTECTED = '"True">';
const REF = '<Value Ref="';

/**
 * An entry, history and all, in the layout that KeePass and its ports write. One pattern proves it
 * well formed and leaves each name a single meaning, so its values can be found by searching. A
 * large safe has over a million elements, and this spares it from building any of them.
 */
export class EntryText {
  /** The keystream's offset after this entry. */
  readonly endOffset: number;
  private readonly secrets: Secret[] = [];
  private readonly secretPositions: number[] = [];
  private readonly historyStart: number;
  private readonly historyEnd: number;

  /** Null for any other layout, which the parser then reads element by element. */
  static at(xml: string, position: number, origin: Origin, offset: number): EntryText | null {
    USUAL_ENTRY.lastIndex = position;
    if (!USUAL_ENTRY.test(xml)) return null;
    return new EntryText(xml.slice(position, USUAL_ENTRY.lastIndex), origin, offset);
  }

  private constructor(
    readonly text: string,
    readonly origin: Origin,
    readonly startOffset: number,
  ) {
    this.endOffset = startOffset;
    for (let at = text.indexOf(PROTECTED); at !== -1; at = text.indexOf(PROTECTED, at)) {
      at += PROTECTED.length;
      const secret = maskedSecret(this.rawTextAt(at), origin.keystream, this.endOffset);
      this.secrets.push(secret);
      this.secretPositions.push(at);
      this.endOffset += secret.size;
    }
    this.historyStart = text.indexOf('<History>');
    this.historyEnd = this.historyStart === -1 ? -1 : text.lastIndexOf('</History>');
  }

  /** The text of one of the current version's own elements, or of its times. */
  property(name: string): string {
    const at = this.after(`<${name}>`, 0);
    return at === -1 ? '' : this.textAt(at);
  }

  fields(): StoredField[] {
    const { text } = this;
    const fields: StoredField[] = [];
    let secretIndex = 0;
    for (let at = this.after('<String>', 0); at !== -1; at = this.after('<String>', at)) {
      at = text.indexOf('>', at) + 1;
      const name = this.rawTextAt(at);
      at = text.indexOf('>', at + name.length + '</Key>'.length) + 1;
      while ((this.secretPositions[secretIndex] ?? at) < at) secretIndex++;
      const secret = this.secretPositions[secretIndex] === at ? this.secrets[secretIndex] : null;
      const value = secret ?? (text[at - 2] === '/' ? this.emptyValueBefore(at) : this.textAt(at));
      fields.push({ name: unescapeText(name), value });
    }
    return fields;
  }

  /** Of the current version and the earlier ones. */
  modificationTimes(): string[] {
    const tails = this.text.split('<LastModificationTime>').slice(1);
    return tails.map((tail) => tail.slice(0, tail.indexOf('<')));
  }

  hasAttachments(): boolean {
    return this.after(REF, 0) !== -1;
  }

  /** Hands over the text, cut around whatever another file has to write differently. */
  split(visit: { text(text: string): void; secret(secret: Secret): void }): void {
    let position = 0;
    this.secrets.forEach((secret, index) => {
      const start = this.secretPositions[index] ?? position;
      visit.text(this.text.slice(position, start));
      visit.secret(secret);
      position = start + secret.base64.length;
    });
    visit.text(this.text.slice(position));
  }

  /** A piece from `split` with its attachments numbered anew. */
  renumber(piece: string, numberOf: (ref: BinaryRef) => number): string {
    if (!piece.includes(REF)) return piece;
    return piece.replace(
      /<Value Ref="(\d+)/g,
      (_, id: string) => REF + numberOf({ origin: this.origin, id }),
    );
  }

  /** The position after the next `markup` outside the history, or -1. */
  private after(markup: string, from: number): number {
    let at = this.text.indexOf(markup, from);
    if (at > this.historyStart && at < this.historyEnd) {
      at = this.text.indexOf(markup, this.historyEnd);
    }
    return at === -1 ? -1 : at + markup.length;
  }

  private emptyValueBefore(position: number): string | Secret {
    const tag = this.text.slice(this.text.lastIndexOf('<', position - 1), position);
    return tag.includes('True') ? maskedSecret('', this.origin.keystream, 0) : '';
  }

  private textAt(position: number): string {
    return unescapeText(this.rawTextAt(position));
  }

  private rawTextAt(position: number): string {
    return this.text.slice(position, this.text.indexOf('<', position));
  }
}
