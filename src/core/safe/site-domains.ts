import { type CanonicalUrl, canonicalUrl } from '@merlon/protocol/canonical-url';

import { Pacer } from '@/core/kdbx/pacer';
import type { EntrySummary, Safe } from '@/core/kdbx/types';
import { splitHost } from '@/core/links/host';

const SLICE_MS = 12;
/** A colon before digits starts a port, as in `example.com:8443`. */
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
/** Where KeePassXC, Keepass2Android and KeePassDX keep an entry's further addresses. */
const FURTHER_URL = /^(?:KP2A_URL|URL_\d)/;

/** Reads an address as people type it into an entry, often without its scheme. */
export function webAddressOf(text: string): CanonicalUrl | null {
  const typed = text.trim();
  return canonicalUrl(SCHEME.test(typed) ? typed : `https://${typed}`);
}

function domainOf(text: string): string[] {
  const host = webAddressOf(text)?.host;
  const parts = host ? splitHost(host) : null;
  return parts?.name ? [parts.domain] : [];
}

// An edit keeps the summaries of the entries that it did not touch.
const knownDomains = new WeakMap<EntrySummary, string[]>();

function domainsOfEntry(safe: Safe, summary: EntrySummary): string[] {
  const further = safe.entry(summary.uuid)?.fields.filter(({ name }) => FURTHER_URL.test(name));
  return [summary.url, ...(further ?? []).map(({ value }) => value)].flatMap(domainOf);
}

/** The registrable domains of the entries outside the recycle bin, sorted and distinct. */
export async function siteDomains(safe: Safe): Promise<string[]> {
  const domains = new Set<string>();
  await new Pacer(SLICE_MS).each(safe.entries, (summary) => {
    if (summary.inRecycleBin) return;
    const found = knownDomains.get(summary) ?? domainsOfEntry(safe, summary);
    knownDomains.set(summary, found);
    for (const domain of found) domains.add(domain);
  });
  return [...domains].sort();
}
