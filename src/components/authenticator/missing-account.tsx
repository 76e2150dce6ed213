import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageView, Screen } from '@/components/ui';
import { returnToAccounts } from '@/hooks/use-accounts';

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
        <Button label={t('showAccounts')} onPress={returnToAccounts} />
      </MessageView>
    </Screen>
  );
}
