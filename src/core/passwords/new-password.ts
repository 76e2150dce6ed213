import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

/** For a password that is being chosen. One that opens an existing file may be anything. */
export const newPasswordSchema = z
  .object({
    password: z.string().refine((password) => [...password].length >= MIN_PASSWORD_LENGTH),
    repeated: z.string(),
  })
  .refine(({ password, repeated }) => password === repeated, { path: ['repeated'] });

export type NewPassword = z.infer<typeof newPasswordSchema>;
