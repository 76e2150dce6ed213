import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Screen, StatusCard } from '@/components/ui';
import { returnToAccounts, useAccountActions, useReportNotSaved } from '@/hooks/use-accounts';
import { useDevice } from '@/hooks/use-device';
import type { Backup } from '@/stores/account-backup';

/** The share sheet ends the same way when it is dismissed, so only the user can say that it worked. */
export function BackupReady({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation('authenticator', { keyPrefix: 'backup' });
  const { documents } = useDevice();
  const { recordBackup } = useAccountActions();
  const reportNotSaved = useReportNotSaved();
  const sharing = useMutation({ mutationFn: () => documents.share(backup.fileName, backup.bytes) });
  const wasOffered = sharing.isSuccess;

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          {wasOffered && (
            <Button
              label={t('confirm')}
              onPress={() => recordBackup(backup.revision).then(returnToAccounts, reportNotSaved)}
            />
          )}
          <Button
            label={t(wasOffered ? 'shareAgain' : 'share')}
            icon="share-outline"
            variant={wasOffered ? 'outline' : 'primary'}
            busy={sharing.isPending}
            onPress={() => sharing.mutate()}
          />
        </>
      }
    >
      <StatusCard
        icon="shield-checkmark"
        tone="good"
        title={t('ready')}
        message={t('checked', { count: backup.count })}
      />
      <Notice tone="info" message={t(wasOffered ? 'unsure' : 'where')} />
      {sharing.isError && <Notice tone="danger" message={t('shareFailed')} />}
    </Screen>
  );
}
