import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { generateSafe } from '../../../dev/safes/generate';
import { SAMPLE_PASSWORD } from '../../../dev/safes/pack';
import { createMemoryPhone } from '../../../dev/stand-ins/memory-phone';
import { press, renderApp } from '../../../dev/testing/render-app';

test('an entry is found and opened, and is gone from every screen after a long sleep', async () => {
  const { device, controls } = createMemoryPhone({ platform: Platform.OS });
  controls.writeFile('safe/safe.1.kdbx', await generateSafe(3));
  renderApp(device, '/safe');
  fireEvent.changeText(await screen.findByLabelText('Master password'), SAMPLE_PASSWORD);
  await press('Unlock');
  fireEvent.changeText(await screen.findByLabelText('Search 3 entries'), 'harbour');
  await press(/^Harbour Bank 0/);
  await screen.findByRole('button', { name: 'Edit entry' });

  act(() => controls.set({ presence: 'background' }));
  controls.sleep(5 * 60_000);
  await act(async () => controls.set({ presence: 'active' }));
  expect(screen.getByLabelText('Master password')).toBeVisible();
  expect(screen.queryByText(/Harbour/, { includeHiddenElements: true })).toBeNull();
});
