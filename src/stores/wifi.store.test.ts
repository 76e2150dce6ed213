import { createMemoryPhone } from '../../dev/stand-ins/memory-phone';
import { startWifiLab } from '../../dev/wifi-lab/lab';
import stored from './fixtures/wifi-checks.v1.json';
import { wifiStore } from './wifi.store';

let lab;
beforeAll(async () => void (lab = await startWifiLab()));
afterAll(() => lab.close());

const phoneWith = (conditions) => createMemoryPhone({ wifiLabUrl: lab.url, ...conditions });
const wifi = (device) => wifiStore(device).getState();

test('version 1 opens, and overlapping runs add one check on top', async () => {
  const { device, controls, relaunch } = phoneWith({ locationPermission: 'granted', ssid: 'Pier' });
  controls.preferences.set('wifi-checks', JSON.stringify(stored));
  await Promise.all([wifi(device).run(), wifi(device).run()]);
  const next = relaunch();
  await wifi(next).load();
  expect(wifi(next).checks).toMatchObject([{ ssid: 'Pier', result: 'safe' }, ...stored.value]);
});

test('a network that changes while the requests are under way is not called safe', async () => {
  const { device, controls } = phoneWith();
  wifiStore(device).subscribe(({ stepsDone }) => {
    if (stepsDone?.length) controls.set({ address: '10.0.0.7' });
  });
  await wifi(device).run();
  expect(wifi(device).checks).toMatchObject([
    { result: 'failed', findings: [{ code: 'networkChanged' }] },
  ]);
});

test('a warning shows even when it cannot be saved', async () => {
  const { device } = phoneWith({ wifiScenario: 'wrongPin', disk: 'full' });
  await wifi(device).run();
  expect(wifi(device)).toMatchObject({ checks: [{ result: 'suspicious' }], problem: 'notSaved' });
});

test('a check that cannot start says so, and can be run again', async () => {
  const { device } = phoneWith();
  jest.spyOn(device.network, 'connection').mockRejectedValueOnce(new Error('No service'));
  await wifi(device).run();
  expect(wifi(device)).toMatchObject({ checks: [], stepsDone: null, problem: 'notRun' });
  await wifi(device).run();
  expect(wifi(device)).toMatchObject({ checks: [{ result: 'safe' }], problem: null });
});

test('the history keeps the last 50 checks', async () => {
  const { device, controls } = phoneWith({ networkKind: 'cellular' });
  for (let time = 1; time <= 52; time++) {
    controls.stopClockAt(time);
    await wifi(device).run();
  }
  const times = wifi(device).checks.map(({ ranAt }) => ranAt);
  expect([times.length, times[0], times.at(-1)]).toEqual([50, 52, 3]);
});
