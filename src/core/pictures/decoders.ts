import jsQR from 'jsqr';
import { decodeQRBatch } from 'qr/decode.js';

import { decodeText } from '../scan/character-sets';
import { type GreyImage, toRgba } from './grey-image';

/** How many guesses at a code's corners `qr` may try. Bounds its time on a busy photo. */
const EFFORT = 64;

const ECI_CHARACTER_SETS: Record<number, string> = {
  1: 'iso-8859-1',
  20: 'shift_jis',
  21: 'windows-1250',
  22: 'windows-1251',
  23: 'windows-1252',
  24: 'windows-1256',
  25: 'utf-16be',
  26: 'utf-8',
  28: 'big5',
  29: 'gb18030',
  30: 'euc-kr',
};

/** Fast, finds every code, light or dark, and lets the screen draw meanwhile. No Kanji mode. */
export async function decodeWithQr(image: GreyImage): Promise<string[]> {
  const [results = []] = await decodeQRBatch([image], {
    format: 'I420',
    maxSize: { width: image.width, height: image.height },
    effort: EFFORT,
    timeLimit: Infinity,
    textDecoder: segmentText,
  });
  return results.filter((result): result is string => typeof result === 'string' && result !== '');
}

/** Slow, and finds one dark code at most, but reads some that `qr` does not. */
export function decodeWithJsqr(image: GreyImage): string[] {
  const code = jsQR(toRgba(image), image.width, image.height, { inversionAttempts: 'dontInvert' });
  let eci: number | undefined;
  let text = '';
  // Its own text leaves out every segment that is not UTF-8.
  for (const chunk of code?.chunks ?? []) {
    if ('assignmentNumber' in chunk) eci = chunk.assignmentNumber;
    else if (!('bytes' in chunk)) text += chunk.text;
    else if (chunk.type === 'kanji') text += decodeText(Uint8Array.from(chunk.bytes), 'shift_jis');
    else text += segmentText(Uint8Array.from(chunk.bytes), eci);
  }
  return text ? [text] : [];
}

function segmentText(bytes: Uint8Array, eci = 0): string {
  const isIso8859 = eci >= 3 && eci <= 18;
  return decodeText(bytes, isIso8859 ? `iso-8859-${eci - 2}` : ECI_CHARACTER_SETS[eci]);
}
