import { type CanonicalUrl, canonicalUrl } from '@merlon/protocol/canonical-url';
import { parse } from 'tldts';

const WITHOUT_SCHEME = /^([^\s/:@?#.]+(?:\.[^\s/:@?#.]+)+)(?::\d+)?([/?#]\S*)?$/;
// Top-level domains that, with nothing else to go by, more likely end a file's name.
const FILE_NAME = /\.(?:zip|mov|md|py|sh)$/i;

/** A web address, also without its scheme where it is clearly one. */
export function readAddress(text: string): CanonicalUrl | null {
  return canonicalUrl(isBareAddress(text) ? `https://${text}` : text);
}

function isBareAddress(text: string): boolean {
  const [, host, rest] = WITHOUT_SCHEME.exec(text) ?? [];
  if (!host) return false;
  if (/^www\./i.test(host)) return true;
  const { isIcann, domain } = parse(host);
  return !!isIcann && !!domain && (!!rest || !FILE_NAME.test(host));
}
