import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { RFC_SECRET } from '@/core/otp/testing/samples';

import { createMemoryPhone } from '../../../dev/stand-ins/memory-phone';
import { press, renderApp } from '../../../dev/testing/render-app';

test('a typed account shows its code, which is right at once after the background', async () => {
  const { device, controls } = createMemoryPhone({ platform: Platform.OS });
  controls.stopClockAt(59_000);
  renderApp(device, '/authenticator');
  await press('Enter manually');
  fireEvent.changeText(await screen.findByLabelText('Label'), 'ana');
  fireEvent.changeText(screen.getByLabelText('Secret'), RFC_SECRET);
  await press('Save');

  await press('ana, 2 8 7 0 8 2');
  await waitFor(() => expect(controls.paste()).toEqual({ text: '287082', sensitive: true }));

  act(() => controls.set({ presence: 'background' }));
  controls.stopClockAt(1_111_111_109_000);
  act(() => controls.set({ presence: 'active' }));
  expect(screen.getByText('081 804')).toBeVisible();
  expect(screen.getByText('050 471')).toBeVisible();
});
