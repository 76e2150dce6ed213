import {
  child,
  childrenNamed,
  childText,
  element,
  withChild,
  withChildren,
  withoutChildren,
  type XmlElement,
} from '../xml/element';
import { property } from './properties';
import { attachmentsOf, storedFields } from './read-entry';

export const DEFAULT_HISTORY_LIMITS = { HistoryMaxItems: 10, HistoryMaxSize: 6 * 1024 * 1024 };

/** Oldest first, as stored. */
export function historyOf(entry: XmlElement): XmlElement[] {
  return childrenNamed(child(entry, 'History'), 'Entry');
}

export function withHistory(entry: XmlElement, versions: XmlElement[]): XmlElement {
  const history = withoutChildren(child(entry, 'History') ?? element('History'), 'Entry');
  return withChild(entry, withChildren(history, [...history.children, ...versions]));
}

export function asVersion(entry: XmlElement): XmlElement {
  return withoutChildren(entry, 'History');
}

/**
 * The newest versions that the safe's settings allow. An attachment that versions share is stored
 * once, and so counts once: otherwise one large file would cost an entry all its old passwords.
 */
export function withinLimits(
  versions: XmlElement[],
  current: XmlElement,
  meta: XmlElement,
): XmlElement[] {
  const counted = new Set<string>();
  function newAttachmentBytes(version: XmlElement): number {
    let bytes = 0;
    for (const { identity, size } of attachmentsOf(version)) {
      if (!counted.has(identity)) bytes += size;
      counted.add(identity);
    }
    return bytes;
  }
  newAttachmentBytes(current);

  const maxItems = limit(meta, 'HistoryMaxItems');
  let room = limit(meta, 'HistoryMaxSize');
  const kept: XmlElement[] = [];
  for (const version of [...versions].reverse()) {
    room -= textSize(version) + newAttachmentBytes(version);
    if (room < 0 || kept.length >= maxItems) break;
    kept.push(version);
  }
  return kept.reverse();
}

function textSize(version: XmlElement): number {
  return storedFields(version).reduce(
    (sum, { name, value }) =>
      sum + name.length + (typeof value === 'string' ? value.length : value.size),
    property(version, 'Tags').length,
  );
}

function limit(meta: XmlElement, name: keyof typeof DEFAULT_HISTORY_LIMITS): number {
  const stored = Number.parseInt(childText(meta, name), 10);
  if (Number.isNaN(stored)) return DEFAULT_HISTORY_LIMITS[name];
  return stored < 0 ? Infinity : stored;
}
