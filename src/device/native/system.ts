import Constants from 'expo-constants';
import { osVersion } from 'expo-device';
import { selectionAsync } from 'expo-haptics';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { MerlonSystem } from '../../../modules/merlon-system';
import type { System } from '../system';

export const system: System = {
  platform: Platform.OS === 'android' ? 'android' : 'ios',
  appVersion: Constants.expoConfig?.version ?? '',
  osVersion: () => osVersion ?? '',
  patchLevel: () => MerlonSystem.patchLevel?.() || null,
  async openLink(url) {
    // Android would hand any other scheme to whichever app claims it.
    if (!/^https?:\/\//.test(url)) throw new Error('The browser view opens only web addresses');
    await openBrowserAsync(url);
  },
  openAppSettings: () => Linking.openSettings(),
  async openUpdateSettings() {
    if (Platform.OS !== 'android') return Linking.openSettings();
    // Not every maker's phone has the first screen.
    return Linking.sendIntent('android.settings.SYSTEM_UPDATE_SETTINGS').catch(() =>
      Linking.sendIntent('android.settings.SETTINGS'),
    );
  },
  hapticTick: () => void selectionAsync(),
};
