import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import type { Safe, SafeEntry, SafeGroup } from '@/core/kdbx/types';
import { deletesForGood } from '@/core/safe/entries';
import { useGoBack } from '@/hooks/use-go-back';
import { useSafeActions } from '@/hooks/use-safe-actions';

interface DeleteSheetProps {
  safe: Safe;
  item: SafeEntry | SafeGroup;
  name: string;
  onClose: () => void;
}

/** Asks, deletes what the screen shows, and leaves that screen. */
export function DeleteSheet({ safe, item, name, onClose }: DeleteSheetProps): ReactElement {
  const { t } = useTranslation(['safe', 'common']);
  const { edit } = useSafeActions();
  const goBack = useGoBack('/safe');
  const forGood = deletesForGood(safe, item);
  const count = 'entryCount' in item ? item.entryCount : 0;
  const outcome = t(forGood ? 'remove.forGood' : 'remove.toBin');

  function confirm(): void {
    const remove = (current: Safe): Safe => current.remove(item.uuid);
    onClose();
    goBack();
    if (forGood) void edit(remove, t('remove.deleted'));
    else void edit(remove, t('remove.binned'), (current) => current.restore(item.uuid));
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('remove.question', { name })}
      message={count > 0 ? `${t('remove.contents', { count })} ${outcome}` : outcome}
      confirmLabel={forGood ? t('remove.confirmForGood') : t('common:delete')}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
