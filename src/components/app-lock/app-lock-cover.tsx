import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { useAppLocked } from '@/hooks/use-app-locked';
import { useDevice, useDeviceStore } from '@/hooks/use-device';
import { appLockStore } from '@/stores/app-lock.store';

import { LockScreen } from './lock-screen';

const PRIVACY_KEY = 'app-lock';

/**
 * Hides its children from eyes, fingers and screen readers while the app is locked. They stay
 * mounted, so a half-filled form or a picker's result is still there afterwards.
 */
export function AppLockCover({ children }: { children: ReactNode }): ReactElement {
  const { screenPrivacy } = useDevice();
  const locked = useAppLocked();
  const enabled = useDeviceStore(appLockStore, (state) => state.enabled);

  // The app switcher takes its picture before the lock can be drawn.
  useEffect(() => {
    if (!enabled) return undefined;
    screenPrivacy.hold(PRIVACY_KEY);
    return () => screenPrivacy.release(PRIVACY_KEY);
  }, [enabled, screenPrivacy]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={locked}
        className={locked ? 'pointer-events-none invisible flex-1' : 'flex-1'}
      >
        {children}
      </View>
      {locked && <LockScreen />}
    </>
  );
}
