import { type CanonicalUrl, canonicalUrl } from '@merlon/protocol/canonical-url';

import { readAddress } from './address';

/** Google's viewer has `/amp/`, and the caches `/c/` or `/v/`. One-letter options follow. */
const AMP_PATH = /^\/*(?:amp|[cv])\/+(?:[a-z]\/+)*(\S+)/i;
const TRANSLATED_HOST = /^(.+)\.translate\.goog$/;

/** The page that an AMP path, with its query, shows or leads to. */
export function ampPage(path: string): CanonicalUrl | null {
  return readAddress(AMP_PATH.exec(path)?.[1] ?? '');
}

/** The page that Google Translate shows under a host such as `my--shop-com.translate.goog`. */
export function translatedPage({ host, path, query }: CanonicalUrl): CanonicalUrl | null {
  const label = TRANSLATED_HOST.exec(host)?.[1];
  if (!label) return null;
  const options = new URLSearchParams(query);
  // What a label has no room for is in `hp`. `enc` announces "1-" as padding and "0-" for "xn--".
  const written = (options.get('_x_tr_hp') ?? '') + label;
  const marks = options.get('_x_tr_enc') ?? '';
  const original = written
    .replace(/--?/g, (hyphens) => (hyphens === '-' ? '.' : '-'))
    .replace(/^1\./, (start) => (marks.includes('1') ? '' : start))
    .replace(/^0\./, (start) => (marks.includes('0') ? 'xn--' : start));
  const ownQuery = query.replace(/[?&]_x_tr_[^&]*/g, '').replace(/^&/, '?');
  return canonicalUrl(`https://${original}${path}${ownQuery}`);
}
