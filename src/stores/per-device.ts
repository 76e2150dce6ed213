import type { Device } from '@/device/device';

/**
 * Makes a store on first use and keeps it for that device, so that screens, other stores and
 * background work share one, and start-up pays only for the stores it touches.
 */
export function perDevice<Store extends object>(
  create: (device: Device) => Store,
): (device: Device) => Store {
  const stores = new WeakMap<Device, Store>();
  return (device) => {
    const store = stores.get(device) ?? create(device);
    stores.set(device, store);
    return store;
  };
}
