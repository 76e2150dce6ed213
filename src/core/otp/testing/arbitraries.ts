import { toBase32 } from '@exodus/bytes/base32.js';
import fc from 'fast-check';

import { ALGORITHMS, readToken, TOKEN_TYPES } from '../token';

export const SEEDED = { seed: 6238, numRuns: 300 };

const awkward = fc.constantFrom(
  ...':/?#&=%+ "<\\\n\0é🔑a',
  'Steam',
  '%41',
  '&amp;',
  '{REF:',
  '\ud800',
);
const name = fc.oneof(
  fc.string({ unit: awkward, maxLength: 6 }),
  fc.string({ unit: 'binary' }),
  fc.constant('Steam'),
);

/** Any token that the app can come to hold. */
export const anyToken = fc
  .record({
    type: fc.constantFrom(...TOKEN_TYPES),
    issuer: name,
    label: name,
    secret: fc.uint8Array({ minLength: 1, maxLength: 80 }).map((bytes) => toBase32(bytes)),
    algorithm: fc.constantFrom(...ALGORITHMS),
    digits: fc.integer({ min: 5, max: 10 }),
    period: fc.integer({ min: 1, max: 86_400 }),
    counter: fc.maxSafeNat(),
  })
  .map((raw) => readToken(raw).token);
