import type { Device } from '@/device/device';
import { i18n } from '@/i18n';

import { accountsStore } from './accounts.store';

export interface Backup {
  fileName: string;
  bytes: Uint8Array;
  count: number;
  /** Of the accounts that it holds, for `recordBackup`. */
  revision: number;
}

export async function backUpAccounts(device: Device, password: string): Promise<Backup> {
  const { createBackup } = await import('@/core/imports/backup');
  const { accounts, revision } = accountsStore(device).getState().book;
  const name = i18n.t('backup.databaseName', { ns: 'authenticator' });
  const day = new Date(device.clock.now()).toISOString().slice(0, 10);
  return {
    fileName: `merlon-accounts-${day}.kdbx`,
    bytes: await createBackup(device, { accounts, name, password }),
    count: accounts.length,
    revision,
  };
}
