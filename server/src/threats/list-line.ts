import { canonicalUrl } from '@merlon/protocol/canonical-url';
import { isIP, isIPv6 } from 'node:net';

import { MAX_PATH_AND_QUERY_LENGTH, MAX_SEGMENTS, type Target, targetOf } from './target';

export interface Rejection {
  reason: string;
}

const COMMENT_LINE = /^[\s"]*(?:[#;!]|\/\/|\[adblock)/i;
const TRAILING_COMMENT = /\s(?:[#;]|\/\/).*/s;
/** What a spreadsheet puts around a single column. */
const CELL_PADDING = /^[\s,"]+|(?<![\s,;"])[\s,;"]+$/g;
/** The machine's own names, with which every hosts file starts. */
const LOCAL_NAME = /^(?:localhost(?:\.localdomain)?|local|broadcasthost|ip6-\w+|0\.0\.0\.0)$/i;
const AD_BLOCK_RULE = /^\|\|([^/^*]+)\^$/;
const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const IP_RANGE = /^(?:[\d.]+|[\da-f]*:[\da-f:]*)\/\d{1,3}$/i;
/** A URL parser would find a host in a row number, an email address or "site.test##.advert". */
const NOT_MEANT_AS_HOST = /^[\d.]+$|^[^/]*[@#]/;
const HOST = /^(?:[\w-]+(?:\.[\w-]+)*|\[.+\])$/;
const NOT_AN_ADDRESS = { reason: 'not a host or an http(s) URL' };

/** What one line of a list names: nothing for a comment, several hosts for a hosts-file line. */
export function readListLine(line: string): (Target | Rejection)[] {
  if (COMMENT_LINE.test(line)) return [];
  const content = line.replace(TRAILING_COMMENT, '').replace(CELL_PADDING, '');
  if (!content) return [];

  const gap = content.search(/\s|"[,;]|[,;]"/);
  if (gap < 0) return [readTarget(content)];
  if (!isIP(content.slice(0, gap))) return [{ reason: 'more than one value on the line' }];
  const names = content.slice(gap).replace(/#.*/s, '').trim().split(/\s+/);
  return names.filter((name) => !LOCAL_NAME.test(name)).map(readTarget);
}

/** A host or URL, also written as "*.bad.test", "||bad.test^" or "hxxp://bad[.]test". */
export function readTarget(written: string): Target | Rejection {
  const text = written
    .replace(AD_BLOCK_RULE, '$1')
    .replace(/^\*?\./, '')
    .replace(/\/\*$/, '/')
    .replace(/^hxxp(?=s?\[?:)/i, 'http')
    .replace(/\[([.:])\]/g, '$1');
  if (IP_RANGE.test(text)) return { reason: 'IP ranges are not supported' };

  const hasScheme = SCHEME.test(text);
  if (!hasScheme && NOT_MEANT_AS_HOST.test(text) && !isIP(text)) return NOT_AN_ADDRESS;
  const url = canonicalUrl(hasScheme ? text : `http://${isIPv6(text) ? `[${text}]` : text}`);
  if (!url || !HOST.test(url.host)) return NOT_AN_ADDRESS;

  const target = targetOf(url);
  if (url.href !== url.requestUrl) target.hadFragment = true;
  return isTooLong(target) ? { reason: 'the path and query are too long' } : target;
}

function isTooLong({ path, query }: Target): boolean {
  return (
    path.length + query.length > MAX_PATH_AND_QUERY_LENGTH ||
    path.split('/').length > MAX_SEGMENTS + 1
  );
}
