import { z } from 'zod';
import { createStore } from 'zustand';

import { perDevice } from './per-device';
import { savedValue } from './saved-value';

const settingsSchema = z.object({
  autoLockMinutes: z.int().min(1).max(60),
  clipboardClearSeconds: z.int().min(10).max(600),
  /** Counts only once the system permits notifications too. */
  notifyOfUpdates: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

const DEFAULTS: Settings = { autoLockMinutes: 5, clipboardClearSeconds: 60, notifyOfUpdates: true };

interface SettingsActions {
  loaded: Promise<void>;
  /** Rejects, and changes nothing, when a value is out of range or cannot be stored. */
  change: (changes: Partial<Settings>) => Promise<void>;
}

export const settingsStore = perDevice((device) => {
  const saved = savedValue(device.preferences, {
    key: 'settings',
    version: 1,
    schema: settingsSchema,
    initial: DEFAULTS,
  });
  return createStore<Settings & SettingsActions>()((set) => ({
    ...DEFAULTS,
    // The defaults stand while the storage cannot be read.
    loaded: saved.read().then(set, () => undefined),
    change: async (changes) =>
      set(await saved.update((current) => settingsSchema.parse({ ...current, ...changes }))),
  }));
});
