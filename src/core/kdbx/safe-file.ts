import { candidateKeys, hashPassword } from './container/credentials';
import { newHeader } from './container/encrypt';
import { readEnvelope } from './container/envelope';
import { DocumentSafe } from './document-safe';
import { indexDocument } from './document/contents';
import { randomUuid } from './document/properties';
import { newDocument } from './document/templates';
import { FILE_FAULTS, type FileFault, SafeError } from './errors';
import { createSafeKey, unlock } from './safe-key';
import type { KdbxDevice, OpenedSafe, ProgressListener, SafeCredentials } from './types';

/** An empty safe. No key is derived until it is prepared or encrypted. */
export async function createSafe(
  device: KdbxDevice,
  name: string,
  password: string,
): Promise<OpenedSafe> {
  const document = newDocument(name, randomUuid(device.cryptography), device.clock.now());
  const masterKey = { passwordHash: await hashPassword(password), keyFileHash: undefined };
  return {
    safe: new DocumentSafe(indexDocument({ document, secretBytes: 0 }, null), device),
    key: createSafeKey(device, masterKey, newHeader()),
    upgraded: false,
  };
}

export async function openSafe(
  device: KdbxDevice,
  file: Uint8Array,
  credentials: SafeCredentials,
  onProgress?: ProgressListener,
): Promise<OpenedSafe> {
  return unlock(device, await readEnvelope(file), await candidateKeys(credentials), onProgress);
}

/**
 * Why no password would open the file, as far as its header and framing show. A changed byte inside
 * the encrypted part, or a cut KDBX 3 file, shows only on opening.
 */
export async function findFileFault(file: Uint8Array): Promise<FileFault | null> {
  try {
    await readEnvelope(file);
    return null;
  } catch (error) {
    const fault = FILE_FAULTS.find((code) => error instanceof SafeError && error.code === code);
    if (!fault) throw error;
    return fault;
  }
}
