import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EnrolledStatus } from '@/components/managed/enrolled-status';
import { BusyView, Button, MessageView, Screen } from '@/components/ui';
import { useDeviceStore } from '@/hooks/use-device';
import { managedStore } from '@/stores/managed.store';

export default function ManagedRoute(): ReactElement {
  const { t } = useTranslation(['managed', 'common']);
  const { status, enrollment, load } = useDeviceStore(managedStore, (state) => state);
  return (
    <Screen title={t('title')}>
      {status === 'loading' && <BusyView />}
      {status === 'unavailable' && (
        <MessageView
          icon="alert-circle"
          tone="caution"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
        >
          <Button label={t('common:retry')} onPress={load} />
        </MessageView>
      )}
      {status === 'ready' && !enrollment && (
        <MessageView
          icon="business-outline"
          title={t('notEnrolled.title')}
          message={t('notEnrolled.message')}
        >
          <Button
            label={t('enrollByQr')}
            icon="qr-code"
            onPress={() => router.navigate('/managed/enroll')}
          />
        </MessageView>
      )}
      {enrollment && <EnrolledStatus enrollment={enrollment} />}
    </Screen>
  );
}
