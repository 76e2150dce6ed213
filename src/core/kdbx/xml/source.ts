import { utf8toString } from '@exodus/bytes/utf8.js';

import { SafeError } from '../errors';
import type { Origin } from './element';
import { EntryBytes } from './entry-bytes';
import { usualEntryAt } from './usual-layout';

const WINDOW_BYTES = 120 * 1024;
/** An entry longer than this may cross the end of its window, and is then read like an unusual one. */
const LOOKAHEAD_BYTES = 32 * 1024;

/**
 * XML as bytes, decoded only where it is read. One character beyond ASCII doubles the size of a
 * string, and a save would have to encode all of it again.
 */
export class XmlSource {
  private window = '';
  private windowStart = 0;

  constructor(
    readonly bytes: Uint8Array,
    readonly origin: Origin,
  ) {}

  /** Where the next `markup`, which is ASCII, starts. The end of the bytes when there is none. */
  find(markup: string, from: number): number {
    const { bytes } = this;
    const first = markup.charCodeAt(0);
    for (let at = bytes.indexOf(first, from); at !== -1; at = bytes.indexOf(first, at + 1)) {
      if (this.has(markup, at)) return at;
    }
    return bytes.length;
  }

  has(markup: string, position: number): boolean {
    let index = 0;
    while (this.bytes[position + index] === markup.charCodeAt(index)) index++;
    return index === markup.length;
  }

  text(start: number, end: number): string {
    const bytes = this.bytes.subarray(start, end);
    const text = this.origin.codecs.decodeUtf8(bytes);
    try {
      // The fast decoder replaces bad bytes, which a save would make permanent.
      return text.includes('\uFFFD') ? utf8toString(bytes) : text;
    } catch {
      throw new SafeError('damaged');
    }
  }

  /** Positions must not go backwards from one call to the next. */
  usualEntry(position: number, keystreamOffset: number): EntryBytes | null {
    const { bytes, origin } = this;
    const windowEnd = this.windowStart + this.window.length;
    if (windowEnd < Math.min(position + LOOKAHEAD_BYTES, bytes.length)) {
      this.window = origin.codecs.decodeLatin1(bytes.subarray(position, position + WINDOW_BYTES));
      this.windowStart = position;
    }
    const latin1 = usualEntryAt(this.window, position - this.windowStart);
    if (latin1 === null) return null;
    const entry = bytes.subarray(position, position + latin1.length);
    return new EntryBytes(entry, origin, keystreamOffset, latin1);
  }
}
