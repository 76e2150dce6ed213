import { foldText, searchTerms } from '@/core/search';

import type { EntrySummary, SafeGroup } from '../types';
import { childText } from '../xml/element';
import type { StoredField } from '../xml/entry-bytes';
import { type Contents, groupByParent, isGroup, type Item, itemOf, recycleBinOf } from './contents';
import { isProtected, readContent } from './read-entry';
import { hasReference, type References } from './references';

const SHOWN_IN_LISTS = ['Title', 'UserName', 'URL'];

interface Row {
  summary: EntrySummary;
  /** This and `words` are folded for searching. */
  title: string;
  words: string;
  hasReference: boolean;
}

/** What lists and searches need, worked out once for each state of a safe. */
export interface Catalogue {
  groups: Map<string, SafeGroup>;
  /** Sorted by title. */
  rows: Row[];
}

/** An edit leaves most items as they were, and so does not read them again. */
const knownRows = new WeakMap<Item, Row>();

export function buildCatalogue(contents: Contents, references: References): Catalogue {
  const membersByGroup = groupByParent(contents.items.values());
  const bin = recycleBinOf(contents);
  const groups = new Map<string, SafeGroup>();
  const rows: Row[] = [];

  /** Returns what the group adds to its parent's count. */
  function visit({ uuid, parentUuid, element }: Item, isUnderBin: boolean): number {
    const inRecycleBin = isUnderBin || uuid === bin;
    const name = childText(element, 'Name');
    const group = { uuid, name, parentUuid, inRecycleBin, entryCount: 0 };
    groups.set(uuid, group);
    membersByGroup.get(uuid)?.forEach((member) => {
      if (!isGroup(member)) rows.push(inContext(rowOf(member), inRecycleBin, references));
      group.entryCount += isGroup(member) ? visit(member, inRecycleBin) : 1;
    });
    return uuid === bin ? 0 : group.entryCount;
  }

  visit(itemOf(contents, contents.rootUuid), false);
  rows.sort((a, b) => (a.title < b.title ? -1 : a.title === b.title ? 0 : 1));
  return { groups, rows };
}

export function search({ rows }: Catalogue, query: string): EntrySummary[] {
  const terms = searchTerms(query);
  function hasEveryTerm(text: string): boolean {
    let found = 0;
    while (found < terms.length && text.includes(terms[found] ?? '')) found++;
    return found === terms.length;
  }

  const inTitle: EntrySummary[] = [];
  const elsewhere: EntrySummary[] = [];
  rows.forEach(({ summary, title, words }) => {
    if (summary.inRecycleBin || !hasEveryTerm(words)) return;
    (hasEveryTerm(title) ? inTitle : elsewhere).push(summary);
  });
  return inTitle.concat(elsewhere);
}

export function rowOf(item: Item): Row {
  const known = knownRows.get(item);
  if (known) return known;
  const content = readContent(item.element, isListed);
  const { title, username, url, notes, fields, tags, expiresAt } = content;
  const shown = [title, username, url].join('\n');
  const row = {
    summary: {
      uuid: item.uuid,
      groupUuid: item.parentUuid ?? '',
      inRecycleBin: false,
      title,
      username,
      url,
      tags,
      expiresAt,
    },
    title: foldText(title),
    words: foldText(
      [shown, notes]
        .concat(
          tags,
          fields.map(({ value }) => value),
        )
        .join('\n'),
    ),
    hasReference: hasReference(shown),
  };
  knownRows.set(item, row);
  return row;
}

function isListed(field: StoredField): boolean {
  return field.name !== 'Password' && (!isProtected(field) || SHOWN_IN_LISTS.includes(field.name));
}

/** Adds what depends on other items, and so cannot be remembered with this one. */
function inContext(row: Row, inRecycleBin: boolean, references: References): Row {
  if (!row.hasReference && !inRecycleBin) return row;
  const summary = { ...row.summary, inRecycleBin };
  if (!row.hasReference) return { ...row, summary };
  const shown = (['title', 'username', 'url'] as const).map(
    (key) => (summary[key] = references.resolve(summary[key], { passwords: false })),
  );
  const words = `${foldText(shown.join('\n'))}\n${row.words}`;
  return { ...row, summary, title: foldText(summary.title), words };
}
