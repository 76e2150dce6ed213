import * as SecureStore from 'expo-secure-store';

import type { Keychain, KeychainItem } from '../keychain';
import { withSystemUi } from './lifecycle';

/** iOS fixes an item's class at its first write, so a name must always keep its access. */
function optionsFor(item: KeychainItem): SecureStore.SecureStoreOptions {
  switch (item.access) {
    case 'whenUnlocked':
      return { keychainAccessible: SecureStore.WHEN_UNLOCKED };
    case 'background':
      return { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
    case 'restorable':
      return { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
    case 'biometric':
      return {
        keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        // Android keeps one key per service, and a new finger invalidates this one.
        keychainService: 'biometric',
        requireAuthentication: true,
        authenticationPrompt: item.prompt,
      };
  }
}

function reach<Result>(item: KeychainItem, call: () => Promise<Result>): Promise<Result> {
  return item.access === 'biometric' ? withSystemUi(call) : call();
}

export const keychain: Keychain = {
  get: (item) => reach(item, () => SecureStore.getItemAsync(item.name, optionsFor(item))),
  set: (item, value) =>
    reach(item, () => SecureStore.setItemAsync(item.name, value, optionsFor(item))),
  remove: (item) => SecureStore.deleteItemAsync(item.name, optionsFor(item)),
  supportsBiometric: () => SecureStore.canUseBiometricAuthentication(),
};
