import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { fromHex, toHex } from '@exodus/bytes/hex.js';

import { MAX_REFERENCE_DEPTH, MAX_REFERENCES_PER_VALUE } from '../limits';
import { STANDARD_FIELDS } from '../standard-fields';
import { type Contents, isEntry, isWithin, type Item, recycleBinOf } from './contents';
import { fieldText, storedFields } from './read-entry';

const REFERENCE = /\{REF:([TUPANI])@([TUPANIO]):([^{}]+)\}/gi;
const FIELD_CODES: Record<string, string> = {
  T: 'Title',
  U: 'UserName',
  P: 'Password',
  A: 'URL',
  N: 'Notes',
};

export function hasReference(text: string): boolean {
  return text.includes('{') && text.search(REFERENCE) !== -1;
}

/** Resolves KeePass's `{REF:wanted@searchIn:text}`. One that leads nowhere stays as written. */
export class References {
  /** For each field that was searched: every entry's value, in lower case. */
  private readonly columns = new Map<string, Map<string, Item>>();

  constructor(private readonly contents: Contents) {}

  resolve(text: string, { passwords }: { passwords: boolean }): string {
    let budget = MAX_REFERENCES_PER_VALUE;
    const expand = (value: string, depth: number): string =>
      value.replace(REFERENCE, (reference, wanted: string, searchIn: string, sought: string) => {
        const code = wanted.toUpperCase();
        if (depth === 0 || budget-- <= 0 || (code === 'P' && !passwords)) return reference;
        const target = this.find(searchIn.toUpperCase(), sought.toLowerCase());
        return target ? expand(valuesOf(target, code)[0] ?? '', depth - 1) : reference;
      });
    return expand(text, MAX_REFERENCE_DEPTH);
  }

  /** KeePassXC wants the whole value and KeePass any part of it, so a whole one goes first. */
  private find(code: string, sought: string): Item | undefined {
    if (code === 'I') {
      if (!/^[\da-f]{32}$/.test(sought)) return undefined;
      const item = this.contents.items.get(toBase64url(fromHex(sought)));
      return item && isEntry(item) ? item : undefined;
    }
    const column = this.column(code);
    if (column.has(sought)) return column.get(sought);
    for (const [value, item] of column) {
      if (value.includes(sought) && !hasReference(value)) return item;
    }
    return undefined;
  }

  private column(code: string): Map<string, Item> {
    const known = this.columns.get(code);
    if (known) return known;
    const column = new Map<string, Item>();
    const bin = recycleBinOf(this.contents);
    const isDeleted = ({ uuid }: Item): boolean => isWithin(this.contents, uuid, bin);
    const entries = [...this.contents.items.values()].filter(isEntry);
    for (const item of [
      ...entries.filter((each) => !isDeleted(each)),
      ...entries.filter(isDeleted),
    ]) {
      for (const value of valuesOf(item, code).map((text) => text.toLowerCase())) {
        if (!column.has(value)) column.set(value, item);
      }
    }
    this.columns.set(code, column);
    return column;
  }
}

function valuesOf({ uuid, element }: Item, code: string): string[] {
  if (code === 'I') return [toHex(fromBase64url(uuid)).toUpperCase()];
  return storedFields(element)
    .filter(({ name }) => (code === 'O' ? !STANDARD_FIELDS.has(name) : name === FIELD_CODES[code]))
    .map(fieldText);
}
