import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useDeviceStore } from '@/hooks/use-device';
import { useSafeActions } from '@/hooks/use-safe-actions';
import { safeStore } from '@/stores/safe.store';

export function UnsavedNotice(): ReactElement | null {
  const { t } = useTranslation(['safe', 'common']);
  const { unsaved, save } = useDeviceStore(safeStore, (state) => state);
  const { tellSaved } = useSafeActions();
  if (!unsaved) return null;
  return (
    <Notice tone="danger" title={t('unsaved.title')} message={t('unsaved.message')}>
      <Button
        variant="inset"
        label={t('common:retry')}
        onPress={async () => tellSaved(await save(), t('saved'))}
      />
    </Notice>
  );
}

/** What the user has to be told once about the open safe. */
export function SafeNotices(): ReactElement {
  const { t } = useTranslation('safe');
  const { notices, dismiss } = useDeviceStore(safeStore, (state) => state);
  return (
    <>
      <UnsavedNotice />
      {notices.map((notice) => (
        <Notice
          key={notice}
          tone={notice === 'imported' || notice === 'upgraded' ? 'info' : 'caution'}
          message={t(`notices.${notice}`)}
        >
          <Button variant="inset" label={t('notices.dismiss')} onPress={() => dismiss(notice)} />
        </Notice>
      ))}
    </>
  );
}
