import { type CanonicalUrl, canonicalUrl } from '@merlon/protocol/canonical-url';
import { parse } from 'tldts';

import { fieldsOf, unescaped } from './escaped-text';

const LABEL = /^(?:URL|URI|URLTO:[^:]*):\s*/i;
const WITHOUT_SCHEME = /^([^\s/:@?#.]+(?:\.[^\s/:@?#.]+)+)(?::\d+)?([/?#]\S*)?$/;
// Top-level domains that, with nothing else to go by, more likely end a file's name.
const FILE_NAME = /\.(?:zip|mov|md|py|sh)$/i;

/** The link that a whole code stands for: an address, a labelled one or a bookmark. */
export function readLinkCode(code: string): CanonicalUrl | null {
  const address = /^MEBKM:/i.test(code)
    ? unescaped(fieldsOf(code)('URL')[0] ?? '').trim()
    : code.replace(LABEL, '').trim();
  return canonicalUrl(isBareAddress(address) ? `https://${address}` : address);
}

function isBareAddress(text: string): boolean {
  const [, host, rest] = WITHOUT_SCHEME.exec(text) ?? [];
  if (!host) return false;
  if (/^www\./i.test(host)) return true;
  const { isIcann, domain } = parse(host);
  return !!isIcann && !!domain && (!!rest || !FILE_NAME.test(host));
}
