import { required, SafeError } from '../errors';
import {
  child,
  childrenNamed,
  element,
  isNamed,
  withChild,
  withChildren,
  withChildText,
  type XmlElement,
  type XmlNode,
} from '../xml/element';
import type { Keystream } from '../xml/keystream';
import type { ParsedXml } from '../xml/parse';
import { historyOf, withHistory } from './history';
import { storedUuid, uuidOf } from './properties';

/** An entry or a group. A group's element keeps the members it was read with, for their order. */
export interface Item {
  readonly uuid: string;
  readonly parentUuid: string | null;
  readonly element: XmlElement;
}

/** A document taken apart into what can change. `assemble` splices the parts back in. */
export interface Contents extends Readonly<ParsedXml> {
  readonly keystream: Keystream | null;
  readonly rootUuid: string;
  readonly meta: XmlElement;
  readonly deletedObjects: XmlElement;
  readonly items: ReadonlyMap<string, Item>;
}

/** A private copy that one edit works on. */
export interface Draft extends Contents {
  meta: XmlElement;
  deletedObjects: XmlElement;
  readonly items: Map<string, Item>;
}

export function draftOf(contents: Contents): Draft {
  return { ...contents, items: new Map(contents.items) };
}

export const isGroup = (item: Item): boolean => item.element.name === 'Group';
export const isEntry = (item: Item): boolean => item.element.name === 'Entry';

function isMember(node: XmlNode): node is XmlElement & { name: 'Entry' | 'Group' } {
  return isNamed(node, 'Entry') || isNamed(node, 'Group');
}

export function indexDocument(parsed: ParsedXml, keystream: Keystream | null): Contents {
  const file = child(parsed.document, 'KeePassFile');
  const root = child(file, 'Root');
  const [rootGroup, ...otherRoots] = childrenNamed(root, 'Group');
  if (!rootGroup || otherRoots.length > 0) throw new SafeError('damaged');
  const items = new Map<string, Item>();
  let repairs = 0;

  function add(member: XmlElement, parentUuid: string | null): string {
    const stored = uuidOf(member);
    let uuid = stored;
    // As KeePass does, but not at random: merging such a file twice must not add anything twice.
    while (uuid === null || items.has(uuid)) {
      const stem = (stored ?? parentUuid ?? '').slice(0, 14);
      uuid = `${stem}${String(++repairs).padStart(21 - stem.length, '0')}A`;
    }
    items.set(uuid, {
      uuid,
      parentUuid,
      element: uuid === stored ? member : withUuid(member, uuid),
    });
    if (member.name === 'Group')
      member.children.filter(isMember).forEach((node) => add(node, uuid));
    return uuid;
  }

  return {
    ...parsed,
    keystream,
    rootUuid: add(rootGroup, null),
    meta: child(file, 'Meta') ?? element('Meta'),
    deletedObjects: child(root, 'DeletedObjects') ?? element('DeletedObjects'),
    items,
  };
}

function withUuid(member: XmlElement, uuid: string): XmlElement {
  const renamed = withChildText(member, 'UUID', storedUuid(uuid));
  const versions = historyOf(member).map((version) => withUuid(version, uuid));
  return versions.length > 0 ? withHistory(renamed, versions) : renamed;
}

export function assemble(contents: Contents): XmlElement {
  const membersByGroup = groupByParent(contents.items.values());

  function build(item: Item): XmlElement {
    if (isEntry(item)) return item.element;
    const waiting = new Map<string | null, Item>();
    membersByGroup.get(item.uuid)?.forEach((member) => waiting.set(member.uuid, member));
    const kept = item.element.children.map((node) => {
      if (!isMember(node)) return node;
      const member = waiting.get(uuidOf(node));
      return member && waiting.delete(member.uuid) ? build(member) : '';
    });
    const newcomers = [...waiting.values()];
    const firstGroup = kept.findIndex((node) => isNamed(node, 'Group'));
    const entriesEnd = firstGroup === -1 ? kept.length : firstGroup;
    return withChildren(item.element, [
      ...kept.slice(0, entriesEnd),
      ...newcomers.filter(isEntry).map(build),
      ...kept.slice(entriesEnd),
      ...newcomers.filter(isGroup).map(build),
    ]);
  }

  const withUsed = (parent: XmlElement, part: XmlElement): XmlElement =>
    part.children.length > 0 || child(parent, part.name) ? withChild(parent, part) : parent;
  const file = required(child(contents.document, 'KeePassFile'));
  const root = withChild(required(child(file, 'Root')), build(itemOf(contents, contents.rootUuid)));
  return withChild(
    contents.document,
    withChild(withUsed(file, contents.meta), withUsed(root, contents.deletedObjects)),
  );
}

export function itemOf(contents: Contents, uuid: string, isKind?: (item: Item) => boolean): Item {
  const item = contents.items.get(uuid);
  if (!item || (isKind && !isKind(item))) throw new SafeError('notFound');
  return item;
}

export function groupByParent(items: Iterable<Item>): Map<string | null, Item[]> {
  const members = new Map<string | null, Item[]>();
  for (const item of items) {
    const siblings = members.get(item.parentUuid);
    if (siblings) siblings.push(item);
    else members.set(item.parentUuid, [item]);
  }
  return members;
}

/** A group counts as being within itself. */
export function isWithin(contents: Contents, uuid: string, groupUuid: string | null): boolean {
  let current: string | null | undefined = uuid;
  while (current && current !== groupUuid) current = contents.items.get(current)?.parentUuid;
  return Boolean(current);
}

/** The group that `holder` names in one of its elements, if it still exists. */
export function namedGroup(contents: Contents, holder: XmlElement, name: string): string | null {
  const group = contents.items.get(uuidOf(holder, name) ?? '');
  return group && isGroup(group) ? group.uuid : null;
}

export function recycleBinOf(contents: Contents): string | null {
  const uuid = namedGroup(contents, contents.meta, 'RecycleBinUUID');
  return uuid === contents.rootUuid ? null : uuid;
}
