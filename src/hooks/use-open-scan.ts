import { useEffect } from 'react';

import { type OpenScan, scanStore } from '@/stores/scan.store';

import { useDeviceStore } from './use-device';

/** The scan to show. It is forgotten, secrets and all, when the calling screen closes. */
export function useOpenScan(): OpenScan | null {
  const scan = useDeviceStore(scanStore, (state) => state.current);
  const close = useDeviceStore(scanStore, (state) => state.close);
  useEffect(() => (scan ? () => close(scan) : undefined), [close, scan]);
  return scan;
}
