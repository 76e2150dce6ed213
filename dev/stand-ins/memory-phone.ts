import type { Backend, Device } from '@/device/device';
import type { Preferences } from '@/device/preferences';

import { Disk } from './disk';
import type { AppProcess } from './lifecycle';
import { nodeCodecs } from './node-codecs';
import { nodeCryptography } from './node-cryptography';
import { createPhone, type PhoneControls } from './phone';
import { type Conditions, createPhoneStore, type PhoneStore } from './phone-state';
import type { Chooser, NamedFile, Photo } from './pickers';

interface MemoryControls extends PhoneControls {
  /** Queues the user's choice. With nothing queued, the user cancels the picker. */
  pickNextFile(name: string, bytes: Uint8Array): void;
  pickNextPhoto(photo: Photo): void;
  sharedFiles: NamedFile[];
  preferences: Map<string, string>;
}

export interface MemoryPhone {
  /** The first launch. Each method below kills the running app and returns the next one's device. */
  device: Device;
  controls: MemoryControls;
  relaunch(): Device;
  /** Drops unsynced bytes, and also unsynced new names, moves and removals unless `keepNames`. */
  powerCut(options?: { keepNames: boolean }): Device;
  /** Erases files and preferences. The keychain stays, as it does on iOS. */
  reinstall(): Device;
}

function createPreferences(
  phone: PhoneStore,
  values: Map<string, string>,
  app: AppProcess,
): Preferences {
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (phone.getState().disk === 'full') throw new Error('The database or disk is full');
      if (app.alive) values.set(key, value);
    },
    async removeItem(key) {
      if (app.alive) values.delete(key);
    },
  };
}

/** A whole phone in memory, for tests, benchmarks and the inspect command. */
export function createMemoryPhone({
  backend = { url: 'http://127.0.0.1:0', allowLoopbackHttp: true },
  wifiLabUrl,
  ...conditions
}: Partial<Conditions> & { backend?: Backend; wifiLabUrl?: string } = {}): MemoryPhone {
  const store = createPhoneStore(conditions);
  const disk = new Disk();
  const preferences = new Map<string, string>();
  const nextFiles: NamedFile[] = [];
  const nextPhotos: Photo[] = [];
  const sharedFiles: NamedFile[] = [];
  const chooser: Chooser = {
    file: async () => nextFiles.shift() ?? null,
    photo: async () => nextPhotos.shift() ?? null,
    receive: (file) => sharedFiles.push(file),
  };
  const phone = createPhone(store, { disk, chooser, wifiLabUrl });

  function launch(): Device {
    const { app, parts } = phone.launch();
    return {
      ...parts,
      backend,
      codecs: { ...nodeCodecs },
      cryptography: { ...nodeCryptography },
      preferences: createPreferences(store, preferences, app),
    };
  }

  function relaunch(): Device {
    const device = launch();
    phone.controls.set({ presence: 'active' });
    return device;
  }

  return {
    device: launch(),
    controls: {
      ...phone.controls,
      pickNextFile: (name, bytes) => nextFiles.push({ name, bytes }),
      pickNextPhoto: (photo) => nextPhotos.push(photo),
      sharedFiles,
      preferences,
    },
    relaunch,
    powerCut({ keepNames } = { keepNames: false }) {
      disk.losePower(keepNames);
      return relaunch();
    },
    reinstall() {
      disk.erase();
      preferences.clear();
      return relaunch();
    },
  };
}
