import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageView, Screen } from '@/components/ui';

export function MissingAccount(): ReactElement {
  const { t } = useTranslation('authenticator');
  return (
    <Screen title={t('title')}>
      <MessageView
        icon="help"
        tone="muted"
        title={t('missing.title')}
        message={t('missing.message')}
      >
        <Button label={t('showAccounts')} onPress={() => router.dismissTo('/authenticator')} />
      </MessageView>
    </Screen>
  );
}
