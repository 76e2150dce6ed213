import { SafeError } from '@/core/kdbx/errors';
import type { OpenedSafe } from '@/core/kdbx/types';
import type { Device } from '@/device/device';

const CHECK_EVERY_MS = 1000;

/**
 * Tells when the user has been away for too long. Timers stand still in the background and during
 * sleep, so they only prompt a look at the clocks, as do a touch and a return to the app.
 */
export class IdleWatch {
  private readonly listeners = new Set<() => void>();
  private lastUse = { uptime: 0, wall: 0 };

  constructor(
    private readonly device: Pick<Device, 'clock' | 'lifecycle'>,
    private readonly limitMs: () => number,
  ) {}

  /** Starts the time anew, unless it has run out already. */
  readonly touch = (): void => {
    this.check();
    const { clock } = this.device;
    this.lastUse = { uptime: clock.uptime(), wall: clock.now() };
  };

  /** Calls `onIdle` once, unless the returned function is called first. */
  watch(onIdle: () => void): () => void {
    this.touch();
    const timer = setInterval(() => this.check(), CHECK_EVERY_MS);
    const unsubscribe = this.device.lifecycle.subscribe(() => this.check());
    const stop = (): void => {
      clearInterval(timer);
      unsubscribe();
      this.listeners.delete(listener);
    };
    const listener = (): void => {
      stop();
      onIdle();
    };
    this.listeners.add(listener);
    return stop;
  }

  /**
   * Waiting for a key derivation counts as use while the app stays in front. If the user left for
   * too long meanwhile, the safe is locked again before anyone sees it.
   */
  async attend<Opened extends OpenedSafe>(opening: Promise<Opened>): Promise<Opened> {
    let abandoned = false;
    const stop = this.watch(() => (abandoned = true));
    const timer = setInterval(() => {
      if (this.device.lifecycle.presence() === 'active') this.touch();
    }, CHECK_EVERY_MS);
    try {
      const opened = await opening;
      this.check();
      if (!abandoned) return opened;
      opened.key.forget();
      throw new SafeError('locked');
    } finally {
      clearInterval(timer);
      stop();
    }
  }

  private check(): void {
    const { clock } = this.device;
    const idleMs = Math.max(
      clock.uptime() - this.lastUse.uptime,
      Math.abs(clock.now() - this.lastUse.wall),
    );
    if (idleMs >= this.limitMs()) [...this.listeners].forEach((listener) => listener());
  }
}
