import { MAX_CATEGORY_LENGTH, UNLISTED } from '@merlon/protocol/url-check';
import { z } from 'zod';

import { pairsOf, type Target } from './target';

/** Worst first. A `safe` entry allows what a wider entry blocks. */
export const LISTED_VERDICTS = ['malicious', 'inappropriate', 'safe'] as const;

export const categorySchema = z
  .string({ error: `must be 1 to ${MAX_CATEGORY_LENGTH} letters, digits, spaces or hyphens` })
  .trim()
  .toLowerCase()
  .max(MAX_CATEGORY_LENGTH)
  .regex(/^[\p{L}\p{M}\p{N} _-]+$/u)
  .refine((category) => category !== UNLISTED, 'is kept for hosts that are on no list');

/** The list that `threats add` writes to. */
export const MANUAL_LIST = { id: 0, name: 'manual' };

export interface Rating {
  verdict: (typeof LISTED_VERDICTS)[number];
  category: string;
}

export interface Entry extends Target, Rating {
  listId: number;
}

/**
 * Of the entries that match one address, the most specific. Where neither of two is more specific
 * (a longer host against a longer path), the worse verdict wins.
 */
export function decidingEntry<Match extends Entry>(matches: Match[]): Match | undefined {
  const rank = ({ verdict }: Entry): number => LISTED_VERDICTS.indexOf(verdict);
  return matches
    .filter((entry) => !matches.some((other) => overrules(other, entry)))
    .sort((a, b) => rank(a) - rank(b) || a.listId - b.listId)[0];
}

/** For the very same target, the administrator's own entry overrules an imported one. */
function overrules(a: Entry, b: Entry): boolean {
  return a !== b && isWithin(a, b) && (!isWithin(b, a) || a.listId === MANUAL_LIST.id);
}

/** Both match the same address, so the longer host or path lies inside the shorter. */
function isWithin(inner: Target, outer: Target): boolean {
  return (
    inner.host.length >= outer.host.length &&
    inner.path.length >= outer.path.length &&
    pairsOf(outer.query).every((pair) => pairsOf(inner.query).includes(pair))
  );
}
