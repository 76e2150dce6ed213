import { ByteUtils, ProtectedValue } from 'kdbxweb';

import type { Codecs } from '@/device/codecs';

import { inflate } from '../container/decrypt';
import { required, SafeError } from '../errors';
import { MAX_CONTENT_BYTES } from '../limits';
import {
  child,
  childrenNamed,
  childText,
  isTrue,
  type Origin,
  withChild,
  withoutChildren,
  type XmlElement,
} from '../xml/element';
import { attributesOf } from '../xml/syntax';
import { inlineBytes } from './read-entry';

/**
 * Turns the XML of KDBX 3 into that of KDBX 4: the header's hash is checked and dropped, and the
 * attachments move into `origin`. Times become binary as they are parsed or, if packed, written.
 */
export async function upgradeDocument(
  document: XmlElement,
  origin: Origin,
  headerHash: ArrayBuffer,
  codecs: Codecs,
): Promise<XmlElement> {
  const file = required(child(document, 'KeePassFile'));
  const meta = required(child(file, 'Meta'));
  const storedHash = childText(meta, 'HeaderHash').trim();
  if (storedHash !== '' && storedHash !== ByteUtils.bytesToBase64(headerHash)) {
    throw new SafeError('damaged');
  }

  let room = MAX_CONTENT_BYTES;
  for (const binary of childrenNamed(child(meta, 'Binaries'), 'Binary')) {
    const attributes = attributesOf(binary.startTag);
    const stored = inlineBytes(binary);
    const isGzip = !binary.secret && stored.length > 0 && isTrue(attributes.get('Compressed'));
    const bytes = ByteUtils.arrayToBuffer(isGzip ? await inflate(stored, codecs, room) : stored);
    room -= bytes.byteLength;
    const id = required(attributes.get('ID'));
    origin.binaries.addWithId(id, binary.secret ? ProtectedValue.fromBinary(bytes) : bytes);
  }
  await origin.binaries.computeHashes();

  const upgradedMeta = withoutChildren(withoutChildren(meta, 'HeaderHash'), 'Binaries');
  return withChild(document, withChild(file, upgradedMeta));
}
