import { useMutation } from '@tanstack/react-query';

import { osStore } from '@/stores/os.store';
import { wifiStore } from '@/stores/wifi.store';

import { useDeviceStore } from './use-device';

interface HealthRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

export function useRefreshHealth(): HealthRefresh {
  const checkOs = useDeviceStore(osStore, (state) => state.check);
  const checkWifi = useDeviceStore(wifiStore, (state) => state.run);
  const { isPending, mutate } = useMutation({
    mutationFn: () => Promise.all([checkOs(), checkWifi()]),
  });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
