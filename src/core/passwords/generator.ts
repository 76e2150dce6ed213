import type { Cryptography } from '@/device/cryptography';

const ALPHABETS = {
  lower: 'abcdefghijklmnopqrstuvwxyz',
  upper: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  digits: '0123456789',
  // No quote, backslash, angle bracket or space, which sign-up forms often refuse or mangle.
  symbols: '!#$%&()*+,-./:;=?@[]^_{}~',
} as const;

export type CharacterClass = keyof typeof ALPHABETS;
export const CHARACTER_CLASSES = Object.keys(ALPHABETS) as CharacterClass[];
export const GENERATED_LENGTH = { min: 8, max: 64 } as const;

interface Recipe {
  length: number;
  classes: CharacterClass[];
}

type RandomBytes = Cryptography['randomBytes'];

function draw(alphabet: string, length: number, randomBytes: RandomBytes): string[] {
  // Bytes past the last whole multiple would favour the start of the alphabet.
  const limit = 256 - (256 % alphabet.length);
  const drawn: string[] = [];
  while (drawn.length < length) {
    for (const byte of randomBytes(length - drawn.length)) {
      if (byte < limit) drawn.push(alphabet.charAt(byte % alphabet.length));
    }
  }
  return drawn;
}

export function isGeneratedLength(length: number): boolean {
  return (
    Number.isInteger(length) && length >= GENERATED_LENGTH.min && length <= GENERATED_LENGTH.max
  );
}

/**
 * Every password that holds each chosen class is equally likely: one that lacks a class is redrawn.
 * Null without a class, or with a length out of range.
 */
export function generatePassword(
  { length, classes }: Recipe,
  randomBytes: RandomBytes,
): string | null {
  if (classes.length === 0 || !isGeneratedLength(length)) return null;
  const alphabets = classes.map((name) => ALPHABETS[name]);
  for (;;) {
    const drawn = draw(alphabets.join(''), length, randomBytes);
    const holds = (alphabet: string): boolean => drawn.some((letter) => alphabet.includes(letter));
    if (alphabets.every(holds)) return drawn.join('');
  }
}
