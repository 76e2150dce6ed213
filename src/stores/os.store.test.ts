import { startStandInBackend } from '../../dev/backend/stand-in-backend';
import { createMemoryPhone } from '../../dev/stand-ins/memory-phone';
import { runBackgroundWork } from './due-work';
import stored from './fixtures/os-status.v1.json';
import { osStore } from './os.store';
import { settingsStore } from './settings.store';

const HOUR_MS = 3_600_000;

let backend;
beforeAll(async () => void (backend = await startStandInBackend()));
afterEach(() => backend.reset());
afterAll(() => backend.close());

const os = (device) => osStore(device).getState();
const phoneWith = (conditions) =>
  createMemoryPhone({ backend: { url: backend.url }, osVersion: '26.1', ...conditions });

test('version 1 opens offline, and is judged against the version now installed', async () => {
  backend.configure({ failure: 'drop' });
  const { device, controls, relaunch } = phoneWith();
  controls.preferences.set('os-status', JSON.stringify(stored));
  await os(device).check();
  const { checkedAt } = stored.value;
  expect(os(device)).toMatchObject({ state: 'update', checkedAt, feed: 'unreachable' });

  controls.set({ osVersion: '26.2' });
  const next = relaunch();
  await os(next).load();
  expect(os(next)).toMatchObject({ state: 'current', installed: '26.2' });
});

test.each([404, 503, 'drop'])('%s leaves a new phone unknown, and still due', async (failure) => {
  backend.configure({ failure });
  const { device } = phoneWith();
  await os(device).checkIfDue();
  expect(os(device).state).toBe('unknown');
  backend.reset();
  await os(device).checkIfDue();
  expect(os(device).state).toBe('update');
});

test('the feed is asked once a day, across restarts, and when the clock goes back', async () => {
  const { controls, relaunch } = phoneWith();
  const asksAfter = async (change) => {
    change();
    await os(relaunch()).checkIfDue();
    return backend.osChecks.length;
  };
  expect(await asksAfter(() => {})).toBe(1);
  expect(await asksAfter(() => controls.sleep(23 * HOUR_MS))).toBe(1);
  expect(await asksAfter(() => controls.sleep(HOUR_MS))).toBe(2);
  expect(await asksAfter(() => controls.setWallClock(0))).toBe(3);
});

test('the background task announces each new version once', async () => {
  const { controls, relaunch } = phoneWith({ notificationsPermission: 'granted' });
  for (const ios of ['26.1', '26.2', '26.2', '26.2.0', '26.3', '26.2']) {
    backend.configure({ latestOs: { ios, android: '16' } });
    controls.sleep(24 * HOUR_MS);
    await runBackgroundWork(relaunch());
  }
  expect(controls.state().notifications.map(({ body }) => body)).toEqual([
    'iOS 26.2 is available. You have 26.1.',
    'iOS 26.3 is available. You have 26.1.',
  ]);
});

test('it waits until both the system and the setting allow it, and never asks', async () => {
  const { device, controls } = phoneWith();
  const { change } = settingsStore(device).getState();
  await runBackgroundWork(device);
  expect(controls.state().notificationsPermission).toBe('undetermined');

  controls.set({ notificationsPermission: 'granted' });
  await change({ notifyOfUpdates: false });
  await runBackgroundWork(device);
  expect(controls.state().notifications).toEqual([]);

  await change({ notifyOfUpdates: true });
  await runBackgroundWork(device);
  expect(controls.state().notifications).toHaveLength(1);
});
