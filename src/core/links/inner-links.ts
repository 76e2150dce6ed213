import { type CanonicalUrl, canonicalUrl } from '@merlon/protocol/canonical-url';

import { percentDecode } from '../otp/uri-parameters';
import { readAddress } from './address';
import { ampPage, translatedPage } from './mirrored-page';

/** The most links that are checked for one scan, the scanned one included. */
export const MAX_LINKS = 8;

/** Elsewhere a bare domain is more likely a label, as in `utm_source`. */
const DESTINATION = /^(?:[qu]|to|next|\w*(?:ur[il]|link|redirect|target|dest|goto)\w*)=/i;
const STILL_ENCODED = /^(?:https?)?%/i;
const WITHOUT_SCHEME = /^(?:[/\\]{2}|(?=www\.))/i;

/**
 * A link, then those that it carries or mirrors, at any depth. Stops at one more than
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

function carriedBy(outer: CanonicalUrl): CanonicalUrl[] {
  const path = percentDecode(outer.path);
  const [, ...parameters] = outer.href.replace('?', '&').split(/[&#]/);
  return [
    translatedPage(outer),
    ampPage(path + outer.query),
    linkWithin(path),
    ...parameters.map(linkIn),
  ].flatMap((link) => link ?? []);
}

function linkIn(parameter: string): CanonicalUrl | null {
  let value = percentDecode(parameter.replace(/^[^=:]*=/, ''));
  while (STILL_ENCODED.test(value) && percentDecode(value) !== value) value = percentDecode(value);
  const address = value.replace(/^[\s+]+/, '').replace(WITHOUT_SCHEME, 'https://');
  const read = DESTINATION.test(parameter) ? readAddress : canonicalUrl;
  return read(address) ?? ampPage(value) ?? linkWithin(value);
}

function linkWithin(text: string): CanonicalUrl | null {
  return canonicalUrl(/https?:\/\/\S+/i.exec(text)?.[0] ?? '');
}
