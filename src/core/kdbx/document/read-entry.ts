import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { ProtectedValue } from 'kdbxweb';

import { STANDARD_FIELDS } from '../standard-fields';
import type { Attachment, EntryContent, EntryVersion } from '../types';
import {
  binaryOf,
  child,
  childrenNamed,
  childText,
  isTrue,
  textOf,
  type XmlElement,
} from '../xml/element';
import type { StoredField } from '../xml/entry-bytes';
import { PackedEntry } from '../xml/parse';
import { reveal } from '../xml/secret';
import { modifiedAt, property, timeOf, timesProperty } from './properties';

export function readField(string: XmlElement): StoredField {
  const value = child(string, 'Value');
  return { name: childText(string, 'Key'), value: value?.secret ?? textOf(value) };
}

export function storedFields(entry: XmlElement): StoredField[] {
  if (entry instanceof PackedEntry) return entry.source.fields();
  return childrenNamed(entry, 'String').map(readField);
}

export const isProtected = ({ value }: StoredField): boolean => typeof value !== 'string';

export function fieldText({ value }: StoredField): string {
  return typeof value === 'string' ? value : utf8toStringLoose(reveal(value));
}

/** Fields that are not `wanted` are never unmasked, and read as empty or absent. */
export function readContent(
  entry: XmlElement,
  wanted: (field: StoredField) => boolean = () => true,
): EntryContent {
  const content: EntryContent = {
    title: '',
    username: '',
    password: '',
    url: '',
    notes: '',
    fields: [],
    tags: splitTags(property(entry, 'Tags')),
    expiresAt: isTrue(timesProperty(entry, 'Expires')) ? timeOf(entry, 'ExpiryTime') : null,
  };
  storedFields(entry).forEach((field) => {
    if (!wanted(field)) return;
    const { name } = field;
    const standard = STANDARD_FIELDS.get(name);
    if (standard) content[standard] = fieldText(field);
    else content.fields.push({ name, value: fieldText(field), isProtected: isProtected(field) });
  });
  return content;
}

export function readVersion(entry: XmlElement): EntryVersion {
  return {
    ...readContent(entry),
    modifiedAt: modifiedAt(entry),
    notesProtected: storedFields(entry).some(
      (field) => field.name === 'Notes' && isProtected(field),
    ),
    attachments: attachmentsOf(entry),
  };
}

export function splitTags(stored: string): string[] {
  if (stored === '') return [];
  const tags = stored.split(/[;,]/).map((tag) => tag.trim());
  return [...new Set(tags.filter(Boolean))];
}

/** `identity` is the same wherever the bytes are. */
export function attachmentsOf(entry: XmlElement): (Attachment & { identity: string })[] {
  if (entry instanceof PackedEntry && !entry.source.hasAttachments) return [];
  return childrenNamed(entry, 'Binary').map((attachment) => {
    const name = childText(attachment, 'Key');
    const stored = child(attachment, 'Value');
    if (!stored?.ref) {
      const bytes = inlineBytes(stored);
      return { name, size: bytes.length, identity: toBase64(bytes), read: () => bytes };
    }
    const { hash, value } = binaryOf(stored.ref);
    const read = (): Uint8Array =>
      value instanceof ProtectedValue ? value.getBinary() : new Uint8Array(value.slice(0));
    return { name, size: value.byteLength, identity: hash, read };
  });
}

export function inlineBytes(value: XmlElement | undefined): Uint8Array {
  return value?.secret ? reveal(value.secret) : fromBase64(textOf(value).replace(/\s/g, ''));
}
