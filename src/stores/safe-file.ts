import { DurableFile } from '@/core/storage/durable-file';

import { perDevice } from './per-device';

export const safeFile = perDevice(
  (device) => new DurableFile(device, { folder: 'safe', name: 'safe', extension: 'kdbx' }),
);
