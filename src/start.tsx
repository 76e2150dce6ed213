import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { Device } from '@/device/device';
import { DeviceContext } from '@/hooks/use-device';

/** Runs the routes in `app/` on the given device. */
export function start(device: Device): void {
  const routes = require.context('../app', true, /\.tsx?$/);
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  ));
}
