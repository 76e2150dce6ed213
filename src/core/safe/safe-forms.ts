import { z } from 'zod';

import { newPasswordSchema } from '@/core/passwords/new-password';

export const nameSchema = z.object({ name: z.string().trim().min(1) });
export const newSafeSchema = newPasswordSchema.safeExtend(nameSchema.shape);
export const passwordChangeSchema = newPasswordSchema.safeExtend({ current: z.string() });
