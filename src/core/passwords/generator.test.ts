import { createCipheriv } from 'node:crypto';

import fc from 'fast-check';

import { CHARACTER_CLASSES, generatePassword } from './generator';

const PATTERNS = { lower: /[a-z]/, upper: /[A-Z]/, digits: /\d/, symbols: /[^a-zA-Z\d]/ };

function seededBytes() {
  const stream = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  return (length) => stream.update(Buffer.alloc(length));
}

test('a password has the asked length, every chosen class and no other', () => {
  const random = seededBytes();
  const recipes = fc.record({
    length: fc.integer({ min: 8, max: 64 }),
    classes: fc.subarray(CHARACTER_CLASSES, { minLength: 1 }),
  });
  fc.assert(
    fc.property(recipes, (recipe) => {
      const password = generatePassword(recipe, random);
      expect(password).toHaveLength(recipe.length);
      expect(CHARACTER_CLASSES.filter((name) => PATTERNS[name].test(password))).toEqual(
        recipe.classes,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('no letter is favoured', () => {
  const random = seededBytes();
  const counts = new Map();
  for (let n = 0; n < 4000; n++) {
    for (const letter of generatePassword({ length: 52, classes: ['lower'] }, random)) {
      counts.set(letter, (counts.get(letter) ?? 0) + 1);
    }
  }
  const chiSquare = [...counts.values()].reduce((sum, n) => sum + (n - 8000) ** 2 / 8000, 0);
  expect(counts.size).toBe(26);
  // The 0.1% point for 25 degrees of freedom. A plain `byte % 26` scores about 300.
  expect(chiSquare).toBeLessThan(52.6);
});

test('the class that must be present has no favourite place', () => {
  const random = seededBytes();
  const digitsAt = Array(8).fill(0);
  for (let n = 0; n < 20_000; n++) {
    const password = generatePassword({ length: 8, classes: CHARACTER_CLASSES }, random);
    for (const { index } of password.matchAll(/\d/g)) digitsAt[index]++;
  }
  expect(Math.max(...digitsAt) / Math.min(...digitsAt)).toBeLessThan(1.1);
});

test.each([
  { length: 7, classes: ['lower'] },
  { length: 65, classes: ['lower'] },
  { length: NaN, classes: ['lower'] },
  { length: 20, classes: [] },
])('%j is refused', (recipe) => {
  expect(generatePassword(recipe, seededBytes())).toBeNull();
});
