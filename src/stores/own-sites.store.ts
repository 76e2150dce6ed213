import { createStore } from 'zustand';

import { perDevice } from './per-device';

interface OwnSitesActions {
  /** The registrable domains of the safe's entries, or none while they are locked away. */
  domains: () => Promise<readonly string[]>;
}

const NO_DOMAINS: readonly string[] = [];

export const ownSitesStore = perDevice(() =>
  createStore<OwnSitesActions>()(() => ({ domains: async () => NO_DOMAINS })),
);
