import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageView, Screen } from '@/components/ui';

import { Providers } from './providers';

/** Never shows the error itself, whose message may quote a secret. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Providers>
      <Screen>
        <MessageView
          icon="alert-circle"
          tone="danger"
          title={t('crash.title')}
          message={t('crash.message')}
        >
          <Button label={t('retry')} onPress={retry} />
        </MessageView>
      </Screen>
    </Providers>
  );
}
