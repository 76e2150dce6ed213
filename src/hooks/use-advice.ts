import { type Advice, adviceFor } from '@/core/home/advice';
import type { Device } from '@/device/device';
import { accountsStore, selectBackupState, selectNeedsRecovery } from '@/stores/accounts.store';
import { managedStore } from '@/stores/managed.store';
import { osStore } from '@/stores/os.store';
import { safeStore } from '@/stores/safe.store';
import { wifiStore } from '@/stores/wifi.store';

import { useConnection } from './use-connection';
import { useDevice, useDeviceStore } from './use-device';
import { usePasscodeSet, usePhoneFact } from './use-phone-fact';

const readKeptResults = (device: Device): Promise<unknown> =>
  Promise.all([osStore(device).getState().load(), wifiStore(device).getState().load()]);

/** What is worth doing, most urgent first; null until every fact is in. */
export function useAdvice(): Advice[] | null {
  const { clock } = useDevice();
  const [keptResults] = usePhoneFact(readKeptResults);
  const [connection] = useConnection();
  const passcodeSet = usePasscodeSet();
  const wifiChecks = useDeviceStore(wifiStore, (state) => state.checks);
  const os = useDeviceStore(osStore, (state) => state);
  const accounts = useDeviceStore(accountsStore, (state) => state.status);
  const accountsNeedRecovery = useDeviceStore(accountsStore, selectNeedsRecovery);
  const backup = useDeviceStore(accountsStore, selectBackupState);
  const safe = useDeviceStore(safeStore, (state) => state.status);
  const managed = useDeviceStore(managedStore, (state) => state);

  if (!keptResults || !connection || passcodeSet === null) return null;
  if ([accounts, safe, managed.status].includes('loading')) return null;
  return adviceFor({
    now: clock.now(),
    connection,
    passcodeSet,
    wifiChecks,
    os,
    accountsNeedRecovery,
    backup,
    safeUnreadable: safe === 'unreadable',
    reportRefused: managed.enrollment !== null && managed.report.state === 'failed',
  });
}
