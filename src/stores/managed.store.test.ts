import { startStandInBackend } from '../../dev/backend/stand-in-backend';
import { createMemoryPhone } from '../../dev/stand-ins/memory-phone';
import { enrollingStore } from './enrolling.store';
import stored from './fixtures/managed.v1.json';
import { managedStore } from './managed.store';

const HOUR = 3_600_000;
const managed = (device) => managedStore(device).getState();
const enrolling = (device) => enrollingStore(device).getState();
let backend;

const offer = (device, changes) =>
  enrolling(device).offer(JSON.stringify({ ...backend.enrollmentCode, ...changes }));

async function enrolledPhone(settings = {}, conditions = {}) {
  backend.configure(settings);
  const phone = createMemoryPhone(conditions);
  await offer(phone.device);
  await enrolling(phone.device).agree();
  if (settings.allowUnenroll === false) await enrolling(phone.device).agree();
  await managed(phone.device).reportNow();
  return phone;
}

beforeAll(async () => (backend = await startStandInBackend()));
afterEach(() => backend.reset());
afterAll(() => backend.close());

describe('enrolling', () => {
  test('nothing is sent or stored before the user agrees', async () => {
    const { device, controls } = createMemoryPhone();
    await offer(device);
    expect(enrolling(device).step.name).toBe('question');
    expect([backend.enrollments, controls.filePaths(), controls.state().keychain]).toEqual([
      [],
      [],
      {},
    ]);
  });

  test('a policy that forbids leaving is saved only after a second yes', async () => {
    backend.configure({ allowUnenroll: false });
    const { device, relaunch } = createMemoryPhone();
    await offer(device);
    await Promise.all([enrolling(device).agree(), enrolling(device).agree()]);
    expect(enrolling(device).step.binding.allowUnenroll).toBe(false);

    const next = relaunch();
    await managed(next).reportIfDue();
    expect([managed(next).enrollment, backend.reports]).toEqual([null, []]);
  });

  test('a retry after a lost reply and a power cut asks with the same id', async () => {
    backend.configure({ enrollFailure: 'drop' });
    const { device, powerCut } = createMemoryPhone();
    await offer(device);
    await enrolling(device).agree();
    expect(enrolling(device).step.failure).toBe('unreachable');

    backend.configure({ enrollFailure: null });
    const next = powerCut();
    await offer(next);
    await enrolling(next).agree();
    await managed(next).reportNow();
    expect(enrolling(next).step.name).toBe('enrolled');
    expect(backend.enrollments[1].body).toEqual(backend.enrollments[0].body);
  });

  test('a refusal is named', async () => {
    const { device } = await enrolledPhone({ enrollFailure: 403 });
    expect(enrolling(device).step).toEqual({ name: 'rejected', reason: 'used_token' });
    expect(managed(device).enrollment).toBeNull();
  });

  test('a code is not spent when its id cannot be stored', async () => {
    const { device, controls } = createMemoryPhone();
    await offer(device);
    controls.set({ keychainFails: true });
    await enrolling(device).agree();
    expect([enrolling(device).step.failure, backend.enrollments]).toEqual(['notSaved', []]);
  });

  test('a picture with several codes enrolls with none', async () => {
    const { device } = createMemoryPhone();
    await enrolling(device).offer(JSON.stringify(backend.enrollmentCode), 'another');
    expect(enrolling(device).step.reason).toBe('several');
  });
});

describe('reports', () => {
  test('hold the health values and nothing else', async () => {
    const { device, controls } = await enrolledPhone({}, { platform: 'android', osVersion: '14' });
    const { token, deviceId } = backend.enrollments[0].body;
    expect(backend.reports).toEqual([
      {
        authorization: `Bearer ${token}`,
        body: {
          deviceId,
          platform: 'android',
          osVersion: '14',
          osState: 'unknown',
          patchLevel: '2024-06-05',
          passcodeSet: true,
          wifiResult: null,
          safeState: 'none',
          appVersion: device.system.appVersion,
        },
      },
    ]);
    const outsideKeychain = [...controls.preferences.values(), ...controls.filePaths()].join();
    expect(outsideKeychain).not.toMatch(new RegExp(`${token}|${deviceId}`));
  });

  test.each([
    [null, 'ok', 24],
    [401, 'failed', 24],
    [403, 'failed', 24],
    [503, 'pending', 1],
    ['drop', 'pending', 1],
  ])('failure %s reads %s, and the next is due in %i h', async (reportFailure, state, hours) => {
    const { device, controls } = await enrolledPhone({ reportFailure });
    expect(managed(device).report.state).toBe(state);
    controls.sleep(hours * HOUR - 60_000);
    await managed(device).reportIfDue();
    expect(backend.reports).toHaveLength(1);
    controls.sleep(60_000);
    await managed(device).reportIfDue();
    expect(backend.reports).toHaveLength(2);
  });

  test('go out on a launch, but not each time the system wakes the app', async () => {
    const { relaunch, controls } = await enrolledPhone();
    const next = relaunch();
    controls.set({ presence: 'background' });
    await managed(next).reportIfDue();
    expect(backend.reports).toHaveLength(1);
    controls.set({ presence: 'active' });
    await managed(next).reportIfDue();
    expect(backend.reports).toHaveLength(2);
  });

  test('go out from a locked phone, also after its clock was set back', async () => {
    const { relaunch, controls } = await enrolledPhone();
    const next = relaunch();
    controls.set({ presence: 'background', screenLocked: true });
    controls.setWallClock(0);
    await managed(next).reportIfDue();
    expect(backend.reports).toHaveLength(2);
  });
});

describe('leaving', () => {
  test('a forbidding policy stops leaving and replacing alike, until a reply lifts it', async () => {
    const { device, relaunch } = await enrolledPhone({ allowUnenroll: false });
    await expect(managed(device).unenroll()).rejects.toThrow();
    await offer(device, { token: 'another' });
    expect(enrolling(device).step.reason).toBe('bound');

    backend.configure({ allowUnenroll: true, reportFailure: 403 });
    await managed(device).reportNow();
    const next = relaunch();
    await managed(next).unenroll();
    expect(managed(next).enrollment).toBeNull();
  });

  test('leaves no token behind, even with a report under way', async () => {
    const { device, controls } = await enrolledPhone({ delayMs: 50 });
    await Promise.all([managed(device).reportNow(), managed(device).unenroll()]);
    expect([controls.state().keychain, managed(device).report.delivered]).toEqual([{}, null]);
  });

  test('a fresh install discards what the keychain kept; wiped preferences do not', async () => {
    const { controls, relaunch, reinstall } = await enrolledPhone({ allowUnenroll: false });
    controls.preferences.clear();
    const wiped = relaunch();
    await managed(wiped).load();
    expect(managed(wiped).enrollment.org).toBe('Example Ltd');

    const fresh = reinstall();
    await managed(fresh).load();
    expect(managed(fresh).enrollment).toBeNull();
    expect(controls.state().keychain).not.toHaveProperty('enrollment');
  });

  test('an unreadable keychain is no way out', async () => {
    const { controls, relaunch } = await enrolledPhone({ allowUnenroll: false });
    controls.set({ keychainFails: true });
    const next = relaunch();
    await offer(next, { token: 'another' });
    expect([managed(next).status, enrolling(next).step.reason]).toEqual([
      'unavailable',
      'unavailable',
    ]);
  });
});

test('version 1 of the enrollment and the last report opens', async () => {
  const { device, controls } = createMemoryPhone();
  await device.keychain.set(
    { name: 'enrollment', access: 'background' },
    JSON.stringify(stored.enrollment),
  );
  controls.writeFile(`managed/${stored.enrollment.marker}`, new Uint8Array());
  controls.preferences.set('managed-report', JSON.stringify(stored.report));
  await managed(device).load();
  expect(managed(device)).toMatchObject({
    enrollment: stored.enrollment,
    report: stored.report.value,
  });
});
