import type { Files } from '@/device/files';

import type { Disk } from './disk';
import { type AppProcess, assertAlive } from './lifecycle';
import type { PhoneStore } from './phone-state';

export function createFiles(phone: PhoneStore, disk: Disk, app: AppProcess): Files {
  /** After a crash every call rejects, so no clean-up that a dead app could not do takes effect. */
  function beginStep(leaveHalfDone?: () => void): void {
    if (app.alive && app.fileStepsLeft-- <= 0) {
      leaveHalfDone?.();
      app.alive = false;
    }
    assertAlive(app);
    if (phone.getState().disk === 'unreadable') throw new Error('Input/output error');
  }

  return {
    async list(folder) {
      beginStep();
      // A real folder is listed in no useful order.
      return disk.namesIn(folder).reverse();
    },
    async read(path) {
      beginStep();
      return disk.read(path);
    },
    async write(path, bytes) {
      const half = bytes.subarray(0, bytes.length >> 1);
      beginStep(() => disk.write(path, half));
      const condition = phone.getState().disk;
      disk.write(path, condition === 'healthy' ? bytes : half);
      if (condition === 'full') throw new Error('No space left on device');
    },
    async sync(path) {
      beginStep();
      disk.sync(path);
    },
    async move(from, to) {
      beginStep();
      disk.move(from, to);
    },
    async remove(path) {
      beginStep();
      disk.remove(path);
    },
  };
}
