import { toASCII, toUnicode } from 'tr46';

import { MAX_URL_LENGTH } from './url-check';

const MAX_HOST_LENGTH = 253;

/** An http or https address in the one ASCII spelling that is checked, shown and opened. */
export interface CanonicalUrl {
  /** The whole address, without a user name or password. */
  href: string;
  /** `href` without its fragment: all that a server is told. */
  requestUrl: string;
  /** Lower case, Punycode, no trailing dot and no port. IPv6 keeps its brackets. */
  host: string;
  path: string;
  /** With its "?", or empty. */
  query: string;
  /** Whether a user name or password stood before the host. */
  hadCredentials: boolean;
}

// What a browser drops before it parses an address.
const IGNORED = /^[\0- ]+|[\t\n\r]/g;
const UP_TO_HOST = /^(https?:[/\\]*(?:[^/\\?#]*@)?)(\[[^/\\?#]*\]|[^/\\?#:]*)/i;
const NEEDS_IDNA = /[^\0-\x7f]|%|xn--/i;
const FORBIDDEN_IN_DOMAIN = /[\0- #%/:<>?@[\\\]^|\x7f]/;
const ENDS_IN_NUMBER = /(?:^|\.)\d+$/;
const IPV4 = /^\d+\.\d+\.\d+\.(?:0|[1-9]\d*)$/;

/** Null for anything but an http or https address that a browser would accept. Never throws. */
export function canonicalUrl(text: string): CanonicalUrl | null {
  if (text.length > MAX_URL_LENGTH) return null;
  const url = parse(withoutTrailing(text.replace(IGNORED, ''), (last) => last <= ' '));
  if (!url) return null;

  const { hostname: host, search: query } = url;
  if (host.length > MAX_HOST_LENGTH || (ENDS_IN_NUMBER.test(host) && !IPV4.test(host))) return null;
  // Parsers of different ages disagree on whether a caret is escaped.
  const path = url.pathname.replace(/\^/g, '%5E');
  const requestUrl = url.origin + path + query;
  const href = requestUrl + url.hash;
  if (href.length > MAX_URL_LENGTH) return null;
  return { href, requestUrl, host, path, query, hadCredentials: !!(url.username || url.password) };
}

/** A canonical host in the letters that its Punycode stands for. */
export function unicodeHost(host: string): string {
  return host.includes('xn--') ? toUnicode(host).domain : host;
}

/** Expo's `URL` has no IDNA, so the host is made ASCII before any parser sees it. */
function parse(text: string): URL | null {
  const [matched, beforeHost, writtenHost] = UP_TO_HOST.exec(text) ?? [];
  if (!matched || !writtenHost) return null;
  try {
    const host = writtenHost.startsWith('[') ? writtenHost : asciiDomain(writtenHost);
    return host ? new URL(beforeHost + host + text.slice(matched.length)) : null;
  } catch {
    return null;
  }
}

function asciiDomain(written: string): string | null {
  const domain = NEEDS_IDNA.test(written)
    ? toASCII(decodeURIComponent(written), { checkBidi: true, checkJoiners: true })
    : written;
  // IDNA turns a full-width slash or at sign into a real one, which would move the host.
  if (domain === null || FORBIDDEN_IN_DOMAIN.test(domain)) return null;
  return withoutTrailing(domain, (last) => last === '.');
}

/** A regular expression anchored only at the end would take quadratic time. */
function withoutTrailing(text: string, unwanted: (character: string) => boolean): string {
  let end = text.length;
  while (end > 0 && unwanted(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}
