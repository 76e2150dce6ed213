import type { Lifecycle } from '@/device/lifecycle';

import type { PhoneStore } from './phone-state';

/** One run of the app, from its launch until it crashes or is launched again. */
export interface AppProcess {
  alive: boolean;
  /** It crashes in the file call after this many. */
  fileStepsLeft: number;
}

export function assertAlive(app: AppProcess): void {
  if (!app.alive) throw new Error('The app was killed');
}

export function createLifecycle(phone: PhoneStore, app: AppProcess): Lifecycle {
  return {
    presence: () => phone.getState().presence,
    subscribe: (listener) =>
      phone.subscribe(({ presence }, before) => {
        if (app.alive && presence !== before.presence) listener(presence);
      }),
  };
}
