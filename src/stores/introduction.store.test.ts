import { setImmediate as settle } from 'node:timers/promises';

import { createMemoryPhone } from '../../dev/stand-ins/memory-phone';
import stored from './fixtures/introduction.v1.json';
import { introductionStore } from './introduction.store';

test('version 1 opens', async () => {
  const { device, controls } = createMemoryPhone();
  controls.preferences.set('introduction', JSON.stringify(stored));
  const store = introductionStore(device);
  await settle();
  expect(store.getState().seen).toBe(true);
});

test('a full disk does not hold the user in the introduction', async () => {
  const store = introductionStore(createMemoryPhone({ disk: 'full' }).device);
  await settle();
  expect(store.getState().seen).toBe(false);
  store.getState().finish();
  await settle();
  expect(store.getState().seen).toBe(true);
});
