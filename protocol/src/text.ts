import { z } from 'zod';

const NO_CONTROL_CHARACTERS = /^[^\u0000-\u001f\u007f-\u009f]*$/;

/** One non-empty line. PostgreSQL cannot store a NUL, and no name or version holds one. */
export function lineOfText(maxLength: number): z.ZodString {
  return z
    .string()
    .min(1, 'must not be empty')
    .max(maxLength, `must be at most ${maxLength} characters`)
    .regex(NO_CONTROL_CHARACTERS, 'must not hold control characters');
}
