import type { KdbxBinaries, KdbxBinaryWithHash } from 'kdbxweb';

import type { Codecs } from '@/device/codecs';

import type { Keystream } from './keystream';
import type { Secret } from './secret';
import { escapeText, normaliseLineEnds, unescapeText } from './text';

/** The file that a piece of XML came from, without which parts of it mean nothing. */
export interface Origin {
  keystream: Keystream;
  binaries: KdbxBinaries;
  isKdbx3: boolean;
  codecs: Codecs;
}

export interface BinaryRef {
  origin: Origin;
  id: string;
}

/** An element with its text as it was written, so that writing it back changes nothing. */
export interface XmlElement {
  readonly name: string;
  readonly startTag: string;
  /** Empty after a start tag that closes itself. */
  readonly endTag: string;
  readonly children: readonly XmlNode[];
  /** The content of a protected element, in place of children. */
  readonly secret?: Secret;
  readonly ref?: BinaryRef;
}

/** A string is source text: character data, a CDATA section, a comment or an instruction. */
export type XmlNode = XmlElement | string;

/** A reference to nothing reads as an empty file, as it does in KeePassXC. */
export function binaryOf({ origin, id }: BinaryRef): KdbxBinaryWithHash {
  return origin.binaries.getByRef({ ref: id }) ?? { hash: '', value: new ArrayBuffer(0) };
}

export function isNamed(node: XmlNode, name: string): node is XmlElement & { name: string } {
  return typeof node !== 'string' && node.name === name;
}

export function child(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((node) => isNamed(node, name));
}

export function childrenNamed(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((node) => isNamed(node, name)) ?? [];
}

export function textOf(element: XmlElement | undefined): string {
  return element?.children.map(characterData).join('') ?? '';
}

export function childText(parent: XmlElement | undefined, name: string): string {
  return textOf(child(parent, name));
}

export function isTrue(text: string | undefined): boolean {
  return /^\s*(true|1)\s*$/i.test(text ?? '');
}

function characterData(node: XmlNode): string {
  if (typeof node !== 'string') return '';
  if (!node.startsWith('<')) return unescapeText(node);
  return node.startsWith('<![CDATA[') ? normaliseLineEnds(node.slice(9, -3)) : '';
}

export function element(name: string, children: readonly XmlNode[] = []): XmlElement {
  return { name, startTag: `<${name}>`, endTag: `</${name}>`, children };
}

export function textElement(name: string, text: string): XmlElement {
  return element(name, [escapeText(text)]);
}

export function textElements(texts: Record<string, string>): XmlElement[] {
  return Object.entries(texts).map(([name, text]) => textElement(name, text));
}

export function withChildren(parent: XmlElement, children: readonly XmlNode[]): XmlElement {
  const { name, startTag, endTag } = parent;
  if (!startTag.endsWith('/>')) return { name, startTag, endTag, children };
  return { name, startTag: `${startTag.slice(0, -2)}>`, endTag: `</${name}>`, children };
}

/** Replaces the first child of the same name, or else appends. */
export function withChild(parent: XmlElement, replacement: XmlElement): XmlElement {
  const old = child(parent, replacement.name);
  if (!old) return withChildren(parent, [...parent.children, replacement]);
  if (old === replacement) return parent;
  const children = parent.children.map((node) => (node === old ? replacement : node));
  return withChildren(parent, children);
}

export function withChildText(parent: XmlElement, name: string, text: string): XmlElement {
  return withChild(parent, withChildren(child(parent, name) ?? element(name), [escapeText(text)]));
}

export function withoutChildren(parent: XmlElement, name: string): XmlElement {
  const others = parent.children.filter((node) => !isNamed(node, name));
  return withChildren(parent, others);
}
