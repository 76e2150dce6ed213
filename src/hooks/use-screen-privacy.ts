import { useIsFocused } from 'expo-router';
import { useId, useLayoutEffect } from 'react';

import { useDevice } from './use-device';

/** Keeps the calling screen out of screenshots and the app switcher while it is in front. */
export function useScreenPrivacy(needed = true): void {
  const { screenPrivacy } = useDevice();
  const key = useId();
  const isPrivate = useIsFocused() && needed;
  // A focus effect would start a frame after the secret is drawn.
  useLayoutEffect(() => {
    if (!isPrivate) return undefined;
    screenPrivacy.hold(key);
    return () => screenPrivacy.release(key);
  }, [isPrivate, key, screenPrivacy]);
}
