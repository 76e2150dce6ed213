import type { CanonicalUrl } from '@merlon/protocol/canonical-url';

import { readAddress } from '../links/address';
import { fieldsOf, unescaped } from './escaped-text';

const LABEL = /^(?:URL|URI|URLTO:[^:]*):\s*/i;
// A URL parser drops line breaks, and would join the next line's words to the address.
const MORE_LINES = /\..*[\r\n]\s*[^\s@./\\?#&:]/;

/** The link that a whole code stands for: an address, a labelled one or a bookmark. */
export function readLinkCode(code: string): CanonicalUrl | null {
  const address = /^MEBKM:/i.test(code)
    ? unescaped(fieldsOf(code)('URL')[0] ?? '').trim()
    : code.replace(LABEL, '').trim();
  return MORE_LINES.test(address) ? null : readAddress(address);
}
