import type { EntrySummary, MergePreview, Safe } from '../types';

/** `isUntouched` spares the reading of entries that the merge left exactly as they were. */
export function describeMerge(
  before: Safe,
  merged: Safe,
  isUntouched: (uuid: string) => boolean,
): MergePreview {
  const remaining = new Map(before.entries.map((entry) => [entry.uuid, entry]));
  const added: EntrySummary[] = [];
  const changed: EntrySummary[] = [];
  const recycled: EntrySummary[] = [];

  const versions = (safe: Safe, uuid: string): string =>
    JSON.stringify([safe.entry(uuid), safe.history(uuid)]);
  const differs = (old: EntrySummary, entry: EntrySummary): boolean =>
    entry.groupUuid !== old.groupUuid ||
    entry.inRecycleBin !== old.inRecycleBin ||
    (!isUntouched(old.uuid) && versions(before, old.uuid) !== versions(merged, old.uuid));

  for (const entry of merged.entries) {
    const old = remaining.get(entry.uuid);
    remaining.delete(entry.uuid);
    if (!old) added.push(entry);
    else if (entry.inRecycleBin && !old.inRecycleBin) recycled.push(entry);
    else if (differs(old, entry)) changed.push(entry);
  }

  const goneGroups = before.groups.filter(({ uuid }) => !merged.group(uuid));
  const changedGroups = merged.groups.filter(({ uuid, name, parentUuid }) => {
    const old = before.group(uuid);
    return old?.name !== name || old.parentUuid !== parentUuid;
  });
  return {
    merged,
    added,
    changed,
    deleted: [...recycled, ...remaining.values()],
    groupChanges: goneGroups.length + changedGroups.length,
  };
}
