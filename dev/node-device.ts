import type { KdbxDevice } from '@/core/kdbx/types';

import { nodeCodecs } from './stand-ins/node-codecs';
import { nodeCryptography } from './stand-ins/node-cryptography';

/** As much of a device as reading and writing files takes, for tools that run on Node. */
export const nodeDevice: KdbxDevice = {
  clock: { now: () => Date.now(), uptime: () => performance.now() },
  codecs: nodeCodecs,
  cryptography: nodeCryptography,
};
