import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Device } from '@/device/device';

import { useDevice } from './use-device';

/**
 * Something that the user can change outside the app, read again whenever the screen or the app
 * comes to the front. Null while it is not known. `read` must keep its identity between renders.
 */
export function usePhoneFact<Fact>(
  read: (device: Device) => Promise<Fact>,
): [fact: Fact | null, readAgain: () => void] {
  const device = useDevice();
  const [fact, setFact] = useState<Fact | null>(null);
  const readAgain = useCallback(
    () => void read(device).then(setFact, () => setFact(null)),
    [device, read],
  );
  useFocusEffect(
    useCallback(() => {
      readAgain();
      return device.lifecycle.subscribe((presence) => presence === 'active' && readAgain());
    }, [device, readAgain]),
  );
  return [fact, readAgain];
}

const readPasscodeSet = ({ screenLock }: Device): Promise<boolean> => screenLock.isSet();

export function usePasscodeSet(): boolean | null {
  return usePhoneFact(readPasscodeSet)[0];
}
