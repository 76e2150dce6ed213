import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Device } from '@/device/device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('The app was started without a device.');
  return device;
}

/** Subscribes to one slice of a store that was made with `perDevice`. */
export function useDeviceStore<State, Slice>(
  storeOf: (device: Device) => StoreApi<State>,
  select: (state: State) => Slice,
): Slice {
  return useStore(storeOf(useDevice()), select);
}
