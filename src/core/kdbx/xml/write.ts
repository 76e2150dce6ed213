import type { KdbxBinaryWithHash } from 'kdbxweb';

import { binaryOf, type BinaryRef, type XmlElement, type XmlNode } from './element';
import type { EntryText } from './entry-text';
import type { Keystream } from './keystream';
import { PackedEntry, withAttribute } from './parse';
import { remask, type Secret } from './secret';
import { upgradeTime } from './time';

export interface WrittenXml {
  pieces: string[];
  /** Only those still referred to, so that a deleted attachment leaves the file. */
  binaries: KdbxBinaryWithHash[];
}

/** The document's own text, but for the masks of protected values and attachment numbers. */
export function writeXml(document: XmlElement, keystream: Keystream): WrittenXml {
  const pieces: string[] = [];
  const secrets: Secret[] = [];
  const secretSlots: number[] = [];
  const binaries: KdbxBinaryWithHash[] = [];
  const numbers = new Map<string, number>();

  function numberOf(ref: BinaryRef): number {
    const binary = binaryOf(ref);
    const number = numbers.get(binary.hash) ?? binaries.push(binary) - 1;
    numbers.set(binary.hash, number);
    return number;
  }

  function writeSecret(secret: Secret): void {
    secrets.push(secret);
    secretSlots.push(pieces.push('') - 1);
  }

  function writePacked(source: EntryText): void {
    source.split({
      secret: writeSecret,
      text(piece) {
        const text = source.renumber(piece, numberOf);
        pieces.push(source.origin.isKdbx3 ? upgradeTimes(text) : text);
      },
    });
  }

  function write(node: XmlNode): void {
    if (typeof node === 'string') pieces.push(node);
    else if (node instanceof PackedEntry) writePacked(node.source);
    else {
      const { startTag, ref, secret, children, endTag } = node;
      pieces.push(ref ? withAttribute(startTag, 'Ref', numberOf(ref)) : startTag);
      if (secret) writeSecret(secret);
      children.forEach(write);
      pieces.push(endTag);
    }
  }

  write(document);
  const masked = remask(secrets, keystream);
  secretSlots.forEach((slot, index) => (pieces[slot] = masked[index] ?? ''));
  return { pieces, binaries };
}

function upgradeTimes(packedText: string): string {
  return packedText.replace(
    /(Time>|Changed>)(\d{4}-[^<]+)/g,
    (_, tagEnd: string, time: string) => tagEnd + upgradeTime(time),
  );
}
