import type { CanonicalUrl } from '@merlon/protocol/canonical-url';
import { verdictSchema } from '@merlon/protocol/url-check';
import { z } from 'zod';
import { createStore } from 'zustand';

import { urlCheckApi } from '@/api/url-check.api';
import { type HostVerdict, unverified } from '@/core/links/verdict';
import { linkWithoutCodes } from '@/core/scan/secrets';

import { backendStore } from './backend.store';
import { perDevice } from './per-device';
import { savedValue } from './saved-value';

const MAX_TTL_SECONDS = 3600;

const cachedVerdictSchema = z.object({
  host: z.string(),
  verdict: verdictSchema,
  category: z.string(),
  checkedAt: z.number(),
  ttlSeconds: z.number(),
});
type CachedVerdict = z.infer<typeof cachedVerdictSchema>;

interface VerdictsActions {
  /** The server's own verdict on one link, or `unknown` when there is none. Never rejects. */
  verdictOn: (link: CanonicalUrl) => Promise<HostVerdict>;
  /** Empties the cache, which names the hosts that were scanned. */
  forget: () => Promise<unknown>;
}

export const verdictsStore = perDevice((device) => {
  const { clock, network, preferences } = device;
  const cache = savedValue(preferences, {
    key: 'url-verdicts',
    version: 1,
    schema: z.array(cachedVerdictSchema),
    initial: [],
  });

  function isFresh({ checkedAt, ttlSeconds }: CachedVerdict): boolean {
    const age = clock.now() - checkedAt;
    return age >= 0 && age < ttlSeconds * 1000;
  }

  async function ask({ host, requestUrl }: CanonicalUrl): Promise<HostVerdict> {
    const { client } = backendStore(device).getState();
    const sent = linkWithoutCodes(requestUrl);
    const reply = await urlCheckApi.check(client, sent);
    if (reply.host !== host) return unverified(host);
    // A "safe" that holds only for the page that was sent says nothing of the part held back.
    if (sent !== requestUrl && reply.verdict === 'safe' && reply.ttlSeconds === 0) {
      return { ...reply, verdict: 'unknown' };
    }
    const ttlSeconds =
      reply.verdict === 'unknown' ? 0 : Math.min(reply.ttlSeconds, MAX_TTL_SECONDS);
    const answer = { ...reply, ttlSeconds, checkedAt: clock.now() };
    // A verdict that could not be cached is only asked for again.
    cache
      .update((all) => [answer, ...all.filter((other) => other.host !== host)].filter(isFresh))
      .catch(() => undefined);
    return answer;
  }

  async function lookUp(link: CanonicalUrl): Promise<HostVerdict> {
    const [all, isOnline] = await Promise.all([cache.read().catch(() => []), network.isOnline()]);
    const cached = all.find((entry) => entry.host === link.host && isFresh(entry));
    if (cached && (isOnline || cached.verdict !== 'safe')) return cached;
    return isOnline ? ask(link) : unverified(link.host);
  }

  return createStore<VerdictsActions>()(() => ({
    verdictOn: (link) => lookUp(link).catch(() => unverified(link.host)),
    forget: () => cache.update(() => []),
  }));
});
