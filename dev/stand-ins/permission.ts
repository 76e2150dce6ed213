import type { Permission } from '@/device/permission';

import type { Conditions, PhoneStore } from './phone-state';
import type { SystemUi } from './system-ui';

export function createPermission(
  phone: PhoneStore,
  systemUi: SystemUi,
  name: keyof Conditions & `${string}Permission`,
): Permission {
  return {
    state: async () => phone.getState()[name],
    async request() {
      const before = phone.getState()[name];
      if (before === 'granted' || before === 'blocked') return before;

      await systemUi.show('prompt');
      const { allowsPermissions, platform } = phone.getState();
      // iOS asks once, Android twice.
      const refusal = platform === 'android' && before === 'undetermined' ? 'denied' : 'blocked';
      const answer = allowsPermissions ? 'granted' : refusal;
      phone.setState({ [name]: answer });
      return answer;
    },
  };
}
