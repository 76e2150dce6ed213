import type * as Engine from '@/core/kdbx/safe-file';
import { IdleWatch } from '@/core/safe/idle-watch';
import { DurableFile } from '@/core/storage/durable-file';

import { perDevice } from './per-device';
import { settingsStore } from './settings.store';

export const safeFile = perDevice(
  (device) => new DurableFile(device, { folder: 'safe', name: 'safe', extension: 'kdbx' }),
);

export const safeIdleWatch = perDevice((device) => {
  const settings = settingsStore(device);
  return new IdleWatch(device, () => settings.getState().autoLockMinutes * 60_000);
});

/** Starting the app evaluates none of it. */
export const loadEngine = (): Promise<typeof Engine> => import('@/core/kdbx/safe-file');
