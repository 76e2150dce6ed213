import '@expo/metro-runtime';

import { start } from '@/start';

import { mountControlPanel } from './control-panel/mount';
import { createBrowserPhone } from './stand-ins/browser-phone';

// `npm run dev` sets the variables. A test gives each page servers of its own instead.
const addresses = {
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  standInBackendUrl: process.env.EXPO_PUBLIC_STAND_IN_URL ?? '',
  wifiLabUrl: process.env.EXPO_PUBLIC_WIFI_LAB_URL ?? '',
};

declare global {
  interface Window {
    merlonAddresses?: typeof addresses;
  }
}

void createBrowserPhone(window.merlonAddresses ?? addresses).then((phone) => {
  start(phone.device);
  mountControlPanel(phone);
});
