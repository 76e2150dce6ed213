import { utf8fromString, utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { SafeError } from '../errors';
import { STANDARD_FIELDS } from '../standard-fields';
import type { CustomField, EntryContent } from '../types';
import {
  child,
  childText,
  element,
  isNamed,
  isTrue,
  textElement,
  withChild,
  withChildren,
  withChildText,
  type XmlElement,
  type XmlNode,
} from '../xml/element';
import { newSecret } from '../xml/secret';
import { fitsXml } from '../xml/text';
import { formatTime } from '../xml/time';
import { withTime, withTimesProperty } from './properties';
import {
  fieldText,
  isProtected,
  readContent,
  readField,
  splitTags,
  storedFields,
} from './read-entry';

/** Touches only the elements whose values differ, and returns the same entry when none does. */
export function withContent(
  entry: XmlElement,
  changes: Partial<EntryContent>,
  meta: XmlElement,
): XmlElement {
  const old = readContent(entry);
  const { fields = old.fields, tags = old.tags, expiresAt = old.expiresAt } = changes;
  if (changes.fields) checkNames(fields, old.fields);

  const wanted = new Map(changes.fields?.map((field) => [field.name, field]));
  const protectedNames = storedFields(entry)
    .filter(isProtected)
    .map(({ name }) => name);
  STANDARD_FIELDS.forEach((key, name) => {
    const value = changes[key];
    if (value === undefined || value === old[key]) return;
    const protect = protectedNames.includes(name) || protectsByDefault(meta, name);
    wanted.set(name, { name, value, isProtected: protect });
  });

  let edited = withFields(entry, wanted, (name) => !changes.fields || STANDARD_FIELDS.has(name));
  const storedTags = splitTags(tags.join(';')).join(';');
  if (storedTags !== old.tags.join(';')) edited = withChildText(edited, 'Tags', storedTags);
  return sameExpiry(expiresAt, old.expiresAt) ? edited : withExpiry(edited, expiresAt);
}

/** Other clients expect all five, even when they are empty. */
export function emptyStandardFields(meta: XmlElement): XmlElement[] {
  return [...STANDARD_FIELDS.keys()].map((name) =>
    fieldElement({ name, value: '', isProtected: protectsByDefault(meta, name) }),
  );
}

function protectsByDefault(meta: XmlElement, name: string): boolean {
  return (
    name === 'Password' || isTrue(childText(child(meta, 'MemoryProtection'), `Protect${name}`))
  );
}

/** A name that another client stored is accepted as it is. */
function checkNames(fields: CustomField[], oldFields: CustomField[]): void {
  const taken = new Set(STANDARD_FIELDS.keys());
  for (const { name } of fields) {
    const isUsable = name.trim() !== '' && fitsXml(name);
    if (taken.has(name) || !(isUsable || oldFields.some((old) => old.name === name))) {
      throw new SafeError('invalidFieldName');
    }
    taken.add(name);
  }
}

function withFields(
  entry: XmlElement,
  wanted: ReadonlyMap<string, CustomField>,
  staysUnasked: (name: string) => boolean,
): XmlElement {
  const missing = new Map(wanted);
  let fieldsEnd = entry.children.length;
  const children = entry.children.map((node, index): XmlNode => {
    if (!isNamed(node, 'String')) return node;
    fieldsEnd = index + 1;
    const stored = readField(node);
    const field = wanted.get(stored.name);
    if (!field) return staysUnasked(stored.name) ? node : '';
    missing.delete(stored.name);
    const isSame = field.value === fieldText(stored) && field.isProtected === isProtected(stored);
    return isSame ? node : withChild(node, valueElement(field));
  });
  children.splice(fieldsEnd, 0, ...[...missing.values()].map(fieldElement));
  const isSame = children.every((node, index) => node === entry.children[index]);
  return isSame ? entry : withChildren(entry, children);
}

function fieldElement(field: CustomField): XmlElement {
  return element('String', [textElement('Key', field.name), valueElement(field)]);
}

/** Text that XML cannot hold is stored protected, which takes any bytes, rather than altered. */
function valueElement(field: CustomField): XmlElement {
  if (!field.isProtected && fitsXml(field.value)) return textElement('Value', field.value);
  try {
    const bytes = (field.isProtected ? utf8fromString : utf8fromStringLoose)(field.value);
    return { ...element('Value'), startTag: '<Value Protected="True">', secret: newSecret(bytes) };
  } catch {
    throw new SafeError('invalidText');
  }
}

function sameExpiry(a: number | null, b: number | null): boolean {
  return a === null || b === null ? a === b : formatTime(a) === formatTime(b);
}

function withExpiry(entry: XmlElement, expiresAt: number | null): XmlElement {
  if (expiresAt === null) return withTimesProperty(entry, 'Expires', 'False');
  return withTime(withTimesProperty(entry, 'Expires', 'True'), 'ExpiryTime', expiresAt);
}
