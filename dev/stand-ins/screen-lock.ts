import type { ScreenLock } from '@/device/screen-lock';

import type { PhoneStore } from './phone-state';
import type { SystemUi } from './system-ui';

export function createScreenLock(phone: PhoneStore, systemUi: SystemUi): ScreenLock {
  return {
    isSet: async () => phone.getState().passcodeSet,
    async confirmOwner(reason) {
      if (!phone.getState().passcodeSet) return 'noPasscode';
      phone.setState(({ prompts }) => ({ prompts: [...prompts, reason] }));
      await systemUi.show('prompt');
      return phone.getState().ownerConfirms ? 'confirmed' : 'refused';
    },
  };
}
