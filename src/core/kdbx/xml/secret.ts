import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';

import type { Codecs } from '@/device/codecs';

import { SafeError } from '../errors';
import type { Keystream } from './keystream';

const PADDING = '='.charCodeAt(0);
/** Takes the place of padding, which may not stand in the middle of a text. */
const ZERO_DIGIT = 'A'.charCodeAt(0);

/** Where in its file's stream a value was masked. One that was typed here has no mask. */
interface Mask {
  keystream: Keystream | null;
  offset: number;
}

/** A protected value, as its file held it. */
export interface Secret extends Mask {
  base64: string;
  size: number;
}

/** Protected values that followed each other in their file. Spans count from `position`. */
export interface SecretRun extends Mask {
  position: number;
  spans: readonly { start: number; end: number }[];
}

export function decodedSize(base64: string): number {
  const { length } = base64;
  if (length % 4 !== 0) throw new SafeError('damaged');
  return (length / 4) * 3 - (base64[length - 2] === '=' ? 2 : base64[length - 1] === '=' ? 1 : 0);
}

export function maskedSecret(base64: string, keystream: Keystream, offset: number): Secret {
  return { base64, size: decodedSize(base64), keystream, offset };
}

export function newSecret(bytes: Uint8Array): Secret {
  return { base64: toBase64(bytes), size: bytes.length, keystream: null, offset: 0 };
}

export function reveal({ base64, size, keystream, offset }: Secret): Uint8Array {
  // Without padding, spare bits that a careless writer left set are no error.
  const bytes = fromBase64(base64.replaceAll('=', 'A'));
  keystream?.toggleMask(bytes, 0, size, offset);
  return bytes.subarray(0, size);
}

/**
 * Changes the protected values in `xml`, in place, to a new file's mask. They are decoded and
 * encoded as one text, since a call for each of 30,000 values would take most of a save.
 */
export function remask(
  xml: Uint8Array,
  runs: SecretRun[],
  target: Keystream,
  codecs: Codecs,
): void {
  /** `position` is the value's place in the joined text, and `digits` its length unpadded. */
  function eachValue(
    visit: (start: number, digits: number, position: number, mask: Mask) => void,
  ): number {
    let position = 0;
    runs.forEach((run) => {
      const mask = { keystream: run.keystream, offset: run.offset };
      run.spans.forEach((span) => {
        const start = run.position + span.start;
        let digits = span.end - span.start;
        while (digits > 0 && xml[start + digits - 1] === PADDING) digits--;
        visit(start, digits, position, mask);
        position += span.end - span.start;
      });
    });
    return position;
  }

  const text = new Uint8Array(eachValue(() => undefined)).fill(ZERO_DIGIT);
  eachValue((start, digits, position) => text.set(xml.subarray(start, start + digits), position));
  const bytes = fromBase64(codecs.decodeLatin1(text));

  let targetOffset = 0;
  eachValue((_, digits, position, mask) => {
    const size = Math.floor((digits * 3) / 4);
    mask.keystream?.toggleMask(bytes, (position / 4) * 3, size, mask.offset);
    target.toggleMask(bytes, (position / 4) * 3, size, targetOffset);
    mask.offset += size;
    targetOffset += size;
  });

  const masked = utf8fromString(toBase64(bytes));
  eachValue((start, digits, position) =>
    xml.set(masked.subarray(position, position + digits), start),
  );
}
