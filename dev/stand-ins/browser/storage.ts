import { createStore, del, entries, set } from 'idb-keyval';

import type { Files } from '@/device/files';

import { Disk } from '../disk';
import { type Conditions, createPhoneStore, type PhoneStore } from '../phone-state';

const STATE_KEY = 'merlon-phone';
const database = createStore('merlon-phone', 'files');

/** The preset describes a new phone, so what has changed since survives a reload. */
export function restorePhoneStore(preset: Partial<Conditions> = {}): PhoneStore {
  const saved = localStorage.getItem(STATE_KEY);
  const phone = createPhoneStore(saved ? { ...JSON.parse(saved), presence: 'active' } : preset);
  phone.subscribe((state) => localStorage.setItem(STATE_KEY, JSON.stringify(state)));
  return phone;
}

export async function restoreDisk(): Promise<Disk> {
  const disk = new Disk();
  for (const [path, bytes] of await entries<string, Uint8Array>(database)) {
    disk.writeDurably(path, bytes);
  }
  return disk;
}

export function keepFile(disk: Disk, path: string): Promise<void> {
  return disk.paths().includes(path) ? set(path, disk.read(path), database) : del(path, database);
}

/** Copies the outcome of each change, a failed one too, to IndexedDB. */
export function keepAcrossReloads(files: Files, disk: Disk): Files {
  return {
    ...files,
    write: (path, bytes) => files.write(path, bytes).finally(() => keepFile(disk, path)),
    remove: (path) => files.remove(path).finally(() => keepFile(disk, path)),
    move: (from, to) =>
      files.move(from, to).finally(() => Promise.all([keepFile(disk, to), keepFile(disk, from)])),
  };
}
