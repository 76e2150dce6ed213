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
 * The newest versions that the safe's settings allow, and `spared` whatever they say. One large file
 * must not cost an entry all its old passwords: a shared attachment counts once, as it is stored
 * once, and a version that is too large by itself goes alone.
 */
export function withinLimits(
  versions: XmlElement[],
  current: XmlElement,
  meta: XmlElement,
  spared?: XmlElement,
): XmlElement[] {
  const counted = new Set(attachmentsOf(current).map(({ identity }) => identity));
  const maxItems = limit(meta, 'HistoryMaxItems');
  const maxSize = limit(meta, 'HistoryMaxSize');
  let room = maxSize;

  function takeRoomFor(version: XmlElement): boolean {
    const files = attachmentsOf(version).filter(({ identity }) => !counted.has(identity));
    const size = files.reduce((sum, file) => sum + file.size, textSize(version));
    if (size > maxSize) return false;
    files.forEach(({ identity }) => counted.add(identity));
    room -= size;
    return room >= 0;
  }

  const kept: XmlElement[] = [];
  for (const version of [...versions].reverse()) {
    if ((kept.length < maxItems && takeRoomFor(version)) || version === spared) kept.push(version);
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
