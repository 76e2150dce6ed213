import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryForm } from '@/core/safe/entry-form';
import type { Session } from '@/core/safe/safe-keeper';
import { openDraft, sealDraft, type SealedDraft } from '@/core/safe/sealed-draft';
import { safeStore } from '@/stores/safe.store';
import { safeIdleWatch } from '@/stores/safe-parts';

import { useDevice } from './use-device';
import { useToast } from './use-toast';

export interface EntryDraft {
  /** Something has been typed and not saved. */
  unsaved: boolean;
  /** It is encrypted, from a lock until shortly after the next unlock. */
  sealed: boolean;
  /** What the form starts from after that unlock. */
  restored: EntryForm | null;
  /** Takes the form at each change, or null when it is as it began. */
  track: (form: EntryForm | null) => void;
}

/**
 * Carries an entry form through an auto-lock, which would otherwise take a password that was just
 * generated while the user is away signing up with it.
 */
export function useEntryDraft(): EntryDraft {
  const { t } = useTranslation('safe');
  const device = useDevice();
  const toast = useToast();
  const typed = useRef<EntryForm | null>(null);
  const sealing = useRef<Promise<SealedDraft | null> | null>(null);
  const [unsaved, setUnsaved] = useState(false);
  const [kept, setKept] = useState<'sealed' | EntryForm | null>(null);

  useEffect(() => {
    const store = safeStore(device);
    function seal(session: Session): void {
      if (typed.current) sealing.current = sealDraft(session, typed.current).catch(() => null);
      typed.current = null;
      setKept(sealing.current && 'sealed');
    }
    async function restore(session: Session): Promise<void> {
      const draft = await sealing.current;
      const form = draft && (await openDraft(session.key, draft).catch(() => null));
      if (store.getState().session !== session) return;
      if (!form) toast(t('draft.lost'), { tone: 'danger' });
      sealing.current = null;
      typed.current = form;
      setUnsaved(form !== null);
      setKept(form);
    }
    return store.subscribe(({ session }, { session: before }) => {
      if (before && !session) seal(before);
      if (session && !before && sealing.current) void restore(session);
    });
  }, [device, t, toast]);

  const track = useCallback(
    (form: EntryForm | null) => {
      if (!safeStore(device).getState().session) return;
      typed.current = form;
      setUnsaved(form !== null);
      safeIdleWatch(device).touch();
    },
    [device],
  );

  return { unsaved, sealed: kept === 'sealed', restored: kept === 'sealed' ? null : kept, track };
}
