import type { Lifecycle } from '@/device/lifecycle';

import type { PhoneStore } from './phone-state';
import type { SystemUi } from './system-ui';

/** One run of the app, from its launch until it crashes or is launched again. */
export interface AppProcess {
  alive: boolean;
  /** It crashes in the file call after this many. */
  fileStepsLeft: number;
}

export function assertAlive(app: AppProcess): void {
  if (!app.alive) throw new Error('The app was killed');
}

export function createLifecycle(phone: PhoneStore, systemUi: SystemUi, app: AppProcess): Lifecycle {
  return {
    presence: () => phone.getState().presence,
    systemUiOpen: systemUi.isOpen,
    subscribe: (listener) =>
      phone.subscribe(({ presence }, before) => {
        if (app.alive && presence !== before.presence) listener(presence);
      }),
  };
}
