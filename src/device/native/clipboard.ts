import { setStringAsync } from 'expo-clipboard';

import { MerlonSystem } from '../../../modules/merlon-system';
import type { Clipboard } from '../clipboard';

export const clipboard: Clipboard = {
  async copy(text) {
    // In the background Android cannot tell this text from an earlier secret whose time is up.
    await MerlonSystem.clearSecret();
    await setStringAsync(text);
  },
  copySecret: (text, lifetimeSeconds) => MerlonSystem.copySecret(text, lifetimeSeconds),
  clearSecret: () => MerlonSystem.clearSecret(),
};
