import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand';

import { perDevice } from './per-device';
import { savedValue } from './saved-value';
import { settingsStore } from './settings.store';

const copySchema = z.object({ copiedAt: z.number(), clearAt: z.number() }).nullable();
type SecretCopy = z.infer<typeof copySchema>;

interface ClipboardActions {
  /** Resolves with the seconds until the clipboard is cleared. */
  copySecret: (text: string) => Promise<number>;
}

/**
 * The system removes a copied secret by itself, but Android may do so late. So the deadline is also
 * kept here, and checked on a timer, on return to the app and at launch.
 */
export const clipboardStore = perDevice((device) => {
  const { clipboard, clock } = device;
  const settings = settingsStore(device);
  const saved = savedValue(device.preferences, {
    key: 'clipboard',
    version: 1,
    schema: copySchema,
    initial: null,
  });
  const turn = new Mutex();
  let copy: SecretCopy | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function remember(next: SecretCopy): Promise<void> {
    copy = next;
    // With a full disk, the timer and the system still clear it.
    await saved.update(() => next).catch(() => undefined);
  }

  async function clearWhenDue(): Promise<void> {
    clearTimeout(timer);
    if (copy === undefined) copy = await saved.read();
    if (!copy) return;
    const now = clock.now();
    if (now >= copy.copiedAt && now < copy.clearAt) {
      timer = setTimeout(check, copy.clearAt - now);
      return;
    }
    await clipboard.clearSecret();
    await remember(null);
  }

  function check(): void {
    // A failure leaves the deadline in place for the next check.
    turn.runExclusive(clearWhenDue).catch(() => undefined);
  }

  check();
  device.lifecycle.subscribe((presence) => presence === 'active' && check());

  return createStore<ClipboardActions>()(() => ({
    copySecret: (text) =>
      turn.runExclusive(async () => {
        const seconds = settings.getState().clipboardClearSeconds;
        await clipboard.copySecret(text, seconds);
        await remember({ copiedAt: clock.now(), clearAt: clock.now() + seconds * 1000 });
        await clearWhenDue();
        return seconds;
      }),
  }));
});
