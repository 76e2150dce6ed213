import type { Device } from '@/device/device';

import { managedStore } from './managed.store';
import { osStore } from './os.store';

const LOOK_EVERY_MS = 5 * 60_000;

/** Each job keeps its own schedule, so this is cheap to call at any time. */
async function doDueWork(device: Device): Promise<void> {
  // In this order, because a report carries the OS status.
  await osStore(device).getState().checkIfDue();
  await managedStore(device).getState().reportIfDue();
}

/** Does what is due now, on each return to the foreground, and while the app stays open. */
export function keepUpWithDueWork(device: Device): () => void {
  const workIfActive = (): void => {
    if (device.lifecycle.presence() === 'active') void doDueWork(device);
  };
  void doDueWork(device);
  const timer = setInterval(workIfActive, LOOK_EVERY_MS);
  const unsubscribe = device.lifecycle.subscribe(workIfActive);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The background task. Only it notifies: in the open app, Home shows the update. */
export async function runBackgroundWork(device: Device): Promise<void> {
  await doDueWork(device);
  await osStore(device).getState().announceUpdate();
}
