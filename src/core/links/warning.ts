import { z } from 'zod';

export const linkWarningSchema = z.object({
  reason: z.enum([
    'lookAlike',
    'inFront',
    'borrowedName',
    'mixedAlphabets',
    'credentials',
    'ipAddress',
    'shortener',
    'tooManyLinks',
  ]),
  /** Where the link really leads. */
  domain: z.string(),
  /** The site that it passes itself off as. */
  imitated: z.string().optional(),
});
export type LinkWarning = z.infer<typeof linkWarningSchema>;

export function distinctWarnings(warnings: LinkWarning[]): LinkWarning[] {
  return [...new Map(warnings.map((each) => [each.reason + each.domain, each])).values()];
}
