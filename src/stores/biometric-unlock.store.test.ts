import { biometricUnlockStore } from './biometric-unlock.store';
import {
  everythingStored,
  PASSWORD,
  phoneWithOpenSafe,
  safeOn,
  titlesOn,
} from './testing/safe-phone';

const biometricOn = (device) => biometricUnlockStore(device).getState();

async function phoneWithBiometricUnlock(platform = 'android') {
  const phone = await phoneWithOpenSafe({ platform });
  await biometricOn(phone.device).enable(phone.safe().session.key.passwordDigest());
  return phone;
}

async function unlockByFinger(device) {
  await safeOn(device).loaded;
  expect(biometricOn(device).enabled).toBe(true);
  return titlesOn(device, { passwordDigest: await biometricOn(device).readDigest() });
}

test.each(['ios', 'android'])(
  'on %s it unlocks, also after a password change',
  async (platform) => {
    const phone = await phoneWithBiometricUnlock(platform);
    expect(everythingStored(phone)).not.toContain(PASSWORD.password);
    const device = phone.relaunch();
    expect(await unlockByFinger(device)).toHaveLength(3);
    await safeOn(device).changePassword(PASSWORD.password, 'battery staple');
    expect(await unlockByFinger(phone.relaunch())).toHaveLength(3);
  },
);

test.each(['changeBiometrics', 'loseKeychain'])(
  'after %s the password still works',
  async (event) => {
    const phone = await phoneWithBiometricUnlock();
    phone.controls[event]();
    const device = phone.relaunch();
    expect(await biometricOn(device).readDigest()).toBeNull();
    expect(biometricOn(device).enabled).toBe(false);
    expect(await titlesOn(device)).toHaveLength(3);
  },
);

test('a cancelled prompt leaves it on', async () => {
  const { device, controls } = await phoneWithBiometricUnlock();
  controls.set({ ownerConfirms: false });
  await expect(biometricOn(device).readDigest()).rejects.toThrow();
  expect(biometricOn(device).enabled).toBe(true);
});

test('a renewal that is refused leaves nothing of the old password, and says so', async () => {
  const { device, controls, safe } = await phoneWithBiometricUnlock();
  controls.set({ ownerConfirms: false });
  await safe().changePassword(PASSWORD.password, 'battery staple');
  expect([biometricOn(device).enabled, controls.state().keychain]).toEqual([false, {}]);
  expect(safe().notices).toEqual(['biometricOff']);
});

test('it does not pass to a safe that takes this one’s place', async () => {
  const { device, controls, safe } = await phoneWithBiometricUnlock();
  await safe().create('Second', 'battery staple');
  expect([biometricOn(device).enabled, controls.state().keychain]).toEqual([false, {}]);
});
