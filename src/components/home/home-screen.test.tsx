import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { appLockStore } from '@/stores/app-lock.store';

import { createMemoryPhone } from '../../../dev/stand-ins/memory-phone';
import { renderApp } from '../../../dev/testing/render-app';

const HOUR_MS = 3_600_000;

async function returnAfter(controls, ms) {
  await act(async () => controls.set({ presence: 'background' }));
  controls.sleep(ms);
  await act(async () => controls.set({ presence: 'active' }));
}

test('pulling down runs the Wi-Fi check, whose time then ages', async () => {
  const { device, controls } = createMemoryPhone({ networkKind: 'cellular' });
  renderApp(device);
  await screen.findByText('Not checked yet');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await screen.findByText('Not on Wi-Fi');
  expect(screen.getByText('Checked just now')).toBeVisible();

  await returnAfter(controls, 3 * HOUR_MS);
  expect(screen.getByText('Checked 3 h ago')).toBeVisible();
  await returnAfter(controls, 24 * HOUR_MS);
  expect(screen.getByText('Checked 1 day ago')).toBeVisible();
});

test('under the app lock, Home stays mounted but is hidden from screen readers', async () => {
  const { device, controls } = createMemoryPhone();
  renderApp(device);
  await screen.findByText('Check this Wi-Fi');
  await act(async () => {
    await appLockStore(device).getState().setEnabled(true, 'On');
    await jest.advanceTimersByTimeAsync(10);
  });

  controls.set({ ownerConfirms: false });
  await returnAfter(controls, 0);
  expect(screen.queryByText('This device')).toBeNull();
  expect(screen.getByText('This device', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toHaveLength(1);

  controls.set({ ownerConfirms: true });
  fireEvent.press(screen.getByRole('button', { name: 'Unlock Merlon' }));
  expect(await screen.findByText('This device')).toBeVisible();
});
