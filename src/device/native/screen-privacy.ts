import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../screen-privacy';

const FULL_BLUR = 1;
const RETRY_MS = 500;
/** A screen that has been left is still in view while it slides away. */
const SLIDE_MS = 700;

export function createScreenPrivacy(): ScreenPrivacy {
  const held = new Set<string>();
  // Android's one flag also covers the app switcher, and the separate calls throw there.
  const ios = Platform.OS === 'ios';

  function protect(): void {
    if (held.size === 0) return;
    // Both systems refuse until the app has a window.
    Promise.all([
      ScreenCapture.preventScreenCaptureAsync(),
      ios && ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR),
    ]).catch(() => setTimeout(protect, RETRY_MS));
  }

  function uncover(): void {
    void Promise.allSettled([
      ScreenCapture.allowScreenCaptureAsync(),
      ios && ScreenCapture.disableAppSwitcherProtectionAsync(),
    ]);
  }

  let uncovering: ReturnType<typeof setTimeout> | undefined;
  return {
    hold(key) {
      clearTimeout(uncovering);
      held.add(key);
      if (held.size === 1) protect();
    },
    release(key) {
      if (held.delete(key) && held.size === 0) uncovering = setTimeout(uncover, SLIDE_MS);
    },
  };
}
