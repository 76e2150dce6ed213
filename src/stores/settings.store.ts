import { z } from 'zod';
import { createStore } from 'zustand';

import { perDevice } from './per-device';
import { savedValue } from './saved-value';

const settingsSchema = z.object({
  autoLockMinutes: z.int().min(1).max(60),
  clipboardClearSeconds: z.int().min(10).max(600),
});
type Settings = z.infer<typeof settingsSchema>;

const DEFAULTS: Settings = { autoLockMinutes: 5, clipboardClearSeconds: 60 };

interface SettingsActions {
  change: (changes: Partial<Settings>) => Promise<void>;
}

export const settingsStore = perDevice((device) => {
  const saved = savedValue(device.preferences, {
    key: 'settings',
    version: 1,
    schema: settingsSchema,
    initial: DEFAULTS,
  });
  const store = createStore<Settings & SettingsActions>()((set) => ({
    ...DEFAULTS,
    change: async (changes) => set(await saved.update((current) => ({ ...current, ...changes }))),
  }));
  // The defaults stand while the storage cannot be read.
  saved.read().then(store.setState, () => undefined);
  return store;
});
