import type { DeviceHealth } from '@merlon/protocol/managed';

import { standingResult } from '@/core/wifi/record';
import type { Device } from '@/device/device';

import { osStore } from './os.store';
import { safeStore } from './safe.store';
import { wifiStore } from './wifi.store';

/** Everything that a managed phone tells its organisation. */
export async function readDeviceHealth(device: Device): Promise<DeviceHealth> {
  const { system, screenLock } = device;
  const [os, wifi, safe] = [osStore(device), wifiStore(device), safeStore(device)];
  await Promise.all([os.getState().load(), wifi.getState().load(), safe.getState().loaded]);
  const { status } = safe.getState();
  return {
    platform: system.platform,
    osVersion: system.osVersion(),
    osState: os.getState().state,
    patchLevel: system.patchLevel() || undefined,
    passcodeSet: await screenLock.isSet(),
    wifiResult: standingResult(wifi.getState().checks),
    safeState: status === 'none' || status === 'unlocked' ? status : 'locked',
    appVersion: system.appVersion,
  };
}
