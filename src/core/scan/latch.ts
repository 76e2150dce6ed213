/** A code counts as out of view after this long without a sighting. */
const GONE_AFTER_MS = 2_000;
/** How long a camera may take to start and focus. */
const START_UP_MS = 3_000;

export interface Latch {
  /**
   * Notes a sighting. A code is `new` once, then `held` while it stays in view. One that the camera
   * finds still there when it restarts is `lingering`.
   */
  see(text: string): 'new' | 'held' | 'lingering';
  cameraStarted(): void;
  /** Makes every code new again. */
  forget(): void;
}

/** A camera reports a code several times a second. This makes one scan of it. */
export function createLatch(now: () => number): Latch {
  const inView = new Map<string, { until: number; state: 'held' | 'lingering' }>();
  return {
    see(text) {
      for (const [code, { until }] of inView) if (until < now()) inView.delete(code);
      const state = inView.get(text)?.state;
      inView.set(text, { until: now() + GONE_AFTER_MS, state: state ?? 'held' });
      return state ?? 'new';
    },
    forget: () => inView.clear(),
    cameraStarted() {
      const until = now() + START_UP_MS + GONE_AFTER_MS;
      for (const code of inView.keys()) inView.set(code, { until, state: 'lingering' });
    },
  };
}
