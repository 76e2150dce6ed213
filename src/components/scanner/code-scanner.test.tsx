import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { historyStore } from '@/stores/history.store';
import { scanStore } from '@/stores/scan.store';

import { createMemoryPhone } from '../../../dev/stand-ins/memory-phone';
import { press, renderApp } from '../../../dev/testing/render-app';

const WIFI = 'WIFI:T:WPA;S:Harbour;P:tide-pool-555;;';

function openScanner(conditions) {
  const phone = createMemoryPhone({ platform: Platform.OS, ...conditions });
  renderApp(phone.device, '/scanner');
  return phone;
}

const cameraIs = (controls, state) => waitFor(() => expect(controls.camera()).toMatchObject(state));

test("Android's display text is not taken for the code, and its password is kept nowhere", async () => {
  const { device, controls } = openScanner();
  await cameraIs(controls, { on: true });
  act(() => {
    controls.scan({ data: 'Harbour tide-pool-555', raw: WIFI });
    controls.scan({ data: 'A second code in view', raw: 'A second code in view' });
  });

  await press('Copy password');
  await waitFor(() => expect(controls.paste()).toEqual({ text: 'tide-pool-555', sensitive: true }));
  expect(controls.camera().on).toBe(false);
  expect(controls.state().privacyKeys).toHaveLength(1);

  await press('Back');
  await waitFor(() => expect(scanStore(device).getState().current).toBeNull());
  expect(historyStore(device).getState().records).toMatchObject([{ kind: 'wifi' }]);
  expect(JSON.stringify([...controls.preferences])).not.toContain('tide-pool');
});

test('the torch goes out with the camera, and a failed camera can be tried again', async () => {
  const { controls } = openScanner();
  await press('Torch', 'switch');
  await cameraIs(controls, { on: true, torch: true });
  await press('More', 'tab');
  await cameraIs(controls, { on: false });
  await press('Scanner', 'tab');
  await cameraIs(controls, { on: true, torch: false });

  act(controls.failCamera);
  await press('Try again');
  await cameraIs(controls, { on: true });
});

test('a refusal is explained, and the camera starts once Settings allows it', async () => {
  const { controls } = openScanner({ allowsPermissions: false });
  await screen.findByText('Camera access is off');
  // Only Android asks a second time.
  expect(screen.queryAllByText('Allow access')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  await press('Open settings');
  expect(controls.state().openedSettings).toHaveLength(1);

  act(() => controls.set({ presence: 'background', cameraPermission: 'granted' }));
  act(() => controls.set({ presence: 'active' }));
  await cameraIs(controls, { on: true });
});
