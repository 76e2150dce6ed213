import { fireEvent, screen } from '@testing-library/react-native';

import { createMemoryPhone } from '../../../dev/stand-ins/memory-phone';
import { renderApp } from '../../../dev/testing/render-app';

test('a tab opens its screen with a haptic tick', async () => {
  const { device, controls } = createMemoryPhone();
  const app = renderApp(device);
  fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
  await screen.findByRole('tab', { name: 'More', selected: true });
  expect(app.getPathname()).toBe('/more');
  expect(controls.state().hapticTicks).toBe(1);
});
