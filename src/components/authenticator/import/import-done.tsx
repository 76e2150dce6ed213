import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Screen, StatusCard } from '@/components/ui';
import { returnToAccounts } from '@/hooks/use-accounts';
import type { DoneStep } from '@/stores/import-session';

export function ImportDone({ step: { count, wasEncrypted } }: { step: DoneStep }): ReactElement {
  const { t } = useTranslation('authenticator');
  return (
    <Screen
      title={t('add.import')}
      onBack={returnToAccounts}
      footer={
        <>
          <Button label={t('showAccounts')} onPress={returnToAccounts} />
          <Button
            label={t('backup.title')}
            variant="outline"
            onPress={() => router.push('/accounts/backup')}
          />
        </>
      }
    >
      <StatusCard
        icon="checkmark-circle"
        tone="good"
        title={t('importing.done.title', { count })}
        message={t('importing.done.message')}
      />
      {!wasEncrypted && <Notice tone="caution" message={t('importing.done.deleteOriginal')} />}
    </Screen>
  );
}
