import { createMemoryPhone } from '../../dev/stand-ins/memory-phone';
import { appLockStore } from './app-lock.store';
import stored from './fixtures/app-lock.v1.json';

jest.useFakeTimers();
const settle = () => jest.advanceTimersByTimeAsync(100);

describe.each(['ios', 'android'])('on %s', (platform) => {
  let phone, controls, device, lock;
  const prompts = () => controls.state().prompts.length;

  /** Answers `promptDue` as the lock screen does. */
  async function launch(conditions = {}) {
    controls.set(conditions);
    device = phone.relaunch();
    lock = appLockStore(device).getState;
    appLockStore(device).subscribe(({ promptDue, unlock }) => promptDue && unlock('Unlock'));
    await settle();
  }

  async function go(presence, conditions = {}) {
    controls.set({ presence, ...conditions });
    await settle();
  }

  beforeEach(async () => {
    phone = createMemoryPhone({ platform });
    controls = phone.controls;
    const item = { name: 'app-lock', access: 'background' };
    await phone.device.keychain.set(item, JSON.stringify(stored));
  });

  test('it asks once at launch and once for each return', async () => {
    await launch();
    expect([lock().status, prompts()]).toEqual(['open', 1]);
    await go('background');
    expect([lock().status, prompts()]).toEqual(['locked', 1]);
    await go('active');
    expect([lock().status, prompts()]).toEqual(['open', 2]);
  });

  test('a refusal leaves it locked without asking again', async () => {
    await launch({ ownerConfirms: false });
    lock().acceptPasscodeRemoval();
    expect([lock().status, prompts()]).toEqual(['locked', 1]);
  });

  test('"inactive" does not lock', async () => {
    await launch();
    await go('inactive');
    expect(lock().status).toBe('open');
  });

  test('its own picker and prompts cost no further question', async () => {
    await launch();
    await device.documents.pick(100);
    await settle();
    await device.camera.permission.request();
    await settle();
    expect([lock().status, prompts()]).toEqual(['open', 1]);
  });

  test('leaving the app from a picker does not keep it open', async () => {
    await launch();
    controls.set({ lingers: true, ownerConfirms: false });
    void device.documents.pick(100);
    await go('background');
    controls.sleep(platform === 'ios' ? 1 : 61_000);
    await go('active', { lingers: false });
    expect(lock().status).toBe('locked');
  });

  test('a confirmation that lands after the user has left does not last', async () => {
    await launch({ ownerConfirms: false });
    await go('background');
    jest.spyOn(device.screenLock, 'confirmOwner').mockResolvedValueOnce('confirmed');
    await lock().unlock('Unlock');
    controls.sleep(61_000);
    await go('active');
    expect(lock().status).toBe('locked');
  });

  test('wiped preferences do not turn it off', async () => {
    await launch();
    await lock().setEnabled(true, 'On');
    controls.preferences.clear();
    await launch({ ownerConfirms: false });
    expect(lock().status).toBe('locked');
  });

  test('only the owner turns it off', async () => {
    await launch();
    for (const ownerConfirms of [false, true]) {
      controls.set({ ownerConfirms });
      await lock().setEnabled(false, 'Off');
      await settle();
      expect(lock()).toMatchObject({ enabled: !ownerConfirms, status: 'open' });
    }
    await launch({ ownerConfirms: false });
    expect(lock().status).toBe('open');
  });

  test('without a passcode it lets the user in, and cannot be turned on', async () => {
    await launch({ passcodeSet: false });
    expect(lock().status).toBe('passcodeRemoved');
    lock().acceptPasscodeRemoval();
    await lock().setEnabled(true, 'On');
    await settle();
    await launch();
    expect(lock()).toMatchObject({ enabled: false, status: 'open' });
  });

  test('an unreadable keychain counts as locked until the setting can be read', async () => {
    controls.loseKeychain();
    await launch({ keychainFails: true, ownerConfirms: false });
    expect(lock().status).toBe('locked');
    controls.set({ keychainFails: false, ownerConfirms: true });
    await lock().unlock('Unlock');
    await settle();
    expect(lock()).toMatchObject({ enabled: false, status: 'open' });
  });
});
