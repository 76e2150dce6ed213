import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';

import { OperatorError } from '../operator-error';
import type { Rating } from './entry';
import { readListLine } from './list-line';
import type { Target } from './target';
import { whyTooBroad } from './too-broad';

const MAX_LINE_LENGTH = 1_000_000;
const CELL_SEPARATOR = /[,;|]|%(?:2C|3B|7C)/;

export interface RejectedLine {
  line: number;
  text: string;
  reason: string;
}

export interface ListReading {
  rating: Rating;
  allowBroad: boolean;
  onRejected(rejected: RejectedLine): void;
  onProgress(linesRead: number): void;
}

/** The targets of a list, a chunk at a time, so that a list of any size fits in memory. */
export async function* readListFile(
  file: AsyncIterable<Uint8Array>,
  { rating, allowBroad, onRejected, onProgress }: ListReading,
): AsyncGenerator<Target[]> {
  let line = 0;
  const entries = { all: 0, withSeparator: 0 };
  for await (const lines of linesOf(file)) {
    const targets: Target[] = [];
    for (const text of lines) {
      line++;
      for (const found of readListLine(text)) {
        entries.all++;
        if (CELL_SEPARATOR.test('reason' in found ? text : found.path + found.query))
          entries.withSeparator++;
        if ('reason' in found) {
          onRejected({ line, text, reason: found.reason });
          continue;
        }
        const reason = allowBroad ? undefined : whyTooBroad(found, rating);
        if (reason) onRejected({ line, text, reason: `${reason} (needs --allow-broad)` });
        else targets.push(found);
      }
    }
    onProgress(line);
    yield targets;
  }
  // A URL may hold such a character, so further columns would pass for the end of its path.
  if (entries.all > 1 && entries.withSeparator > 0.9 * entries.all) {
    throw new OperatorError(
      'This is a table of several columns. Keep only the one with the addresses.',
    );
  }
}

async function* linesOf(file: AsyncIterable<Uint8Array>): AsyncGenerator<string[]> {
  let decoder: TextDecoder | undefined;
  let unfinished = '';
  for await (const chunk of file) {
    decoder ??= new TextDecoder(getBOMEncoding(chunk) ?? 'utf-8');
    // A CR that ends the chunk waits, since its LF may start the next.
    const lines = (unfinished + decoder.decode(chunk, { stream: true })).split(/\r?\n|\r(?!$)/);
    unfinished = lines.pop() ?? '';
    if (unfinished.length > MAX_LINE_LENGTH) {
      throw new OperatorError('This is not a list with one host or URL on each line.');
    }
    yield lines;
  }
  if (unfinished) yield [unfinished];
}
