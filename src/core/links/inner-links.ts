import { type CanonicalUrl, canonicalUrl } from '@merlon/protocol/canonical-url';

import { percentDecode } from '../otp/uri-parameters';

/** The most links that are checked for one scan, the scanned one included. */
export const MAX_LINKS = 8;

const STILL_ENCODED = /^(?:https?)?%/i;
const WITHOUT_SCHEME = /^(?:[/\\]{2}|(?=www\.))/i;

/**
 * A link, then those that its query or fragment carries, at any depth. Stops at one more than
 * `MAX_LINKS`, so that the caller can tell that some were left out.
 */
export function withInnerLinks(link: CanonicalUrl): CanonicalUrl[] {
  const links = [link];
  for (const outer of links) {
    for (const inner of carriedBy(outer)) {
      if (links.length > MAX_LINKS) return links;
      if (!links.some(({ href }) => href === inner.href)) links.push(inner);
    }
  }
  return links;
}

function carriedBy({ href }: CanonicalUrl): CanonicalUrl[] {
  const [, ...parameters] = href.replace('?', '&').split(/[&#]/);
  return parameters.flatMap((parameter) => {
    let value = percentDecode(parameter.replace(/^[^=:]*=/, ''));
    while (STILL_ENCODED.test(value) && percentDecode(value) !== value)
      value = percentDecode(value);
    return canonicalUrl(value.replace(/^[\s+]+/, '').replace(WITHOUT_SCHEME, 'https://')) ?? [];
  });
}
