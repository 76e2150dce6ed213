import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryFormScreen } from '@/components/safe/entry-form-screen';
import { SafeGate } from '@/components/safe/safe-gate';
import { DiscardGuard, Notice } from '@/components/ui';
import { useEntryDraft } from '@/hooks/use-entry-draft';
import { useGoBack } from '@/hooks/use-go-back';

export default function EditEntryRoute(): ReactElement {
  const { t } = useTranslation('safe');
  // Kept as they came, so that a deep link cannot point a filled form at another entry.
  const [{ id, group }] = useState(useLocalSearchParams<{ id?: string; group?: string }>());
  const draft = useEntryDraft();
  const goBack = useGoBack('/safe');
  const [saved, setSaved] = useState(false);

  useEffect(() => {
    if (saved) goBack();
  }, [saved, goBack]);

  return (
    <>
      <SafeGate whileLocked={draft.sealed && <Notice tone="info" message={t('draft.kept')} />}>
        {(safe) => (
          <EntryFormScreen
            safe={safe}
            uuid={id}
            groupUuid={group}
            draft={draft}
            onSaved={() => setSaved(true)}
          />
        )}
      </SafeGate>
      <DiscardGuard unsaved={draft.unsaved && !saved} />
    </>
  );
}
