import type { EntrySummary, EntryVersion, Safe, SafeGroup } from '@/core/kdbx/types';
import { readOtpFields } from '@/core/otp/keepass-fields';

export function isExpired({ expiresAt }: { expiresAt: number | null }, now: number): boolean {
  return expiresAt !== null && expiresAt <= now;
}

/** Such a value shows another entry's password, whatever field it stands in. */
export function refersToPassword(safe: Safe, value: string): boolean {
  return safe.resolve(value) !== shownOpenly(safe, value);
}

/** Whether deleting it cannot be undone from the recycle bin. */
export function deletesForGood(safe: Safe, { inRecycleBin }: { inRecycleBin: boolean }): boolean {
  return inRecycleBin || !safe.usesRecycleBin;
}

/** The groups from the root down to this one, both included. */
export function groupTrail(safe: Safe, uuid: string | null): SafeGroup[] {
  const group = uuid === null ? undefined : safe.group(uuid);
  return group ? [...groupTrail(safe, group.parentUuid), group] : [];
}

/** Where an entry or a group may go: not into the recycle bin, nor into itself. */
export function destinationsFor(safe: Safe, movedUuid?: string): SafeGroup[] {
  return safe.groups.filter(
    (group) =>
      !group.inRecycleBin && !groupTrail(safe, group.uuid).some(({ uuid }) => uuid === movedUuid),
  );
}

/** What stands directly in a group. The recycle bin comes last among the groups. */
export function contentsOf(
  safe: Safe,
  uuid: string,
): { groups: SafeGroup[]; entries: EntrySummary[] } {
  return {
    groups: safe.groups
      .filter(({ parentUuid }) => parentUuid === uuid)
      .sort((a, b) => Number(a.inRecycleBin) - Number(b.inRecycleBin)),
    entries: safe.entries.filter(({ groupUuid }) => groupUuid === uuid),
  };
}

/** For a place without a mask: references are resolved, except those to a password. */
export function shownOpenly(safe: Safe, value: string): string {
  return safe.resolve(value, { passwords: false });
}

/** Null for an entry without one-time password fields. */
export function otpOf(safe: Safe, version: EntryVersion): ReturnType<typeof readOtpFields> {
  return readOtpFields((name) => {
    if (name === 'Title') return shownOpenly(safe, version.title);
    if (name === 'UserName') return shownOpenly(safe, version.username);
    const field = version.fields.find((candidate) => candidate.name === name);
    return field && safe.resolve(field.value);
  });
}
