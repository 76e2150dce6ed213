import { parse } from 'tldts';

import { OPEN_ENDINGS } from './known-sites';

/** A host split by the Public Suffix List, which tells whose it is. */
export interface HostParts {
  /** What its owner registered, such as example.co.uk or ana.github.io. */
  domain: string;
  /** The domain's first label. Empty for an IP address or a bare suffix. */
  name: string;
  /** What the owner put in front, which can be anything. */
  subdomain: string;
  isIp: boolean;
  /** Whether the domain was registered with a country, as opposed to .com or a hosting service. */
  isCountryDomain: boolean;
}

export function splitHost(host: string): HostParts {
  const parts = parse(host, { allowPrivateDomains: true, validateHostname: false });
  return {
    domain: parts.domain ?? host,
    name: parts.domainWithoutSuffix ?? '',
    subdomain: parts.subdomain ?? '',
    isIp: !!parts.isIp,
    isCountryDomain:
      !!parts.isIcann && /\.[a-z]{2}$/.test(host) && !OPEN_ENDINGS.has(parts.publicSuffix ?? ''),
  };
}
