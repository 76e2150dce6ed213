import type { CanonicalUrl } from '@merlon/protocol/canonical-url';

/** An address as the list stores and compares it. Scheme and port play no part. */
export interface Target {
  host: string;
  /** Empty for the whole host. Otherwise starts with "/" and has no empty segments. */
  path: string;
  /** Sorted `name=value` pairs joined by "&". */
  query: string;
  /** It was written with a fragment, which no check carries. */
  hadFragment?: true;
}

/** These keep an entry within what PostgreSQL can index, and a look-up small. */
export const MAX_PATH_AND_QUERY_LENGTH = 2000;
export const MAX_SEGMENTS = 64;

export function targetOf(url: CanonicalUrl): Target {
  const query = url.query && normalQuery(url.query);
  const path = `/${url.path.split('/').filter(Boolean).map(normalSegment).join('/')}`;
  return { host: listedHost(url.host), path: path === '/' && !query ? '' : path, query };
}

/** An IPv4 address written as IPv6, such as "[::ffff:c000:201]", reaches the same machine. */
export function listedHost(host: string): string {
  const halves = /^\[::ffff:(\w+):(\w+)\]$/.exec(host)?.slice(1);
  if (!halves) return host;
  return halves
    .map((half) => parseInt(half, 16))
    .flatMap((half) => [half >> 8, half & 0xff])
    .join('.');
}

function normalQuery(query: string): string {
  return [...new Set(pairsOf(new URLSearchParams(query).toString()))].sort().join('&');
}

/** One spelling for each byte, so that "/%6Cogin" cannot slip past an entry for "/login". */
function normalSegment(segment: string): string {
  return segment
    .replace(/%([\da-f]{2})/gi, (_escape, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/[^!-~]|[%/?#\\]/g, (byte) => {
      return `%${byte.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0')}`;
    });
}

export function pairsOf(query: string): string[] {
  return query ? query.split('&') : [];
}

export function targetText({ host, path, query }: Target): string {
  return host + path + (query && `?${query}`);
}

/** "a.b.test" gives itself, "b.test" and "test". */
export function hostAndParents(host: string): string[] {
  const hosts = [host];
  for (let dot = host.indexOf('.'); dot >= 0; dot = host.indexOf('.', dot + 1)) {
    hosts.push(host.slice(dot + 1));
  }
  return hosts;
}

/** Every path that an entry covering `path` can have. */
export function pathAndParents(path: string): string[] {
  const segments = path.split('/', MAX_SEGMENTS + 1);
  return ['/', ...segments.map((_segment, last) => segments.slice(0, last + 1).join('/'))];
}
