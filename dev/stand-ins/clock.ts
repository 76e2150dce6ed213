import type { Clock } from '@/device/clock';

import type { PhoneStore } from './phone-state';

export interface ClockControls {
  /** The user sets the date and time. Uptime does not notice. */
  setWallClock(milliseconds: number): void;
  /** Sets the date and time, after which only `sleep` moves either clock. */
  stopClockAt(milliseconds: number): void;
  /** Time passes on both clocks while none of the app's timers runs. */
  sleep(milliseconds: number): void;
}

/** Follows `Date`, so the fake clocks of Jest and Playwright move it too. */
export function createClock(phone: PhoneStore): { clock: Clock; controls: ClockControls } {
  const uptime = (): number => {
    const { stoppedAt, sleptMs } = phone.getState();
    return (stoppedAt ?? Date.now()) + sleptMs;
  };
  const setWallClock = (milliseconds: number): void =>
    phone.setState({ wallClockOffsetMs: milliseconds - uptime() });

  return {
    clock: { uptime, now: () => uptime() + phone.getState().wallClockOffsetMs },
    controls: {
      setWallClock,
      stopClockAt(milliseconds) {
        phone.setState(({ stoppedAt }) => ({ stoppedAt: stoppedAt ?? Date.now() }));
        setWallClock(milliseconds);
      },
      sleep: (milliseconds) =>
        phone.setState(({ sleptMs }) => ({ sleptMs: sleptMs + milliseconds })),
    },
  };
}
