import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ConfirmSheet } from '@/components/ui';
import { type Account, TRASH_DAYS } from '@/core/otp/account-book';
import { useAccountActions, useAccountName, useReportNotSaved } from '@/hooks/use-accounts';
import { useToast } from '@/hooks/use-toast';

export interface AccountSheet {
  kind: 'options' | 'delete';
  account: Account;
}

interface AccountSheetsProps extends AccountSheet {
  onChange: (sheet: AccountSheet | null) => void;
}

/** All that can be done with one account, and the question before it is deleted. */
export function AccountSheets({ kind, account, onChange }: AccountSheetsProps): ReactElement {
  const { t } = useTranslation(['authenticator', 'common']);
  const { change, move, trash, restore } = useAccountActions();
  const reportNotSaved = useReportNotSaved();
  const toast = useToast();
  const name = useAccountName()(account).full;
  const { id, pinned } = account;
  const close = (): void => onChange(null);

  function moveToTrash(): void {
    close();
    const undo = (): void => void restore(id).catch(reportNotSaved);
    const action = { label: t('deleting.undo'), onPress: undo };
    trash(id).then(() => toast(t('deleting.done'), { action }), reportNotSaved);
  }

  if (kind === 'delete') {
    return (
      <ConfirmSheet
        visible
        destructive
        title={t('deleting.title', { name })}
        message={t('deleting.message', { days: TRASH_DAYS })}
        confirmLabel={t('common:delete')}
        onConfirm={moveToTrash}
        onClose={close}
      />
    );
  }
  return (
    <ActionSheet
      visible
      title={name}
      onClose={close}
      actions={[
        {
          label: t('common:edit'),
          icon: 'pencil-outline',
          onPress: () => router.push(`/accounts/${id}/edit`),
        },
        {
          label: t(pinned ? 'options.unpin' : 'options.pin'),
          icon: 'star-outline',
          onPress: () => change(id, { pinned: !pinned }).catch(reportNotSaved),
        },
        {
          label: t('options.moveToTop'),
          icon: 'arrow-up-outline',
          onPress: () => move(id, 'top').catch(reportNotSaved),
        },
        {
          label: t('transfer.title'),
          icon: 'qr-code-outline',
          onPress: () => router.push(`/accounts/${id}/transfer`),
        },
        {
          label: t('common:delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => onChange({ kind: 'delete', account }),
        },
      ]}
    />
  );
}
