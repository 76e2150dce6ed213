import type { KdbxHeader } from 'kdbxweb';

import { copyKey, hashPassword, type MasterKey, wipeKey } from './container/credentials';
import { encrypt, nextHeader } from './container/encrypt';
import { type Envelope, readEnvelope } from './container/envelope';
import { deriveFileKeys, type FileKeys, wipeFileKeys } from './container/file-keys';
import { contentsOf } from './document-safe';
import { assemble } from './document/contents';
import { SafeError } from './errors';
import { Pacer } from './pacer';
import { readSafe } from './read-safe';
import type { KdbxDevice, OpenedSafe, ProgressListener, SafeKey } from './types';
import { Keystream } from './xml/keystream';
import { writeXml } from './xml/write';

/** Half a frame, since the user is scrolling and typing meanwhile. */
const BACKGROUND_SLICE_MS = 8;

/** The seeds and keys of one save. None is ever used for a second. */
interface NextSave {
  header: KdbxHeader;
  keys: Promise<FileKeys>;
  keystream: Promise<Keystream>;
  pacer: Pacer;
}

export async function unlock(
  device: KdbxDevice,
  envelope: Envelope,
  candidates: MasterKey[],
  onProgress?: ProgressListener,
): Promise<OpenedSafe> {
  const { safe, masterKey } = await readSafe(device, envelope, candidates, onProgress);
  const key = createSafeKey(device, masterKey, envelope.header);
  return { safe, key, upgraded: envelope.header.versionMajor < 4 };
}

export function createSafeKey(device: KdbxDevice, key: MasterKey, settings: KdbxHeader): SafeKey {
  let isForgotten = false;
  let next: NextSave | null = null;

  /** A copy, so that work under way outlives `forget`. */
  function borrowKey(): MasterKey {
    if (isForgotten) throw new SafeError('locked');
    return copyKey(key);
  }

  function startNextSave(): NextSave {
    const borrowed = borrowKey();
    const header = nextHeader(settings);
    const pacer = new Pacer(BACKGROUND_SLICE_MS);
    const tools = { cryptography: device.cryptography, pacer };
    const keys = deriveFileKeys(borrowed, header, tools).finally(() => wipeKey(borrowed));
    return { header, keys, keystream: Keystream.of(header, device.cryptography), pacer };
  }

  const passwordDigest = (): string => borrowKey().passwordHash?.toBase64() ?? '';

  return {
    usesKeyFile: key.keyFileHash !== undefined,
    passwordDigest,

    async matchesPassword(password) {
      const digest = passwordDigest();
      return digest === '' ? password === '' : digest === (await hashPassword(password)).toBase64();
    },

    async withPassword(password) {
      const { keyFileHash } = borrowKey();
      const passwordHash = await hashPassword(password);
      return createSafeKey(device, { passwordHash, keyFileHash }, settings);
    },

    async prepare(safe) {
      if (isForgotten) return;
      const save = (next ??= startNextSave());
      try {
        const { keystream, secretBytes } = contentsOf(safe);
        await Promise.all([save.keys, keystream?.generateAhead(secretBytes, save.pacer)]);
        await (await save.keystream).generateAhead(secretBytes, save.pacer);
      } catch {
        // The save starts afresh, and reports the failure if it happens again.
        if (next === save) next = null;
      }
    },

    async encrypt(safe) {
      const save = next ?? startNextSave();
      next = null;
      save.pacer.hurry();
      const keys = await save.keys;
      try {
        const xml = writeXml(assemble(contentsOf(safe)), await save.keystream, device.codecs);
        return await encrypt(xml, save.header, keys, device);
      } finally {
        wipeFileKeys(keys);
      }
    },

    async open(file, onProgress) {
      const candidates = [borrowKey()];
      return unlock(device, await readEnvelope(file), candidates, onProgress);
    },

    forget() {
      isForgotten = true;
      wipeKey(key);
      next?.pacer.cancel();
      next?.keys.then(wipeFileKeys, () => undefined);
      next = null;
      // The engine keeps the last text that any pattern matched, which may be the safe's XML.
      /^/.test('');
    },
  };
}
