import type { CanonicalUrl } from '@merlon/protocol/canonical-url';
import { UNLISTED, type UrlCheckReply } from '@merlon/protocol/url-check';

import { batched } from '../database/batched';
import type { Database } from '../database/database';
import { decidingEntry } from './entry';
import { listState } from './list-age';
import { findMatches, lookUpHosts } from './look-up';
import { listedHost, targetOf } from './target';

const TTL_SECONDS = 3600;

export function createUrlChecker(
  db: Database,
  maxListAgeDays: number,
): (url: CanonicalUrl) => Promise<UrlCheckReply> {
  const lookUp = batched((hosts: readonly string[]) => lookUpHosts(db, hosts));

  return async (url) => {
    const { host } = url;
    const { hostEntries, hasPathEntries, listAgeDays } = await lookUp(listedHost(host));
    const entry = decidingEntry(
      hasPathEntries ? await findMatches(db, targetOf(url)) : hostEntries,
    );
    // The app caches by host, and one page's verdict must not stand in for another's.
    const ttlSeconds = hasPathEntries ? 0 : TTL_SECONDS;

    if (entry) return { host, verdict: entry.verdict, category: entry.category, ttlSeconds };
    return listState(listAgeDays, maxListAgeDays) === 'fresh'
      ? { host, verdict: 'safe', category: UNLISTED, ttlSeconds }
      : { host, verdict: 'unknown', category: UNLISTED, ttlSeconds: 0 };
  };
}
