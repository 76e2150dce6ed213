import { hasBait, isOnlyBait } from './bait';
import { type HostParts, splitHost } from './host';
import { isSlipOf, readsAs } from './misspelling';
import { skeleton } from './skeleton';
import type { LinkWarning } from './warning';

/** Shorter names, such as "dhi" and "dhl", resemble each other by chance. */
const SHORTEST_IMITATED = 5;

/** Honest sites use an ordinary word anywhere, and may use a rare one in front of their domain. */
type Renown = 'ordinaryWord' | 'rareWord' | 'brand';

/** A site that others may imitate. */
interface Site {
  domain: string;
  name: string;
  /** The skeleton of the name. */
  looks: string;
  renown: Renown;
}

interface Suspect extends HostParts {
  looks: string;
  /** The skeleton of the subdomain and the name together. */
  hostLooks: string;
}

export type ImitationFinder = (host: HostParts) => LinkWarning | null;

/** Makes a function that tells which of the given sites a host passes itself off as, if any. */
export function imitationFinder(
  domains: readonly string[],
  renownOf: (name: string) => Renown,
): ImitationFinder {
  const sites = domains
    .map(splitHost)
    .filter(({ name }) => name)
    .map(({ domain, name }) => ({
      domain,
      name,
      looks: skeleton(name),
      renown: renownOf(name),
    }));
  const genuineDomains = new Set(sites.map(({ domain }) => domain));
  const names = new Set(sites.map(({ name }) => name));

  return (host) => {
    const { name, domain, subdomain, isCountryDomain } = host;
    if (!name || genuineDomains.has(domain) || (isCountryDomain && names.has(name))) return null;
    const suspect = { ...host, looks: skeleton(name), hostLooks: skeleton(`${subdomain}.${name}`) };
    for (const site of sites) {
      const reason = disguiseOf(suspect, site);
      if (reason) return { reason, domain, imitated: site.domain };
    }
    return null;
  };
}

const isDistinctive = ({ renown }: Site): boolean => renown !== 'ordinaryWord';

function disguiseOf(suspect: Suspect, site: Site): LinkWarning['reason'] | null {
  if (suspect.name === site.name) return isDistinctive(site) ? 'borrowedName' : null;
  if (looksAlike(suspect, site)) return 'lookAlike';
  if (!suspect.hostLooks.includes(site.looks)) return null;
  if (putsInFront(suspect, site)) return 'inFront';
  const namesBrand = site.renown === 'brand' && suspect.name.split(/[\d-]+/).includes(site.name);
  return namesBrand || addsBait(suspect, site) ? 'borrowedName' : null;
}

function looksAlike({ name, looks }: Suspect, site: Site): boolean {
  const isShort = site.name.length < SHORTEST_IMITATED;
  if (looks === site.looks) return !isShort || /[^a-z]/.test(name);
  if (isShort || Math.abs(name.length - site.name.length) > 2) return false;
  return readsAs(name, site.name) || (isDistinctive(site) && isSlipOf(name, site.name));
}

/** A brand, a site's whole domain, or its name with a country's ending, before the real domain. */
function putsInFront({ hostLooks, subdomain }: Suspect, site: Site): boolean {
  if (hasWords(hostLooks, skeleton(site.domain))) return true;
  if (site.renown === 'brand' && skeleton(subdomain).split('.').includes(site.looks)) return true;
  const [, ending = ''] = `.${subdomain}.`.split(`.${site.name}.`);
  return /^com?\./.test(ending) || (isDistinctive(site) && /^[a-z]{2}\./.test(ending));
}

/** Any name counts when the rest of the domain is bait; a distinctive one, beside any bait. */
function addsBait({ looks, hostLooks }: Suspect, site: Site): boolean {
  if (site.name.length < 3) return false;
  // Bait in the subdomain alone is no disguise: a supplier may run login.site.supplier.example.
  const rest = looks.replace(site.looks, '-');
  if (rest === looks) return hasWords(hostLooks, site.looks) && isOnlyBait(rest);
  return isDistinctive(site) ? hasBait(rest) : isOnlyBait(rest);
}

function hasWords(text: string, words: string): boolean {
  const dotted = (labels: string): string => `.${labels}.`.replace(/[._-]+/g, '.');
  return dotted(text).includes(dotted(words));
}
