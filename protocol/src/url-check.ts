import { z } from 'zod';

/** Above the fullest QR code with every byte percent-encoded. */
export const MAX_URL_LENGTH = 10_000;
export const MAX_CATEGORY_LENGTH = 40;
/** The category of a host that is on no list. */
export const UNLISTED = 'unlisted';

export const verdictSchema = z.enum(['safe', 'malicious', 'inappropriate', 'unknown']);
export type Verdict = z.infer<typeof verdictSchema>;

export const urlCheckRequestSchema = z.object({
  url: z.string().min(1).max(MAX_URL_LENGTH),
});
export type UrlCheckRequest = z.infer<typeof urlCheckRequestSchema>;

export const urlCheckReplySchema = z.object({
  host: z.string().describe('The canonical host that the verdict is for.'),
  verdict: verdictSchema,
  category: z.string().max(MAX_CATEGORY_LENGTH),
  ttlSeconds: z.int().min(0).describe('How long the verdict holds for the whole host.'),
});
export type UrlCheckReply = z.infer<typeof urlCheckReplySchema>;
