import { canonicalUrl } from '@merlon/protocol/canonical-url';
import { isIP, isIPv6 } from 'node:net';

import { MAX_PATH_AND_QUERY_LENGTH, MAX_SEGMENTS, type Target, targetOf } from './target';

export interface Rejection {
  reason: string;
}

const COMMENT = /^(?:!|\[adblock).*|(?:^|\s)(?:#|;|\/\/).*/is;
/** The machine's own names, with which every hosts file starts. */
const LOCAL_NAME = /^(?:localhost(?:\.localdomain)?|local|broadcasthost|ip6-\w+|0\.0\.0\.0)$/i;
/** What a spreadsheet puts around a single column. */
const CELL_PADDING = /^[\s,;"]+|(?<![\s,;"])[\s,;"]+$/g;
const AD_BLOCK_RULE = /^\|\|([^/^*]+)\^$/;
const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const IP_RANGE = /^(?:[\d.]+|[\da-f]*:[\da-f:]*)\/\d{1,3}$/i;
const HOST = /^(?:[\w-]+(?:\.[\w-]+)*|\[.+\])$/;
const NOT_AN_ADDRESS = { reason: 'not a host or an http(s) URL' };

/** What one line of a list names: nothing for a comment, several hosts for a hosts-file line. */
export function readListLine(line: string): (Target | Rejection)[] {
  const content = line.replace(CELL_PADDING, '').replace(COMMENT, '').trimEnd();
  if (!content) return [];

  const [first = '', ...names] = content.split(/\s+/);
  if (names.length === 0) return [readTarget(first)];
  if (!isIP(first)) return [{ reason: 'more than one value on the line' }];
  return names.filter((name) => !LOCAL_NAME.test(name)).map(readTarget);
}

/** A host or URL, also written as "*.bad.test", "||bad.test^" or "hxxp://bad[.]test". */
export function readTarget(written: string): Target | Rejection {
  const text = written
    .replace(AD_BLOCK_RULE, '$1')
    .replace(/^\*?\./, '')
    .replace(/^hxxp(?=s?\[?:)/i, 'http')
    .replace(/\[([.:])\]/g, '$1');
  if (IP_RANGE.test(text)) return { reason: 'IP ranges are not supported' };

  const hasScheme = SCHEME.test(text);
  // A URL parser would read a row number as an IP address, and an e-mail address as its domain.
  if (!hasScheme && /^[\d.]+$|^[^/]*@/.test(text) && !isIP(text)) return NOT_AN_ADDRESS;
  const url = canonicalUrl(hasScheme ? text : `http://${isIPv6(text) ? `[${text}]` : text}`);
  if (!url || !HOST.test(url.host)) return NOT_AN_ADDRESS;

  const target = targetOf(url);
  return isTooLong(target) ? { reason: 'the path and query are too long' } : target;
}

function isTooLong({ path, query }: Target): boolean {
  return (
    path.length + query.length > MAX_PATH_AND_QUERY_LENGTH ||
    path.split('/').length > MAX_SEGMENTS + 1
  );
}
