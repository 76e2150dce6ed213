import type { Keychain, KeychainItem } from '@/device/keychain';
import type { ScreenLock } from '@/device/screen-lock';

import { type AppProcess, assertAlive } from './lifecycle';
import type { PhoneStore } from './phone-state';

export function dropKeychainItems(
  phone: PhoneStore,
  matches: (name: string, biometric: boolean) => boolean,
): void {
  const kept = Object.entries(phone.getState().keychain).filter(
    ([name, { biometric }]) => !matches(name, biometric),
  );
  phone.setState({ keychain: Object.fromEntries(kept) });
}

export function createKeychain(
  phone: PhoneStore,
  screenLock: ScreenLock,
  app: AppProcess,
): Keychain {
  function supportsBiometric(): boolean {
    const { passcodeSet, biometricsEnrolled } = phone.getState();
    return passcodeSet && biometricsEnrolled;
  }

  function assertReachable(item: KeychainItem): void {
    assertAlive(app);
    const { keychainFails, screenLocked } = phone.getState();
    if (keychainFails || (screenLocked && !['background', 'restorable'].includes(item.access))) {
      throw new Error('The keychain is not available');
    }
  }

  async function authenticate(item: KeychainItem): Promise<void> {
    if (item.access !== 'biometric') return;
    if ((await screenLock.confirmOwner(item.prompt)) !== 'confirmed') {
      throw new Error('The user cancelled the authentication');
    }
  }

  return {
    supportsBiometric,
    async get(item) {
      assertReachable(item);
      const stored = phone.getState().keychain[item.name];
      if (!stored || (stored.biometric && !supportsBiometric())) return null;
      await authenticate(item);
      return stored.value;
    },
    async set(item, value) {
      assertReachable(item);
      const biometric = item.access === 'biometric';
      if (biometric && !supportsBiometric()) throw new Error('No biometrics are enrolled');
      const { platform, keychain: before } = phone.getState();
      // iOS asks only when it replaces a value.
      if (platform === 'android' || item.name in before) await authenticate(item);
      phone.setState(({ keychain }) => ({
        keychain: { ...keychain, [item.name]: { value, biometric } },
      }));
    },
    async remove(item) {
      assertReachable(item);
      dropKeychainItems(phone, (name) => name === item.name);
    },
  };
}
