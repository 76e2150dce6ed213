import { createStore } from 'zustand';

import { perDevice } from './per-device';
import { safeFile } from './safe-file';

export type SafeStatus = 'loading' | 'unreadable' | 'none' | 'locked' | 'unlocked';

interface SafeState {
  status: SafeStatus;
  /** Resolves once `status` has left `loading`. */
  loaded: Promise<void>;
}

export const safeStore = perDevice((device) =>
  createStore<SafeState>()((set) => ({
    status: 'loading',
    loaded: safeFile(device)
      .exists()
      .then(
        (exists) => set({ status: exists ? 'locked' : 'none' }),
        () => set({ status: 'unreadable' }),
      ),
  })),
);
