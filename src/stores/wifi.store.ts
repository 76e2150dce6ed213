import { toHex } from '@exodus/bytes/hex.js';
import { z } from 'zod';
import { createStore } from 'zustand';

import { checkWifi } from '@/core/wifi/check-wifi';
import type { ProbeStep } from '@/core/wifi/observe';
import { type WifiCheck, wifiCheckSchema } from '@/core/wifi/record';

import { perDevice } from './per-device';
import { savedValue } from './saved-value';
import { sharedRun } from './shared-run';

const HISTORY_LENGTH = 50;

interface WifiState {
  /** Newest first. */
  checks: WifiCheck[];
  /** The finished steps of the running check; null while none runs. */
  stepsDone: ProbeStep[] | null;
  problem: 'notRun' | 'notSaved' | null;
}

interface WifiActions {
  load: () => Promise<void>;
  run: () => Promise<void>;
  clearHistory: () => Promise<void>;
}

export const wifiStore = perDevice((device) => {
  const saved = savedValue<WifiCheck[]>(device.preferences, {
    key: 'wifi-checks',
    version: 1,
    schema: z.array(wifiCheckSchema),
    initial: [],
  });

  return createStore<WifiState & WifiActions>()((set, get) => {
    async function perform(): Promise<WifiCheck> {
      const id = toHex(device.cryptography.randomBytes(8));
      const connection = await device.network.connection();
      const verdict = await checkWifi(device, connection, {
        nonce: id,
        onStepDone: (step) => set({ stepsDone: [...(get().stepsDone ?? []), step] }),
      });
      const { ssid, address } = connection;
      return { id, ranAt: device.clock.now(), ssid, address, ...verdict };
    }

    async function keep(check: WifiCheck): Promise<void> {
      const add = (checks: WifiCheck[]): WifiCheck[] => [check, ...checks].slice(0, HISTORY_LENGTH);
      try {
        set({ checks: await saved.update(add) });
      } catch {
        // A full disk must not hide a warning.
        set({ checks: add(get().checks), problem: 'notSaved' });
      }
    }

    // A history that cannot be read shows as empty, and is not written over.
    const loaded = saved.read().then(
      (checks) => set({ checks }),
      () => undefined,
    );

    return {
      checks: [],
      stepsDone: null,
      problem: null,
      load: () => loaded,
      run: sharedRun(async () => {
        set({ stepsDone: [], problem: null });
        await perform().then(keep, () => set({ problem: 'notRun' }));
        set({ stepsDone: null });
      }),
      clearHistory: async () => set({ checks: await saved.update(() => []), problem: null }),
    };
  });
});
