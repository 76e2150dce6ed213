import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import { SafeError } from '../errors';
import type { Keystream } from './keystream';

/** A protected value, still masked as its file held it. One that was typed here has no mask. */
export interface Secret {
  base64: string;
  size: number;
  keystream: Keystream | null;
  offset: number;
}

export function maskedSecret(base64: string, keystream: Keystream, offset: number): Secret {
  const { length } = base64;
  if (length % 4 !== 0) throw new SafeError('damaged');
  const padding = base64[length - 2] === '=' ? 2 : base64[length - 1] === '=' ? 1 : 0;
  return { base64, size: (length / 4) * 3 - padding, keystream, offset };
}

export function newSecret(bytes: Uint8Array): Secret {
  return { base64: toBase64(bytes), size: bytes.length, keystream: null, offset: 0 };
}

export function reveal({ base64, size, keystream, offset }: Secret): Uint8Array {
  const bytes = decodeWithPadding(base64);
  if (keystream) toggleMask(bytes, 0, size, keystream, offset);
  return bytes.subarray(0, size);
}

/**
 * Each secret's text under a new file's mask. They are decoded and encoded as one text, since
 * a call for each of 30,000 values would take most of a save.
 */
export function remask(secrets: readonly Secret[], target: Keystream): string[] {
  const bytes = decodeWithPadding(secrets.map(({ base64 }) => base64).join(''));
  let start = 0;
  let targetOffset = 0;
  secrets.forEach(({ base64, size, keystream, offset }) => {
    const end = start + (base64.length / 4) * 3;
    if (keystream) toggleMask(bytes, start, size, keystream, offset);
    toggleMask(bytes, start, size, target, targetOffset);
    if (start + size < end) bytes[start + size] = 0;
    targetOffset += size;
    start = end;
  });

  const text = toBase64(bytes);
  let position = 0;
  return secrets.map(({ base64, size }) => {
    const digits = text.slice(position, position + Math.ceil((size * 4) / 3));
    position += base64.length;
    return digits.padEnd(base64.length, '=');
  });
}

/** Padding becomes zero bytes, so that it may stand in the middle of the text. */
function decodeWithPadding(base64: string): Uint8Array {
  return fromBase64(base64.replaceAll('=', 'A'));
}

function toggleMask(
  bytes: Uint8Array,
  start: number,
  size: number,
  keystream: Keystream,
  offset: number,
): void {
  const mask = keystream.upTo(offset + size);
  for (let index = 0; index < size; index++) bytes[start + index]! ^= mask[offset + index]!;
}
