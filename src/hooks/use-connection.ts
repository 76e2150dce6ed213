import { useEffect } from 'react';

import type { Device } from '@/device/device';
import type { Connection } from '@/device/network';
import { wifiStore } from '@/stores/wifi.store';

import { useDevice } from './use-device';
import { usePhoneFact } from './use-phone-fact';

const readConnection = ({ network }: Device): Promise<Connection> => network.connection();

/** Also read as a Wi-Fi check goes along, so that its result stands beside the right network. */
export function useConnection(): [connection: Connection | null, readAgain: () => void] {
  const device = useDevice();
  const [connection, readAgain] = usePhoneFact(readConnection);
  useEffect(() => wifiStore(device).subscribe(readAgain), [device, readAgain]);
  useEffect(() => device.network.subscribe(readAgain), [device, readAgain]);
  return [connection, readAgain];
}
