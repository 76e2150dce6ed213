import { appLockStore } from '@/stores/app-lock.store';

import { useDeviceStore } from './use-device';

/** Screens stay mounted under the lock. While this is true they must not scan or prompt. */
export function useAppLocked(): boolean {
  return useDeviceStore(appLockStore, (state) => state.status !== 'open');
}
