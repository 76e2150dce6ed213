import type { PhoneStore } from './phone-state';

export interface SystemUi {
  /**
   * Covers the app with a prompt, or a sheet such as a picker, until the user answers.
   * As on a phone, the app gets the answer a moment before it is active again.
   */
  show(kind: 'prompt' | 'sheet', answer?: Promise<unknown>): Promise<void>;
  isOpen(): boolean;
  /** The user went elsewhere, so the app does not become active by itself. */
  cancelReturn(): void;
}

const PRESENCE_UNDER = {
  ios: { prompt: 'inactive', sheet: 'active' },
  android: { prompt: 'background', sheet: 'background' },
} as const;

function untilUserAnswers(phone: PhoneStore): Promise<void> {
  return new Promise((resolve) => {
    if (!phone.getState().lingers) return resolve();
    const unsubscribe = phone.subscribe(({ lingers }) => {
      if (lingers) return;
      unsubscribe();
      resolve();
    });
  });
}

export function createSystemUi(phone: PhoneStore): SystemUi {
  let openRequests = 0;
  let returning: ReturnType<typeof setTimeout> | undefined;
  const cancelReturn = (): void => clearTimeout(returning);

  return {
    cancelReturn,
    isOpen: () => openRequests > 0,
    async show(kind, answer) {
      cancelReturn();
      openRequests++;
      phone.setState(({ platform }) => ({ presence: PRESENCE_UNDER[platform][kind] }));
      await Promise.allSettled([answer, untilUserAnswers(phone)]);
      openRequests--;
      returning = setTimeout(() => phone.setState({ presence: 'active' }));
    },
  };
}
