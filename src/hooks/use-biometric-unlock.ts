import { useState } from 'react';

import { biometricUnlockStore } from '@/stores/biometric-unlock.store';

import type { Credentials } from './use-credentials';
import { useDeviceStore } from './use-device';

interface BiometricUnlock {
  enabled: boolean;
  trouble: 'unconfirmed' | 'lost' | null;
  unlock: () => Promise<void>;
}

/** A face or finger stands in for the password only. A key file is still picked each time. */
export function useBiometricUnlock(credentials: Credentials, usesKeyFile = false): BiometricUnlock {
  const { enabled, readDigest, disable } = useDeviceStore(biometricUnlockStore, (state) => state);
  const [trouble, setTrouble] = useState<BiometricUnlock['trouble']>(null);

  async function unlock(): Promise<void> {
    setTrouble(null);
    const digest = await readDigest().catch(() => undefined);
    if (typeof digest !== 'string') return setTrouble(digest === null ? 'lost' : 'unconfirmed');
    // Left over from before a password change that was cut short.
    if ((await credentials.submit(digest)) === 'wrongCredentials' && !usesKeyFile) {
      await disable();
      credentials.setPassword('');
      setTrouble('lost');
    }
  }

  const hasWhatItNeeds = !usesKeyFile || credentials.keyFileName !== undefined;
  return { enabled: enabled && hasWhatItNeeds, trouble, unlock };
}
