import { SafeError } from './errors';

/** Cuts long work into slices, between which the screen can draw and answer touches. */
export class Pacer {
  private sliceStart = performance.now();
  private state: 'pacing' | 'hurried' | 'cancelled' = 'pacing';
  private readonly sleepers: (() => void)[] = [];

  /** The default suits work that the user is waiting for: a pause can cost a whole frame. */
  constructor(private readonly sliceMs = 50) {}

  async pauseIfDue(): Promise<void> {
    if (this.state === 'pacing' && performance.now() - this.sliceStart >= this.sliceMs) {
      await new Promise<void>((resolve) => {
        this.sleepers.push(resolve);
        setTimeout(() => this.wake(), 0);
      });
      this.sliceStart = performance.now();
    }
    if (this.state === 'cancelled') throw new SafeError('locked');
  }

  async each<T>(
    items: readonly T[],
    visit: (item: T) => void,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const batch = 100;
    for (let start = 0; start < items.length; start += batch) {
      onProgress?.(start / items.length);
      await this.pauseIfDue();
      items.slice(start, start + batch).forEach((item) => visit(item));
    }
  }

  /** Ends all pauses. Android stops timers in the background, where a save must still finish. */
  hurry(): void {
    this.state = 'hurried';
    this.wake();
  }

  cancel(): void {
    this.state = 'cancelled';
    this.wake();
  }

  private wake(): void {
    this.sleepers.splice(0).forEach((resume) => resume());
  }
}
