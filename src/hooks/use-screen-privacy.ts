import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import { useDevice } from './use-device';

/** Keeps the calling screen out of screenshots and the app switcher while it is in front. */
export function useScreenPrivacy(needed = true): void {
  const { screenPrivacy } = useDevice();
  const key = useId();
  useFocusEffect(
    useCallback(() => {
      if (!needed) return undefined;
      screenPrivacy.hold(key);
      return () => screenPrivacy.release(key);
    }, [key, needed, screenPrivacy]),
  );
}
