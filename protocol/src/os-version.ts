import { z } from 'zod';

export const osStateSchema = z.enum(['current', 'update', 'unknown']);
export type OsState = z.infer<typeof osStateSchema>;

/** The leading numbers of a version such as "17", "17.5.1 (a)" or "12L"; null if it has none. */
export function parseOsVersion(text: string): number[] | null {
  const numbers = /^\d+(\.\d+)*/.exec(text.trim())?.[0];
  return numbers ? numbers.split('.').map(Number) : null;
}

/** Missing parts count as zero, so "17" equals "17.0.0". A phone ahead of the feed is current. */
export function judgeOsVersion(installed: string, latest: string | null): OsState {
  const have = parseOsVersion(installed);
  const want = latest === null ? null : parseOsVersion(latest);
  if (!have || !want) return 'unknown';

  for (const [index, wanted] of want.entries()) {
    const had = have[index] ?? 0;
    if (had !== wanted) return had < wanted ? 'update' : 'current';
  }
  return 'current';
}
