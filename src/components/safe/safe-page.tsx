import { useFocusEffect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useDevice } from '@/hooks/use-device';
import { useScreenPrivacy } from '@/hooks/use-screen-privacy';
import { safeIdleWatch } from '@/stores/safe-parts';

/** Wraps every screen of the safe: no screenshots, and each visit or touch puts off the auto-lock. */
export function SafePage({ children }: { children: ReactNode }): ReactElement {
  const { touch } = safeIdleWatch(useDevice());
  useScreenPrivacy();
  useFocusEffect(touch);
  return (
    <View
      className="flex-1 bg-page"
      onStartShouldSetResponderCapture={() => {
        touch();
        return false;
      }}
    >
      {children}
    </View>
  );
}
