import { SafeError } from '../errors';
import type { EntryContent, KdbxDevice } from '../types';
import { childText, withChildText, withoutChildren, type XmlElement } from '../xml/element';
import { type Draft, isEntry, isGroup, isWithin, type Item, itemOf } from './contents';
import { asVersion, historyOf, withHistory, withinLimits } from './history';
import {
  markModified,
  modifiedAt,
  movedAt,
  property,
  randomUuid,
  storedUuid,
  timeAfter,
  withTime,
} from './properties';
import { blankEntry, newGroup } from './templates';
import { withContent } from './write-entry';

/** One change to a safe: the copy that it is made in, and when. */
export interface Edit extends Pick<KdbxDevice, 'cryptography'> {
  draft: Draft;
  now: number;
}

export function addEntries(
  { draft, now, cryptography }: Edit,
  groupUuid: string,
  contents: Partial<EntryContent>[],
): string[] {
  const parentUuid = itemOf(draft, groupUuid, isGroup).uuid;
  const blank = blankEntry(draft.meta, now);
  return contents.map((content) => {
    const uuid = randomUuid(cryptography);
    const entry = withChildText(blank, 'UUID', storedUuid(uuid));
    draft.items.set(uuid, { uuid, parentUuid, element: withContent(entry, content, draft.meta) });
    return uuid;
  });
}

export function updateEntry(edit: Edit, uuid: string, changes: Partial<EntryContent>): void {
  const item = itemOf(edit.draft, uuid, isEntry);
  const edited = withContent(item.element, changes, edit.draft.meta);
  if (edited !== item.element) supersede(edit, item, edited);
}

export function restoreVersion(edit: Edit, uuid: string, index: number): void {
  const item = itemOf(edit.draft, uuid, isEntry);
  const version = historyOf(item.element).reverse()[index];
  if (!version) throw new SafeError('notFound');
  const restored = withChildText(version, 'UUID', storedUuid(uuid));
  supersede(edit, item, withPlaceOf(restored, item.element), { sparesOld: true });
}

function supersede(
  { draft, now }: Edit,
  item: Item,
  successor: XmlElement,
  { sparesOld = false } = {},
): void {
  const old = item.element;
  const replaced = asVersion(old);
  const spared = sparesOld ? replaced : undefined;
  const versions = withinLimits([...historyOf(old), replaced], successor, draft.meta, spared);
  const element = markModified(withHistory(successor, versions), timeAfter(modifiedAt(old), now));
  draft.items.set(item.uuid, { ...item, element });
}

export function addGroup(edit: Edit, groupUuid: string, name: string): string {
  const parentUuid = itemOf(edit.draft, groupUuid, isGroup).uuid;
  const uuid = randomUuid(edit.cryptography);
  edit.draft.items.set(uuid, { uuid, parentUuid, element: newGroup(uuid, name, edit.now) });
  return uuid;
}

export function renameGroup({ draft, now }: Edit, uuid: string, name: string): void {
  const item = itemOf(draft, uuid, isGroup);
  if (childText(item.element, 'Name') === name) return;
  const renamed = withChildText(item.element, 'Name', name);
  const element = markModified(renamed, timeAfter(modifiedAt(renamed), now));
  draft.items.set(uuid, { ...item, element });
}

export function move({ draft, now }: Edit, uuid: string, groupUuid: string): void {
  const { parentUuid, element } = itemOf(draft, uuid);
  if (parentUuid === itemOf(draft, groupUuid, isGroup).uuid) return;
  if (parentUuid === null || isWithin(draft, groupUuid, uuid)) throw new SafeError('invalidMove');
  const moved = withTime(element, 'LocationChanged', timeAfter(movedAt(element), now));
  draft.items.set(uuid, {
    uuid,
    parentUuid: groupUuid,
    element: withChildText(moved, 'PreviousParentGroup', storedUuid(parentUuid)),
  });
}

/** Gives one version of an item another's record of when, and from where, it was last moved. */
export function withPlaceOf(version: XmlElement, placed: XmlElement): XmlElement {
  if (version === placed || movedAt(version) === movedAt(placed)) return version;
  const moved = withTime(version, 'LocationChanged', movedAt(placed));
  const previous = property(placed, 'PreviousParentGroup');
  if (previous === '') return withoutChildren(moved, 'PreviousParentGroup');
  return withChildText(moved, 'PreviousParentGroup', previous);
}
