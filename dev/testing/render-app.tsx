import { join } from 'node:path';

import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { DeviceContext } from '@/hooks/use-device';

import { INTRODUCTION_SEEN } from './introduction-seen';

/** Renders the real routes on a stand-in device. It turns Jest's fake timers on; leave them on. */
export function renderApp(device, initialUrl = '/', { firstRun = false } = {}) {
  if (!firstRun) void device.preferences.setItem(...INTRODUCTION_SEEN);
  return renderRouter(join(__dirname, '../../app'), {
    initialUrl,
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}
