import { type ShowToast, toastStore } from '@/stores/toast.store';

import { useDeviceStore } from './use-device';

export function useToast(): ShowToast {
  return useDeviceStore(toastStore, (state) => state.show);
}
