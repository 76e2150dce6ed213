import type { KdbxDevice } from '@/core/kdbx/types';

import { wasmCryptography } from './stand-ins/cryptography';
import { nodeCodecs } from './stand-ins/node-codecs';

/** As much of a device as reading and writing files takes, for tools that run on Node. */
export const nodeDevice: KdbxDevice = {
  clock: { now: () => Date.now(), uptime: () => performance.now() },
  codecs: nodeCodecs,
  cryptography: wasmCryptography,
};
