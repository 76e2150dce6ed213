import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageView, Screen } from '@/components/ui';

/** For a route whose entry or group is not in the safe. */
export function GoneScreen(): ReactElement {
  const { t } = useTranslation('safe');
  return (
    <Screen title={t('title')}>
      <MessageView icon="help" tone="muted" title={t('gone.title')} message={t('gone.message')}>
        <Button label={t('gone.toSafe')} onPress={() => router.dismissTo('/safe')} />
      </MessageView>
    </Screen>
  );
}
