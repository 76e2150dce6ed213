import type { Origin } from './element';
import { decodedSize, maskedSecret, type Secret } from './secret';
import { unescapeText } from './text';

export interface StoredField {
  name: string;
  value: string | Secret;
}

const PROTECTED = '"True">';

/**
 * Reads an entry in the usual layout, history and all, by searching its text. A large safe has over
 * a million elements, and this spares it from building any of them.
 */
export class EntryBytes {
  /** Where the text of each protected value lies. */
  readonly secrets: { start: number; end: number }[] = [];
  /** The keystream's offset after this entry. */
  readonly endOffset: number;
  /** In any of its versions. */
  readonly hasAttachments: boolean;
  /** The text without the history. */
  private readonly current: string;
  /** Where the history was cut out of `current`, and how much of the keystream it takes. */
  private readonly historyPosition: number;
  private readonly historySecretBytes: number;

  constructor(
    readonly bytes: Uint8Array,
    readonly origin: Origin,
    readonly startOffset: number,
    latin1 = origin.codecs.decodeLatin1(bytes),
  ) {
    const opening = latin1.indexOf('<History>');
    const historyStart = opening === -1 ? latin1.length : opening;
    const historyEnd = opening === -1 ? latin1.length : latin1.lastIndexOf('</History>');

    this.endOffset = startOffset;
    this.historySecretBytes = 0;
    for (let at = latin1.indexOf(PROTECTED); at !== -1; at = latin1.indexOf(PROTECTED, at + 1)) {
      const start = at + PROTECTED.length;
      const end = latin1.indexOf('<', start);
      const size = decodedSize(latin1.slice(start, end));
      this.secrets.push({ start, end });
      this.endOffset += size;
      if (start > historyStart && start < historyEnd) this.historySecretBytes += size;
    }

    const before = origin.codecs.decodeUtf8(bytes.subarray(0, historyStart));
    const goesOn = /<\w/.test(latin1.slice(historyEnd));
    this.current = goesOn ? before + origin.codecs.decodeUtf8(bytes.subarray(historyEnd)) : before;
    this.historyPosition = before.length;
    this.hasAttachments = latin1.includes('Binary>');
  }

  /** The text of one of the current version's own elements, or of its times. */
  property(name: string): string {
    // Without its "<", which is too common a character to search for quickly. No text holds a ">".
    let at = this.current.indexOf(`${name}>`);
    while (at !== -1 && this.current[at - 1] !== '<') at = this.current.indexOf(`${name}>`, at + 1);
    return at === -1 ? '' : unescapeText(this.rawTextAt(at + name.length + 1));
  }

  fields(): StoredField[] {
    const { current, origin } = this;
    const fields: StoredField[] = [];
    let offset = this.startOffset;
    for (let at = current.indexOf('<String>'); at !== -1; at = current.indexOf('<String>', at)) {
      const key = current.indexOf('>', at + '<String>'.length) + 1;
      const rawName = this.rawTextAt(key);
      const valueTag = current.indexOf('<', key + rawName.length + 1);
      at = current.indexOf('>', valueTag) + 1;
      const raw = current[at - 2] === '/' ? '' : this.rawTextAt(at);
      const name = unescapeText(rawName);
      if (current.startsWith('<Value Protected="True"', valueTag)) {
        const skipped = at > this.historyPosition ? this.historySecretBytes : 0;
        const value = maskedSecret(raw, origin.keystream, offset + skipped);
        fields.push({ name, value });
        offset += value.size;
      } else {
        fields.push({ name, value: unescapeText(raw) });
      }
    }
    return fields;
  }

  /** Of the current version and the earlier ones. */
  modificationTimes(): string[] {
    const tails = this.origin.codecs.decodeLatin1(this.bytes).split('<LastModificationTime>');
    return tails.slice(1).map((tail) => tail.slice(0, tail.indexOf('<')));
  }

  private rawTextAt(position: number): string {
    return this.current.slice(position, this.current.indexOf('<', position));
  }
}
