import { SafeError, type SafeErrorCode } from '@/core/kdbx/errors';
import { openSafe } from '@/core/kdbx/safe-file';
import type { EntrySummary, Safe } from '@/core/kdbx/types';
import { readOtpFields } from '@/core/otp/keepass-fields';
import { readName, renamed } from '@/core/otp/token';

import { ImportError, type ImportFault, type Unlock } from '../export-file';
import { collectRows, type Row } from '../rows';

/** What a backup adds to an entry, since KeePass has no place for it. */
export const BACKUP_FIELDS = {
  position: 'Merlon-Position',
  pinned: 'Merlon-Pinned',
  /** Present where the title had to be something else. */
  issuer: 'Merlon-Issuer',
};

const FAULTS: Partial<Record<SafeErrorCode, ImportFault>> = {
  wrongCredentials: 'wrongPassword',
  invalidKeyFile: 'invalidKeyFile',
  damaged: 'damaged',
  kdfTooCostly: 'tooCostly',
  tooLarge: 'tooLarge',
};

export function keePassError(code: SafeErrorCode): ImportError {
  return new ImportError(FAULTS[code] ?? 'unsupportedKeePass');
}

export function keePassUnlocker(bytes: Uint8Array): Unlock {
  return async (credentials, device) => {
    try {
      const { safe, key } = await openSafe(device, bytes, credentials);
      key.forget();
      return collectRows(safe.entries.map((summary) => readEntry(safe, summary)));
    } catch (error) {
      throw error instanceof SafeError ? keePassError(error.code) : error;
    }
  };
}

function readEntry(safe: Safe, summary: EntrySummary): Row | null {
  const entry = safe.entry(summary.uuid);
  const field = (name: string): string | undefined =>
    entry?.fields.find((candidate) => candidate.name === name)?.value;
  const reading = readOtpFields(field);
  if (!entry || !reading) return null;

  const position = Number(field(BACKUP_FIELDS.position)) || null;
  // A backup's names are literal, while a safe's may refer to another entry's.
  const { title, username } = position ? entry : summary;
  const name = readName({ issuer: field(BACKUP_FIELDS.issuer) ?? title, label: username });
  return {
    // The names inside the field date from its setup, and KeePassXC makes some of them up.
    reading: renamed(reading, (inField) => (name.issuer || name.label ? name : inField)),
    position,
    pinned: field(BACKUP_FIELDS.pinned) === 'true',
    trashed: summary.inRecycleBin,
  };
}
