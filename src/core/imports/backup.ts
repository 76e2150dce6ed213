import { createSafe } from '@/core/kdbx/safe-file';
import type { EntryContent, KdbxDevice } from '@/core/kdbx/types';
import type { NewAccount } from '@/core/otp/account-book';
import { plainField, toOtpFields } from '@/core/otp/keepass-fields';

import { BACKUP_FIELDS, keePassUnlocker } from './formats/keepass';

const KEPT = [
  'type',
  'issuer',
  'label',
  'secret',
  'algorithm',
  'digits',
  'period',
  'counter',
  'pinned',
] as const;

interface BackupRequest {
  accounts: NewAccount[];
  /** What KeePass clients call the database. */
  name: string;
  password: string;
}

/** A KDBX file that was opened again with its password, and gave every account back unchanged. */
export async function createBackup(
  device: KdbxDevice,
  { accounts, name, password }: BackupRequest,
): Promise<Uint8Array> {
  const { safe, key } = await createSafe(device, name, password);
  const filled = safe.addEntries(safe.rootUuid, toEntries(accounts)).safe;
  const bytes = await key.encrypt(filled).finally(() => key.forget());

  const { accounts: restored } = await keePassUnlocker(bytes)({ password }, device);
  const isWhole =
    restored.length === accounts.length &&
    accounts.every((account, at) => KEPT.every((part) => account[part] === restored[at]?.[part]));
  if (!isWhole) throw new Error('The backup did not read back as it was written.');
  return bytes;
}

function toEntries(accounts: NewAccount[]): Partial<EntryContent>[] {
  const perIssuer = new Map<string, number>();
  for (const { issuer } of accounts) perIssuer.set(issuer, (perIssuer.get(issuer) ?? 0) + 1);

  return accounts.map((account, index) => {
    const { issuer, label, pinned } = account;
    // keepassxc-cli finds an entry by its title, so two accounts of one service need two titles.
    const isShared = issuer && label && perIssuer.get(issuer) !== 1;
    const title = isShared ? `${issuer} (${label})` : issuer || label;
    const fields = [...toOtpFields(account), plainField(BACKUP_FIELDS.position, `${index + 1}`)];
    if (pinned) fields.push(plainField(BACKUP_FIELDS.pinned, 'true'));
    if (title !== issuer) fields.push(plainField(BACKUP_FIELDS.issuer, issuer));
    return { title, username: label, fields };
  });
}
