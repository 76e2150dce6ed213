import { distance } from 'fastest-levenshtein';

import { type HostParts, splitHost } from './host';
import { skeleton } from './skeleton';
import type { LinkWarning } from './warning';

/** A site that others may imitate. */
interface Site {
  domain: string;
  name: string;
  /** The skeleton of the name. */
  looks: string;
  /** The skeletons of the name and of the whole domain, as `dotted` words. */
  nameWords: string;
  domainWords: string;
  /** False for an ordinary word, which many honest sites use too. */
  isDistinctive: boolean;
}

/** A host under suspicion, in the same forms. */
interface Suspect extends HostParts {
  looks: string;
  nameWords: string;
  hostWords: string;
}

/** Words that make a borrowed name look like that site's own sign-in or billing page. */
const BAIT = `login logon signin sign secure security verify verification account accounts auth id
  update confirm billing payment refund support helpdesk recovery unlock password wallet alert
  tracking delivery redelivery parcel www`
  .split(/\s+/)
  .map(skeleton)
  .join('|');
const ONLY_BAIT = new RegExp(`^(?:${BAIT})(?:in|${BAIT})*\\d*$`);
const SOME_BAIT = new RegExp(`\\.(?:${BAIT})+\\d*\\.`);

/** Returns a function that tells which of the given sites a host passes itself off as, if any. */
export function imitationFinder(
  domains: readonly string[],
  isDistinctive: (name: string) => boolean,
): (host: HostParts) => LinkWarning | null {
  const parts = domains.map(splitHost).filter(({ name }) => name);
  const genuine = new Set(parts.map(({ domain }) => domain));
  const sites = parts.map(({ domain, name }): Site => {
    const looks = skeleton(name);
    const words = { nameWords: dotted(looks), domainWords: dotted(skeleton(domain)) };
    return { domain, name, looks, ...words, isDistinctive: isDistinctive(name) };
  });

  return (host) => {
    if (!host.name || genuine.has(host.domain)) return null;
    const looks = skeleton(host.name);
    const front = skeleton(host.subdomain.replace(/^www\d*\b/, ''));
    const hostWords = dotted(`${front}.${looks}`);
    const suspect = { ...host, looks, nameWords: dotted(looks), hostWords };
    for (const site of sites) {
      const reason = disguiseOf(suspect, site);
      if (reason) return { reason, domain: host.domain, imitated: site.domain };
    }
    return null;
  };
}

function disguiseOf(suspect: Suspect, site: Site): LinkWarning['reason'] | null {
  if (suspect.name === site.name) {
    return site.isDistinctive && !suspect.isCountryDomain ? 'borrowedName' : null;
  }
  if (suspect.looks === site.looks || isMisspelling(suspect, site)) return 'lookAlike';
  if (suspect.hostWords.includes(site.domainWords)) return 'inFront';
  return isBaited(suspect, site) ? 'borrowedName' : null;
}

/** Slips that the eye skips. Any other single change counts only in a long, distinctive name. */
function isMisspelling({ name }: Suspect, { name: real, isDistinctive }: Site): boolean {
  if (real.length < 5 || Math.abs(name.length - real.length) > 2) return false;
  const changes = distance(name, real);
  if (changes > 3) return false;
  if (asGlanced(name) === asGlanced(real)) return true;
  if (!isDistinctive) return false;
  const isSqueezed = withoutRepeats(name) === withoutRepeats(real);
  return isSqueezed || isSwapped(name, real) || (changes === 1 && real.length >= 7);
}

/** Stand-ins for letters that Unicode does not count as confusable, but readers do. */
function asGlanced(name: string): string {
  return name
    .replace(/[i1]/g, 'l')
    .replace(/vv/g, 'w')
    .replace(/[03459]/g, (digit) => 'oeasg'.charAt('03459'.indexOf(digit)));
}

function withoutRepeats(name: string): string {
  return name.replace(/-/g, '').replace(/(.)\1+/g, '$1');
}

function isSwapped(name: string, real: string): boolean {
  const at = [...real].findIndex((letter, index) => letter !== name[index]);
  return name === real.slice(0, at) + real.charAt(at + 1) + real.charAt(at) + real.slice(at + 2);
}

/** Any name counts when the rest of the domain is bait; a distinctive one, beside any bait. */
function isBaited({ looks, nameWords, hostWords }: Suspect, site: Site): boolean {
  if (site.isDistinctive && hostWords.includes(site.nameWords) && SOME_BAIT.test(hostWords)) {
    // A company's page at a supplier, such as login.paypal.supplier.example, is no disguise.
    return nameWords.includes(site.nameWords) || SOME_BAIT.test(nameWords);
  }
  if (site.name.length < 3 || !looks.includes(site.looks)) return false;
  return ONLY_BAIT.test(looks.replace(site.looks, '').replace(/-/g, ''));
}

/** Words between dots, so that a search for ".word." finds whole words only. */
function dotted(labels: string): string {
  return `.${labels}.`.replace(/[._-]+/g, '.');
}
