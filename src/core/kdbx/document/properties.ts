import { toBase64url } from '@exodus/bytes/base64.js';

import type { Cryptography } from '@/device/cryptography';

import {
  child,
  childText,
  element,
  textElements,
  withChild,
  withChildText,
  type XmlElement,
} from '../xml/element';
import { PackedEntry } from '../xml/parse';
import { formatTime, parseTime } from '../xml/time';

type TimeName =
  'CreationTime' | 'LastModificationTime' | 'LastAccessTime' | 'ExpiryTime' | 'LocationChanged';

export const NO_UUID = 'AAAAAAAAAAAAAAAAAAAAAA==';

/** One of an entry's or a group's own elements. */
export function property(item: XmlElement, name: string): string {
  return item instanceof PackedEntry ? item.source.property(name) : childText(item, name);
}

export function timesProperty(item: XmlElement, name: string): string {
  if (item instanceof PackedEntry) return item.source.property(name);
  return childText(child(item, 'Times'), name);
}

export function withTimesProperty(item: XmlElement, name: string, text: string): XmlElement {
  return withChild(item, withChildText(child(item, 'Times') ?? element('Times'), name, text));
}

export function timeOf(item: XmlElement, name: TimeName): number {
  return parseTime(timesProperty(item, name));
}

export function withTime(item: XmlElement, name: TimeName, time: number): XmlElement {
  return withTimesProperty(item, name, formatTime(time));
}

export const modifiedAt = (item: XmlElement): number => timeOf(item, 'LastModificationTime');
export const movedAt = (item: XmlElement): number => timeOf(item, 'LocationChanged');

export function movedLater(item: XmlElement, other: XmlElement): boolean {
  // Comparing the texts spares nearly every item of a merge the decoding.
  const isSame = timesProperty(item, 'LocationChanged') === timesProperty(other, 'LocationChanged');
  return !isSame && movedAt(item) > movedAt(other);
}

/**
 * Merges go by whole seconds. A change has to count as newer than what it replaced, also within
 * the same second, or on a phone whose clock is behind the desktop's.
 */
export function timeAfter(previous: number, now: number): number {
  return Math.max(now, previous + 1000);
}

export function markModified(item: XmlElement, time: number): XmlElement {
  return withTime(withTime(item, 'LastModificationTime', time), 'LastAccessTime', time);
}

export function newTimes(now: number): XmlElement {
  const time = formatTime(now);
  return element(
    'Times',
    textElements({
      CreationTime: time,
      LastModificationTime: time,
      LastAccessTime: time,
      ExpiryTime: time,
      Expires: 'False',
      UsageCount: '0',
      LocationChanged: time,
    }),
  );
}

/** Null when it is missing, malformed or all zeros. */
export function uuidOf(item: XmlElement, name = 'UUID'): string | null {
  const stored = property(item, name).trim();
  if (stored === NO_UUID || !/^[A-Za-z\d+/]{22}==$/.test(stored)) return null;
  return stored.slice(0, -2).replaceAll('+', '-').replaceAll('/', '_');
}

export function storedUuid(uuid: string): string {
  return `${uuid.replaceAll('-', '+').replaceAll('_', '/')}==`;
}

export function randomUuid(cryptography: Cryptography): string {
  return toBase64url(cryptography.randomBytes(16));
}
