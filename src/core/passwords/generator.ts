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

export interface Recipe {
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

/** Every password that holds each chosen class is equally likely: one that lacks a class is redrawn. */
export function generatePassword({ length, classes }: Recipe, randomBytes: RandomBytes): string {
  const alphabets = [...new Set(classes)].map((name) => ALPHABETS[name]);
  const { min, max } = GENERATED_LENGTH;
  if (alphabets.length === 0 || !Number.isInteger(length) || length < min || length > max) {
    throw new RangeError(`A password needs a character class and a length of ${min} to ${max}.`);
  }
  for (;;) {
    const drawn = draw(alphabets.join(''), length, randomBytes);
    const holds = (alphabet: string): boolean => drawn.some((letter) => alphabet.includes(letter));
    if (alphabets.every(holds)) return drawn.join('');
  }
}
