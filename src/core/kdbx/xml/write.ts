import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { KdbxBinaryWithHash } from 'kdbxweb';

import { joinBytes } from '@/core/bytes';
import type { Codecs } from '@/device/codecs';

import { binaryOf, type BinaryRef, type XmlElement, type XmlNode } from './element';
import { EntryBytes } from './entry-bytes';
import type { Keystream } from './keystream';
import { PackedEntry } from './parse';
import { remask, type SecretRun } from './secret';
import { withAttribute } from './syntax';
import { upgradeTime } from './time';

export interface WrittenXml {
  /** Only those still referred to, so that a deleted attachment leaves the file. */
  binaries: KdbxBinaryWithHash[];
  /** The XML behind the inner header, which lists the binaries, in one buffer. */
  appendTo(innerHeader: ArrayBuffer): Uint8Array;
}

/** The document's own text, but for the masks of protected values and attachment numbers. */
export function writeXml(document: XmlElement, keystream: Keystream, codecs: Codecs): WrittenXml {
  const pieces: Uint8Array[] = [];
  const runs: SecretRun[] = [];
  const binaries: KdbxBinaryWithHash[] = [];
  const numbers = new Map<string, number>();
  let pendingText: string[] = [];
  let position = 0;

  function numberOf(ref: BinaryRef): number {
    const binary = binaryOf(ref);
    const number = numbers.get(binary.hash) ?? binaries.push(binary) - 1;
    numbers.set(binary.hash, number);
    return number;
  }

  function writeBytes(bytes: Uint8Array): void {
    pieces.push(bytes);
    position += bytes.length;
  }

  function flushText(): void {
    if (pendingText.length === 0) return;
    writeBytes(utf8fromStringLoose(pendingText.join('')));
    pendingText = [];
  }

  function write(node: XmlNode): void {
    if (typeof node === 'string') {
      pendingText.push(node);
    } else if (node instanceof PackedEntry) {
      const { bytes, secrets, origin, startOffset } = forNewFile(node.source, numberOf);
      flushText();
      runs.push({ position, spans: secrets, keystream: origin.keystream, offset: startOffset });
      writeBytes(bytes);
    } else {
      const { startTag, ref, secret, children, endTag } = node;
      pendingText.push(ref ? withAttribute(startTag, 'Ref', numberOf(ref)) : startTag);
      if (secret) {
        flushText();
        runs.push({ ...secret, position, spans: [{ start: 0, end: secret.base64.length }] });
        pendingText.push(secret.base64);
      }
      children.forEach(write);
      pendingText.push(endTag);
    }
  }

  write(document);
  flushText();
  return {
    binaries,
    appendTo(innerHeader) {
      const content = joinBytes([innerHeader, ...pieces]);
      remask(content.subarray(innerHeader.byteLength), runs, keystream, codecs);
      return content;
    },
  };
}

/** Attachments get their new numbers, and the times of KDBX 3 their binary form. */
function forNewFile(entry: EntryBytes, numberOf: (ref: BinaryRef) => number): EntryBytes {
  const { origin, bytes, startOffset, hasAttachments } = entry;
  if (!hasAttachments && !origin.isKdbx3) return entry;
  const text = origin.codecs
    .decodeUtf8(bytes)
    .replace(/(<Value Ref=")(\d+)/g, (_, tag: string, id: string) => tag + numberOf({ origin, id }))
    .replace(/(Time>|Changed>)(\d{4}-[^<]+)/g, (_, tag: string, time) => tag + upgradeTime(time));
  return new EntryBytes(utf8fromStringLoose(text), origin, startOffset);
}
