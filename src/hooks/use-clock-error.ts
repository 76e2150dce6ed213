import { backendStore } from '@/stores/backend.store';

import { useDevice, useDeviceStore } from './use-device';
import { useTick } from './use-tick';

const TOLERANCE_MS = 30_000;

/** How many seconds the phone is ahead of the server; zero while that is harmless or unknown. */
export function useClockError(): number {
  const { clock } = useDevice();
  const serverTimeAtBoot = useDeviceStore(backendStore, (state) => state.serverTimeAtBoot);
  // The user may set the clock at any moment.
  useTick((seconds) => seconds);
  const error = serverTimeAtBoot === null ? 0 : clock.now() - (serverTimeAtBoot + clock.uptime());
  return Math.abs(error) > TOLERANCE_MS ? Math.round(error / 1000) : 0;
}
