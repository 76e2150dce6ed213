import { createStore } from 'zustand';

import { type Client, createClient } from '@/api/client';

import { perDevice } from './per-device';

interface BackendState {
  client: Client;
  /**
   * When the phone started, by the server's clock; null before the first reply. Adding the uptime
   * gives the server's time now, however the phone's clock has been set since.
   */
  serverTimeAtBoot: number | null;
}

export const backendStore = perDevice(({ backend, clock }) =>
  createStore<BackendState>()((set) => ({
    client: createClient(backend.url, (time) => set({ serverTimeAtBoot: time - clock.uptime() })),
    serverTimeAtBoot: null,
  })),
);
