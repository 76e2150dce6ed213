import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { appLockStore } from '@/stores/app-lock.store';
import { clipboardStore } from '@/stores/clipboard.store';
import { keepUpWithDueWork } from '@/stores/due-work';
import { introductionStore } from '@/stores/introduction.store';
import { fonts } from '@/theme/tokens';

import { useDevice, useDeviceStore } from './use-device';

const FONT_FILES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  ...Ionicons.font,
};

/** True once the first screen can be drawn. The splash stays until then. */
export function useLaunch(): boolean {
  const device = useDevice();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const lockKnown = useDeviceStore(appLockStore, ({ status }) => status !== 'loading');
  const introductionKnown = useDeviceStore(introductionStore, ({ seen }) => seen !== null);
  // A missing font must not keep anyone from their codes.
  const ready = (fontsLoaded || fontError !== null) && lockKnown && introductionKnown;

  // Making the store clears a secret that an earlier run left on the clipboard.
  useEffect(() => void clipboardStore(device), [device]);
  useEffect(() => keepUpWithDueWork(device), [device]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready;
}
