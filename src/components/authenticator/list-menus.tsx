import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton } from '@/components/ui';
import { backupState } from '@/core/otp/account-book';
import { useAccountActions, useAccountBook, useReportNotSaved } from '@/hooks/use-accounts';

import { WAYS_TO_ADD } from './no-accounts';

/** The two buttons in the list's header, with their menus. */
export function ListMenus(): ReactElement {
  const { t } = useTranslation('authenticator');
  const book = useAccountBook((whole) => whole);
  const { setHideCodes } = useAccountActions();
  const reportNotSaved = useReportNotSaved();
  const [open, setOpen] = useState<'manage' | 'add' | null>(null);
  const backup = backupState(book);
  const hasAccounts = backup !== 'nothingToBackUp';

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('manage.title')}
        onPress={() => setOpen('manage')}
      />
      <IconButton icon="add" label={t('add.title')} onPress={() => setOpen('add')} />
      <ActionSheet
        visible={open === 'add'}
        title={t('add.title')}
        onClose={() => setOpen(null)}
        actions={WAYS_TO_ADD.map(({ name, icon, route }) => ({
          label: t(`add.${name}`),
          icon,
          onPress: () => router.push(route),
        }))}
      />
      <ActionSheet
        visible={open === 'manage'}
        title={t('manage.title')}
        onClose={() => setOpen(null)}
        actions={[
          hasAccounts && {
            label: t('arrange.title'),
            hint: t('manage.arrangeHint'),
            icon: 'swap-vertical-outline',
            onPress: () => router.push('/accounts/arrange'),
          },
          hasAccounts && {
            label: t(book.hideCodes ? 'manage.showCodes' : 'manage.hideCodes'),
            icon: book.hideCodes ? 'eye-outline' : 'eye-off-outline',
            onPress: () => setHideCodes(!book.hideCodes).catch(reportNotSaved),
          },
          hasAccounts && {
            label: t('backup.title'),
            hint: t(`backup.state.${backup}`),
            icon: 'archive-outline',
            onPress: () => router.push('/accounts/backup'),
          },
          {
            label: t('add.import'),
            icon: 'download-outline',
            onPress: () => router.push('/accounts/import'),
          },
          {
            label: t('trash.title'),
            hint: t('accountCount', { count: book.trash.length }),
            icon: 'trash-outline',
            onPress: () => router.push('/accounts/trash'),
          },
        ]}
      />
    </>
  );
}
