import { z } from 'zod';
import { createStore } from 'zustand';

import type { KeychainItem } from '@/device/keychain';
import { i18n } from '@/i18n';

import { perDevice } from './per-device';
import { savedValue } from './saved-value';

interface BiometricState {
  /** Kept apart from the keychain item, which cannot be looked for without a prompt. */
  enabled: boolean;
  loaded: Promise<void>;
}

interface BiometricActions {
  /** Rejects, and leaves it off, when the user or the keychain refuses. */
  enable: (passwordDigest: string) => Promise<void>;
  disable: () => Promise<void>;
  /** Asks for a face or finger. Null means that the key is lost, which also turns this off. */
  readDigest: () => Promise<string | null>;
}

const keychainItem = (): KeychainItem => ({
  name: 'safe-unlock.1',
  access: 'biometric',
  prompt: i18n.t('safe:biometric.prompt'),
});

export const biometricUnlockStore = perDevice(({ keychain, preferences }) => {
  const format = { key: 'safe-biometric', version: 1, schema: z.boolean(), initial: false };
  const saved = savedValue(preferences, format);

  return createStore<BiometricState & BiometricActions>()((set, get) => ({
    enabled: false,
    loaded: saved.read().then(
      (enabled) => set({ enabled }),
      () => undefined,
    ),
    async enable(passwordDigest) {
      await get().disable();
      try {
        await keychain.set(keychainItem(), passwordDigest);
        set({ enabled: await saved.update(() => true) });
      } catch (error) {
        await get().disable();
        throw error;
      }
    },
    async disable() {
      // Either one alone keeps a face or finger from opening the safe.
      await Promise.allSettled([keychain.remove(keychainItem()), saved.update(() => false)]);
      set({ enabled: false });
    },
    async readDigest() {
      const digest = await keychain.get(keychainItem());
      if (digest === null) await get().disable();
      return digest;
    },
  }));
});
