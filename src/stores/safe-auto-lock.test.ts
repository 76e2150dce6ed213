import { safeIdleWatch } from './safe-parts';
import { settingsStore } from './settings.store';
import { PASSWORD, phoneWithLockedSafe, phoneWithOpenSafe } from './testing/safe-phone';

const MINUTE = 60_000;

// The engine pauses on real time-outs.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout', 'nextTick', 'performance'] }));
afterAll(() => jest.useRealTimers());

test('the safe locks after the set time without use, counted from the last touch', async () => {
  const { safe, device } = await phoneWithOpenSafe();
  await settingsStore(device).getState().change({ autoLockMinutes: 2 });
  jest.advanceTimersByTime(1.5 * MINUTE);
  safeIdleWatch(device).touch();
  jest.advanceTimersByTime(2 * MINUTE - 1000);
  expect(safe().status).toBe('unlocked');
  jest.advanceTimersByTime(1000);
  expect(safe()).toMatchObject({ status: 'locked', safe: null, session: null });
});

test.each([
  [4, 'unlocked'],
  [5, 'locked'],
])(
  'back after %i minutes asleep with the clock set back by as much, it is %s',
  async (minutes, status) => {
    const { safe, controls, device } = await phoneWithOpenSafe();
    const leftAt = device.clock.now();
    controls.set({ presence: 'background' });
    controls.sleep(minutes * MINUTE);
    controls.setWallClock(leftAt);
    controls.set({ presence: 'active' });
    expect(safe().status).toBe(status);
  },
);

test('a touch that comes before any timer has run does not revive an overdue safe', async () => {
  const { safe, controls, device } = await phoneWithOpenSafe();
  controls.sleep(6 * MINUTE);
  safeIdleWatch(device).touch();
  expect(safe().status).toBe('locked');
});

test('an unlock that ends long after the user left does not open the safe', async () => {
  const { safe, controls } = await phoneWithLockedSafe();
  const leave = () => {
    controls.set({ presence: 'background' });
    controls.sleep(6 * MINUTE);
  };
  await expect(safe().unlock(PASSWORD, leave)).rejects.toThrow('locked');
  expect(safe().status).toBe('locked');
});

test('a key derivation that the user sits through may take longer than the set time', async () => {
  const { safe } = await phoneWithLockedSafe();
  await safe().unlock(PASSWORD, () => jest.advanceTimersByTime(6 * MINUTE));
  jest.advanceTimersByTime(4 * MINUTE);
  expect(safe().status).toBe('unlocked');
});
