import { z } from 'zod';
import { createStore } from 'zustand';

import type { Keychain } from '@/device/keychain';
import type { AppPresence } from '@/device/lifecycle';
import type { Preferences } from '@/device/preferences';

import { perDevice } from './per-device';
import { savedValue } from './saved-value';

/** How long the app's own picker or prompt may stay open before the way back asks for the owner. */
const ERRAND_MS = 60_000;

interface AppLockState {
  enabled: boolean;
  status: 'loading' | 'open' | 'locked' | 'passcodeRemoved';
  /** The lock screen should ask now. Set once for each arrival, so that a refusal cannot loop. */
  promptDue: boolean;
}

interface AppLockActions {
  unlock: (reason: string) => Promise<void>;
  /** Changes nothing unless the owner confirms. Rejects when the choice cannot be stored. */
  setEnabled: (enabled: boolean, reason: string) => Promise<void>;
  /** Turns the lock off and lets the user in, once the phone has no passcode left to ask for. */
  acceptPasscodeRemoval: () => void;
}

/** Neither wiped preferences nor a move to a new iPhone may turn the lock off. */
function inKeychain(keychain: Keychain): Preferences {
  return {
    getItem: (name) => keychain.get({ name, access: 'restorable' }),
    setItem: (name, value) => keychain.set({ name, access: 'restorable' }, value),
    removeItem: (name) => keychain.remove({ name, access: 'restorable' }),
  };
}

export const appLockStore = perDevice(({ clock, keychain, lifecycle, screenLock, system }) => {
  const saved = savedValue(inKeychain(keychain), {
    key: 'app-lock',
    version: 1,
    schema: z.boolean(),
    initial: false,
  });
  /** What the next return to the foreground does. A pass is good until that uptime. */
  let onReturn: 'nothing' | 'ask' | { passUntil: number } = 'nothing';
  const grantPass = (): void => void (onReturn = { passUntil: clock.uptime() + ERRAND_MS });

  return createStore<AppLockState & AppLockActions>()((set, get) => {
    function leave(): void {
      // Android reports "background" under the app's own pickers and prompts too.
      const onErrand = system.platform === 'android' && lifecycle.systemUiOpen();
      if (!onErrand) onReturn = 'ask';
      else if (get().status === 'open') grantPass();
      set({ status: 'locked', promptDue: false });
    }

    function arrive(): void {
      if (onReturn === 'nothing') return;
      const passes = onReturn !== 'ask' && clock.uptime() <= onReturn.passUntil;
      onReturn = 'nothing';
      set(passes ? { status: 'open' } : { promptDue: true });
    }

    // "Inactive" is not leaving: iOS reports it under the lock's own prompt.
    function follow(presence: AppPresence): void {
      if (presence === 'active') arrive();
      else if (presence === 'background' && get().enabled) leave();
    }

    async function load(): Promise<void> {
      // While the setting cannot be read, any phone with a passcode counts as locked.
      const enabled = await saved
        .read()
        .catch(() => screenLock.isSet())
        .catch(() => true);
      onReturn = enabled ? 'ask' : 'nothing';
      set({ enabled, status: enabled ? 'locked' : 'open' });
      if (lifecycle.presence() === 'active') arrive();
      lifecycle.subscribe(follow);
    }
    void load();

    return {
      enabled: false,
      status: 'loading',
      promptDue: false,

      async unlock(reason) {
        set({ promptDue: false });
        const proof = await screenLock.confirmOwner(reason).catch(() => 'refused');
        if (proof === 'noPasscode') set({ status: 'passcodeRemoved' });
        if (proof !== 'confirmed') return;
        // Opening out of sight would leave the app open to whoever picks the phone up later.
        if (lifecycle.presence() === 'background') grantPass();
        else set({ status: 'open' });
        // It may have been unreadable at launch.
        set({ enabled: await saved.read().catch(() => true) });
      },

      async setEnabled(enabled, reason) {
        const proof = await screenLock.confirmOwner(reason);
        if (proof === 'refused' || (proof === 'noPasscode' && enabled)) return;
        await saved.update(() => enabled);
        set(enabled ? { enabled } : { enabled, status: 'open', promptDue: false });
      },

      acceptPasscodeRemoval() {
        if (get().status !== 'passcodeRemoved') return;
        set({ enabled: false, status: 'open' });
        // If this is not stored, the next launch shows the notice again.
        saved.update(() => false).catch(() => undefined);
      },
    };
  });
});
