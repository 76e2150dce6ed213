import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NewPasswordFields } from '@/components/passwords/new-password-fields';
import { Button, DiscardGuard, Notice, Row, Screen } from '@/components/ui';
import { backupState } from '@/core/otp/account-book';
import { type NewPassword, newPasswordSchema } from '@/core/passwords/new-password';
import { useAccountBook } from '@/hooks/use-accounts';
import { formatDateTime } from '@/hooks/use-dates';
import { useDevice } from '@/hooks/use-device';
import { useOwnerCheck } from '@/hooks/use-owner-check';
import { type Backup, backUpAccounts } from '@/stores/account-backup';

import { NoAccounts } from '../no-accounts';
import { OwnerSheet } from '../owner-sheet';
import { BackupReady } from './backup-ready';

export function BackupSteps(): ReactElement {
  const [backup, setBackup] = useState<Backup | null>(null);
  return backup ? <BackupReady backup={backup} /> : <BackupForm onCreated={setBackup} />;
}

function BackupForm({ onCreated }: { onCreated: (backup: Backup) => void }): ReactElement {
  const { t } = useTranslation('authenticator');
  const device = useDevice();
  const book = useAccountBook((whole) => whole);
  const owner = useOwnerCheck(t('backup.reason'));
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { password: '', repeated: '' },
    resolver: zodResolver(newPasswordSchema),
  });
  const creation = useMutation({
    mutationFn: async ({ password }: NewPassword) => {
      if (await owner.confirm()) onCreated(await backUpAccounts(device, password));
    },
  });
  const submit = handleSubmit((passwords) => creation.isPending || creation.mutate(passwords));
  const state = backupState(book);

  if (state === 'nothingToBackUp') {
    return (
      <Screen title={t('backup.title')}>
        <NoAccounts />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('backup.title')}
      footer={
        <>
          {creation.isError && <Notice tone="danger" message={t('backup.failed')} />}
          <Button label={t('backup.create')} busy={creation.isPending} onPress={() => submit()} />
        </>
      }
    >
      <Row
        icon="archive-outline"
        title={t('accountCount', { count: book.accounts.length })}
        subtitle={
          book.lastBackup ? t('backup.last', { date: formatDateTime(book.lastBackup.at) }) : ''
        }
        badge={{
          label: t(`backup.state.${state}`),
          tone: state === 'current' ? 'good' : 'caution',
        }}
      />
      <Notice tone="info" message={t('backup.about')} />
      <NewPasswordFields
        control={control}
        label={t('backup.password')}
        repeatLabel={t('backup.repeat')}
        onSubmit={submit}
      />
      <OwnerSheet check={owner} />
      <DiscardGuard unsaved={formState.isDirty} />
    </Screen>
  );
}
