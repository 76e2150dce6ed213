import { UNLISTED, type Verdict } from '@merlon/protocol/url-check';

import type { LinkWarning } from './warning';

/** A verdict on one host. Without a category, the server could not be asked. */
export interface HostVerdict {
  host: string;
  verdict: Verdict;
  category: string | null;
}

export interface LinkVerdict extends HostVerdict {
  /**
   * What it rests on: an entry in the list, the lack of one, a warning about an unlisted link
   * (`doubted`), a server that cannot tell (`unknown`), or no answer at all (`unverified`).
   */
  basis: 'listed' | 'unlisted' | 'doubted' | 'unknown' | 'unverified';
}

const MILDEST_FIRST: Verdict[] = ['safe', 'unknown', 'inappropriate', 'malicious'];

export function unverified(host: string): HostVerdict {
  return { host, verdict: 'unknown', category: null };
}

/**
 * The worst verdict on a link and the links inside it; the first one among equals. A warning about
 * a host makes it `unknown` unless the list vouches for it, and never anything worse.
 */
export function overallVerdict(answers: HostVerdict[], warnings: LinkWarning[]): LinkVerdict {
  return answers
    .map((answer): LinkVerdict =>
      answer.verdict === 'safe' && warnings.some((warning) => castsDoubt(warning, answer))
        ? { ...answer, verdict: 'unknown', basis: 'doubted' }
        : { ...answer, basis: basisOf(answer) },
    )
    .reduce((worst, next) =>
      MILDEST_FIRST.indexOf(next.verdict) > MILDEST_FIRST.indexOf(worst.verdict) ? next : worst,
    );
}

function basisOf({ verdict, category }: HostVerdict): LinkVerdict['basis'] {
  if (category === null) return 'unverified';
  if (verdict === 'unknown') return 'unknown';
  return verdict === 'safe' && category === UNLISTED ? 'unlisted' : 'listed';
}

function castsDoubt({ reason, domain }: LinkWarning, { host, category }: HostVerdict): boolean {
  // No entry for the outer link vouches for inner ones that went unchecked.
  if (reason === 'tooManyLinks') return true;
  return category === UNLISTED && `.${host}`.endsWith(`.${domain}`);
}
