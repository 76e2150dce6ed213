import type { CanonicalUrl } from '@merlon/protocol/canonical-url';

import { type HostParts, splitHost } from './host';
import { type ImitationFinder, imitationFinder } from './imitation';
import { MAX_LINKS, withInnerLinks } from './inner-links';
import { BRAND_DOMAINS, ORDINARY_NAMES, SHORTENERS } from './known-sites';
import { mixesAlphabets } from './skeleton';
import { distinctWarnings, type LinkWarning } from './warning';

export interface InspectedLink extends CanonicalUrl {
  /** The end of the host that says whose site it is. */
  domain: string;
}

/** What the phone can tell from a link itself, without a network. */
export interface Inspection {
  /** The link and those inside it. Each needs a verdict. */
  links: InspectedLink[];
  warnings: LinkWarning[];
  /** Imitations of sites in the user's safe. Kept apart, because they must never be stored. */
  ownSiteWarnings: LinkWarning[];
}

/** No list tells which of a user's sites are named by ordinary words, but short names often are. */
const DISTINCTIVE_LENGTH = 8;

const imitatedBrand = imitationFinder(BRAND_DOMAINS, (name) =>
  ORDINARY_NAMES.has(name) ? 'ordinaryWord' : 'brand',
);
const ownSiteFinders = new WeakMap<readonly string[], ImitationFinder>();

export function inspectLink(link: CanonicalUrl, ownDomains: readonly string[]): Inspection {
  const found = withInnerLinks(link);
  const links = found.slice(0, MAX_LINKS);
  const { domain } = splitHost(link.host);
  const warnings = links.flatMap(warningsAbout);
  if (found.length > MAX_LINKS) warnings.push({ reason: 'tooManyLinks', domain });
  const ownSiteWarnings = links.flatMap(
    ({ host }) => imitatedOwnSite(splitHost(host), ownDomains) ?? [],
  );
  return {
    links: links.map((each) => ({ ...each, domain: splitHost(each.host).domain })),
    warnings: distinctWarnings(warnings),
    ownSiteWarnings: distinctWarnings(ownSiteWarnings),
  };
}

function warningsAbout({ host, path, hadCredentials }: CanonicalUrl): LinkWarning[] {
  const parts = splitHost(host);
  const { domain } = parts;
  const imitation = imitatedBrand(parts);
  const warnings = imitation ? [imitation] : [];
  if (!imitation && mixesAlphabets(host)) warnings.push({ reason: 'mixedAlphabets', domain });
  if (hadCredentials) warnings.push({ reason: 'credentials', domain });
  if (parts.isIp) warnings.push({ reason: 'ipAddress', domain });
  if ((SHORTENERS.has(domain) || SHORTENERS.has(host)) && path !== '/') {
    warnings.push({ reason: 'shortener', domain });
  }
  return warnings;
}

function imitatedOwnSite(host: HostParts, ownDomains: readonly string[]): LinkWarning | null {
  if (BRAND_DOMAINS.includes(host.domain)) return null;
  const find =
    ownSiteFinders.get(ownDomains) ??
    imitationFinder(ownDomains, (name) =>
      name.length < DISTINCTIVE_LENGTH ? 'ordinaryWord' : 'rareWord',
    );
  ownSiteFinders.set(ownDomains, find);
  return find(host);
}
