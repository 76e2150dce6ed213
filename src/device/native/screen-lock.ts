import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { ScreenLock } from '../screen-lock';
import { withSystemUi } from './lifecycle';

// isEnrolledAsync is about biometrics alone, and would turn away a user who has only a passcode.
const isSet = async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

export const screenLock: ScreenLock = {
  isSet,
  async confirmOwner(reason) {
    const { success } = await withSystemUi(() => authenticateAsync({ promptMessage: reason }));
    if (success) return 'confirmed';
    // The error "not_enrolled" means no passcode on Android, but only no face or finger on iOS.
    return (await isSet()) ? 'refused' : 'noPasscode';
  },
};
