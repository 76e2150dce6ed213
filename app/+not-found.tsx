import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageView, Screen } from '@/components/ui';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageView
        icon="compass-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
      >
        <Button label={t('notFound.home')} onPress={() => router.replace('/')} />
      </MessageView>
    </Screen>
  );
}
