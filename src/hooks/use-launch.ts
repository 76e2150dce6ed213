import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { clipboardStore } from '@/stores/clipboard.store';
import { fonts } from '@/theme/tokens';

import { useDevice } from './use-device';

const FONT_FILES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  ...Ionicons.font,
};

/** True once the first screen can be drawn. The splash stays until then. */
export function useLaunch(): boolean {
  const device = useDevice();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A missing font must not keep anyone from their codes.
  const ready = fontsLoaded || fontError !== null;

  // Making the store clears a secret that an earlier run left on the clipboard.
  useEffect(() => void clipboardStore(device), [device]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready;
}
