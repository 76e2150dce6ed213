import { z } from 'zod';
import { createStore } from 'zustand';

import { perDevice } from './per-device';
import { savedValue } from './saved-value';

interface IntroductionState {
  /** Null until it has been read. */
  seen: boolean | null;
}

interface IntroductionActions {
  finish: () => void;
}

/** Storage that fails costs at most a second showing, and never keeps the user out of the app. */
export const introductionStore = perDevice((device) => {
  const saved = savedValue(device.preferences, {
    key: 'introduction',
    version: 1,
    schema: z.boolean(),
    initial: false,
  });

  return createStore<IntroductionState & IntroductionActions>()((set) => {
    saved.read().then(
      (seen) => set({ seen }),
      () => set({ seen: false }),
    );
    return {
      seen: null,
      finish() {
        set({ seen: true });
        saved.update(() => true).catch(() => undefined);
      },
    };
  });
});
