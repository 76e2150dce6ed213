import { createMemoryPhone } from '../../dev/stand-ins/memory-phone';
import stored from './fixtures/settings.v1.json';
import { settingsStore } from './settings.store';

async function open(device) {
  await settingsStore(device).getState().loaded;
  return settingsStore(device).getState();
}

test('version 1 opens, and a change keeps the other settings', async () => {
  const { device, controls, relaunch } = createMemoryPhone();
  controls.preferences.set('settings', JSON.stringify(stored));
  await settingsStore(device).getState().change({ autoLockMinutes: 1 });
  expect(await open(relaunch())).toMatchObject({ ...stored.value, autoLockMinutes: 1 });
});

test.each([
  [0, 'healthy'],
  [61, 'healthy'],
  [10, 'full'],
])('%i minutes on a %s disk is refused, and the defaults stand', async (autoLockMinutes, disk) => {
  const { device } = createMemoryPhone({ disk });
  await expect((await open(device)).change({ autoLockMinutes })).rejects.toThrow();
  expect(await open(device)).toMatchObject({ autoLockMinutes: 5, clipboardClearSeconds: 60 });
});
