import { android, native } from './testing/native-side';

import { clipboard } from './clipboard';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { screenLock } from './screen-lock';
import { createScreenPrivacy } from './screen-privacy';

describe('keychain', () => {
  const store = native.ExpoSecureStore;
  const biometric = { name: 'key', access: 'biometric', prompt: 'Unlock' };

  test.each([
    [{ name: 'key', access: 'whenUnlocked' }, { keychainAccessible: store.WHEN_UNLOCKED }],
    [
      { name: 'key', access: 'background' },
      { keychainAccessible: store.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    ],
    [{ name: 'key', access: 'restorable' }, { keychainAccessible: store.AFTER_FIRST_UNLOCK }],
    [
      biometric,
      {
        keychainAccessible: store.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        keychainService: 'biometric',
        requireAuthentication: true,
        authenticationPrompt: 'Unlock',
      },
    ],
  ])('writes, reads and removes %j under the same options', async (item, options) => {
    await keychain.set(item, 'value');
    expect(await keychain.get(item)).toBeNull();
    await keychain.remove(item);
    expect(store.setValueWithKeyAsync).toHaveBeenCalledWith('value', 'key', options);
    expect(store.getValueWithKeyAsync).toHaveBeenCalledWith('key', options);
    expect(store.deleteValueWithKeyAsync).toHaveBeenCalledWith('key', options);
  });

  test('a cancelled prompt is a rejection, never a lost key', async () => {
    store.getValueWithKeyAsync.mockRejectedValueOnce(new Error('User canceled the operation.'));
    const reading = keychain.get(biometric);
    expect(lifecycle.systemUiOpen()).toBe(true);
    await expect(reading).rejects.toThrow('canceled');
    expect(lifecycle.systemUiOpen()).toBe(false);
  });
});

test.each([
  [1, { success: true }, 'confirmed'],
  [3, { success: false, error: 'user_cancel' }, 'refused'],
  [1, { success: false, error: 'not_enrolled' }, 'refused'],
  [0, { success: false, error: android ? 'not_enrolled' : 'passcode_not_set' }, 'noPasscode'],
])('at security level %d, the answer %j means %s', async (level, answer, proof) => {
  native.ExpoLocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);
  native.ExpoLocalAuthentication.authenticateAsync.mockResolvedValueOnce(answer);
  expect(await screenLock.confirmOwner('Unlock')).toBe(proof);
  expect(await screenLock.isSet()).toBe(level > 0);
});

describe('screen privacy', () => {
  const capture = native.ExpoScreenCapture;
  beforeAll(() => jest.useFakeTimers());
  afterAll(() => jest.useRealTimers());

  test('lasts until the last private screen has slid away', async () => {
    const privacy = createScreenPrivacy();
    privacy.hold('list');
    privacy.hold('entry');
    privacy.release('entry');
    await jest.advanceTimersByTimeAsync(0);
    expect(capture.preventScreenCapture).toHaveBeenCalledTimes(1);
    expect(capture.enableAppSwitcherProtection?.mock.calls).toEqual(android ? undefined : [[1]]);
    expect(capture.allowScreenCapture).not.toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
    privacy.release('list');
    privacy.hold('next');
    await jest.runAllTimersAsync();
    privacy.release('next');
    expect(capture.allowScreenCapture).not.toHaveBeenCalled();
    await jest.runAllTimersAsync();
    expect(capture.allowScreenCapture).toHaveBeenCalledTimes(1);
  });

  test('is tried again when the app has no window yet', async () => {
    const privacy = createScreenPrivacy();
    capture.preventScreenCapture.mockRejectedValueOnce(new Error('No key window'));
    privacy.hold('list');
    await jest.runAllTimersAsync();
    expect(capture.preventScreenCapture).toHaveBeenCalledTimes(2);
    privacy.release('list');
  });
});

test("ordinary text ends an earlier secret's countdown, which would wipe it", async () => {
  await clipboard.copySecret('hunter2', 60);
  expect(native.MerlonSystem.copySecret).toHaveBeenCalledWith('hunter2', 60);
  await clipboard.copy('alice');
  expect(native.MerlonSystem.clearSecret).toHaveBeenCalledTimes(1);
});
