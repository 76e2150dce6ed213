import type { OpenedSafe, SafeKey } from '@/core/kdbx/types';

import type { EntryForm } from './entry-form';

/**
 * A form that a lock interrupted. It rides in a copy of the safe that stays in memory, so it is
 * exactly as hard to read as the safe is.
 */
export interface SealedDraft {
  bytes: Uint8Array;
  uuid: string;
}

/** Must be called before the key is forgotten. */
export async function sealDraft(
  { safe, key }: Pick<OpenedSafe, 'safe' | 'key'>,
  form: EntryForm,
): Promise<SealedDraft> {
  const carrier = safe.addEntries(safe.rootUuid, [{ password: JSON.stringify(form) }]);
  return { bytes: await key.encrypt(carrier.safe), uuid: carrier.uuids.join() };
}

export async function openDraft(key: SafeKey, { bytes, uuid }: SealedDraft): Promise<EntryForm> {
  const carrier = await key.open(bytes);
  carrier.key.forget();
  return JSON.parse(carrier.safe.entry(uuid)?.password ?? '') as EntryForm;
}
