import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EnrollConsent } from '@/components/managed/enroll-consent';
import { CodeScanner } from '@/components/scanner/code-scanner';
import { BusyView, Button, MessageView, Screen } from '@/components/ui';
import { useDeviceStore } from '@/hooks/use-device';
import { enrollingStore } from '@/stores/enrolling.store';

export default function EnrollRoute(): ReactElement {
  const { t } = useTranslation('managed');
  const { step, offer, reset } = useDeviceStore(enrollingStore, (state) => state);

  useEffect(() => reset, [reset]);
  useEffect(() => {
    if (step.name === 'enrolled') router.dismissTo('/managed');
  }, [step.name]);

  if (step.name === 'scanning') {
    return (
      <CodeScanner
        title={t('enrollByQr')}
        hint={t('scanHint')}
        onCodes={(texts) => offer(...texts)}
      />
    );
  }
  if (step.name === 'question') return <EnrollConsent question={step} />;
  return (
    <Screen title={t('enrollByQr')}>
      {step.name === 'rejected' ? (
        <MessageView
          icon="close-circle"
          tone="danger"
          title={t('rejected.title')}
          message={t(`rejected.${step.reason}`)}
        >
          <Button label={t('rejected.scanAgain')} variant="outline" onPress={reset} />
        </MessageView>
      ) : (
        <BusyView />
      )}
    </Screen>
  );
}
