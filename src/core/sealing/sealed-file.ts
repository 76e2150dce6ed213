import { utf8fromString } from '@exodus/bytes/utf8.js';
import { Mutex } from 'async-mutex';

import { joinBytes } from '@/core/bytes';
import { DurableFile, type FilePlace } from '@/core/storage/durable-file';
import type { Device } from '@/device/device';

import { decryptGcm, encryptGcm, NONCE_LENGTH, splitNonce } from './aes-gcm';
import { establishKey, type KeyHolder, readKey } from './keychain-key';

export interface SealedFormat extends FilePlace {
  /** The keychain item that holds this file's key, and no other file's. */
  keyName: string;
  version: number;
}

/** Why a file that exists cannot be opened. Trying again does not usually help. */
export type SealFault = 'keyLost' | 'damaged' | 'newerFormat';

export type Unsealed<Value> =
  { state: 'open'; value: Value; fellBack: boolean } | { state: 'absent' } | { state: SealFault };

class SealError extends Error {
  constructor(readonly fault: SealFault) {
    super(`The sealed file cannot be opened: ${fault}.`);
  }
}

/**
 * One JSON value, encrypted with a key from the keychain and saved so as to survive a crash.
 * On disk: the format version (one byte, authenticated), a nonce, and AES-256-GCM data.
 */
export class SealedFile<Value> {
  private readonly file: DurableFile;
  private readonly queue = new Mutex();
  /** Known to open the file that is on the disk. */
  private key: Uint8Array | null = null;

  constructor(
    private readonly device: KeyHolder & Pick<Device, 'files' | 'clock' | 'codecs'>,
    private readonly format: SealedFormat,
  ) {
    this.file = new DurableFile(device, format);
  }

  /** Rejects while the keychain or the folder cannot be read, which is temporary. */
  open(): Promise<Unsealed<Value>> {
    return this.queue.runExclusive(async (): Promise<Unsealed<Value>> => {
      const key = await readKey(this.device, this.format.keyName);
      if (!key) return { state: (await this.file.exists()) ? 'keyLost' : 'absent' };
      try {
        const loaded = await this.file.load(
          (bytes) => this.unseal(key, bytes),
          (error) => error instanceof SealError && error.fault === 'damaged',
        );
        if (!loaded) return { state: 'absent' };
        this.key = key;
        return { state: 'open', ...loaded };
      } catch (error) {
        if (error instanceof SealError) return { state: error.fault };
        throw error;
      }
    });
  }

  /**
   * Refuses to write over a file that has not been opened. `dropOlder` also removes the earlier
   * generation, for a change that is meant to erase something.
   */
  save(value: Value, { dropOlder = false } = {}): Promise<void> {
    return this.queue.runExclusive(async () => {
      if (!this.key && (await this.file.exists())) throw new Error('The file was not opened.');
      const key = this.key ?? (await establishKey(this.device, this.format.keyName));
      const bytes = await this.seal(key, value);
      await (dropOlder ? this.file.saveAndDropOlder(bytes) : this.file.save(bytes));
      this.key = key;
    });
  }

  /** Makes room for a new file, and keeps the one that cannot be opened. */
  setAside(): Promise<void> {
    return this.queue.runExclusive(() => this.file.setAside());
  }

  remove(): Promise<void> {
    return this.queue.runExclusive(() => this.file.remove());
  }

  private async seal(key: Uint8Array, value: Value): Promise<Uint8Array> {
    const associatedData = Uint8Array.of(this.format.version);
    const nonce = this.device.cryptography.randomBytes(NONCE_LENGTH);
    const data = utf8fromString(JSON.stringify(value));
    const encrypted = await encryptGcm({ key, nonce, data, associatedData });
    return joinBytes([associatedData, nonce, encrypted]);
  }

  private async unseal(key: Uint8Array, bytes: Uint8Array): Promise<Value> {
    const associatedData = bytes.subarray(0, 1);
    const plain = await decryptGcm({ key, associatedData, ...splitNonce(bytes.subarray(1)) });
    if (!plain) throw new SealError('damaged');
    if (bytes[0] !== this.format.version) throw new SealError('newerFormat');
    // The tag proves that this app wrote the value, and the version in which shape.
    return JSON.parse(this.device.codecs.decodeUtf8(plain)) as Value;
  }
}
