import { createMemoryPhone } from '../../dev/stand-ins/memory-phone';
import { clipboardStore } from './clipboard.store';
import stored from './fixtures/clipboard.v1.json';
import { settingsStore } from './settings.store';

/** A phone whose system is late to remove a secret, so that only the app can. */
function latePhone() {
  const phone = createMemoryPhone();
  const { copySecret } = phone.device.clipboard;
  phone.device.clipboard = {
    ...phone.device.clipboard,
    copySecret: (text) => copySecret(text, 1e6),
  };
  return { ...phone, copy: clipboardStore(phone.device).getState().copySecret };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the system is told the lifetime from the settings, and needs no timer of ours', async () => {
  const { device, controls } = createMemoryPhone();
  await settingsStore(device).getState().change({ clipboardClearSeconds: 30 });
  expect(await clipboardStore(device).getState().copySecret('hunter2')).toBe(30);
  controls.sleep(29_000);
  expect(controls.paste()).toEqual({ text: 'hunter2', sensitive: true });
  controls.sleep(1_000);
  expect(controls.paste().text).toBe('');
});

test('a second secret gets its own full time', async () => {
  const { copy, controls } = latePhone();
  await copy('first');
  await jest.advanceTimersByTimeAsync(40_000);
  await copy('second');
  await jest.advanceTimersByTimeAsync(59_000);
  expect(controls.paste().text).toBe('second');
  await jest.advanceTimersByTimeAsync(1_000);
  expect(controls.paste().text).toBe('');
});

test('what the user copied since is spared', async () => {
  const { copy, controls } = latePhone();
  await copy('hunter2');
  controls.copyInAnotherApp('shopping list');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(controls.paste().text).toBe('shopping list');
});

test.each([
  ['the time has passed', (controls) => controls.sleep(60_000)],
  ['the clock was set back', (controls) => controls.setWallClock(0)],
])('returning to the app clears it when %s', async (_, meanwhile) => {
  const { copy, controls } = latePhone();
  await copy('hunter2');
  controls.set({ presence: 'background' });
  meanwhile(controls);
  controls.set({ presence: 'active' });
  await jest.advanceTimersByTimeAsync(0);
  expect(controls.paste().text).toBe('');
});

test('a full disk does not keep it from clearing', async () => {
  const { copy, controls } = latePhone();
  controls.set({ disk: 'full' });
  await copy('hunter2');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(controls.paste().text).toBe('');
});

test('a launch clears what version 1 of the deadline says is overdue', async () => {
  const { device, controls } = createMemoryPhone();
  await device.clipboard.copySecret('hunter2', 1e6);
  controls.preferences.set('clipboard', JSON.stringify(stored));
  clipboardStore(device);
  await jest.advanceTimersByTimeAsync(0);
  expect(controls.paste().text).toBe('');
});
