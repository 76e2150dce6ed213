import type { Clipboard } from '@/device/clipboard';
import type { Clock } from '@/device/clock';

import type { PhoneStore } from './phone-state';

export interface ClipboardControls {
  /** What another app would paste now. */
  paste(): { text: string; sensitive: boolean };
  copyInAnotherApp(text: string): void;
}

/** The system expires a secret by its own clock, whatever has become of the app and its timers. */
export function createClipboard(
  phone: PhoneStore,
  clock: Clock,
): { clipboard: Clipboard; controls: ClipboardControls } {
  const put = (text: string, expiresAt: number | null = null): void =>
    phone.setState({ clip: { text, expiresAt } });

  return {
    clipboard: {
      copy: async (text) => put(text),
      copySecret: async (text, seconds) => put(text, clock.uptime() + seconds * 1000),
      async clearSecret() {
        if (phone.getState().clip.expiresAt !== null) put('');
      },
    },
    controls: {
      paste() {
        if (clock.uptime() >= (phone.getState().clip.expiresAt ?? Infinity)) put('');
        const { text, expiresAt } = phone.getState().clip;
        return { text, sensitive: expiresAt !== null };
      },
      copyInAnotherApp: (text) => put(text),
    },
  };
}
