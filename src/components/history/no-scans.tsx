import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BusyView, Button, MessageView } from '@/components/ui';
import { useDeviceStore } from '@/hooks/use-device';
import { historyStore } from '@/stores/history.store';

/** Why there are no rows, and what to do about it. */
export function NoScans(): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const { status, records, load } = useDeviceStore(historyStore, (state) => state);
  if (status === 'loading') return <BusyView />;
  if (status === 'unreadable') {
    return (
      <MessageView
        icon="alert-circle"
        tone="danger"
        title={t('history.unreadable')}
        message={t('history.unreadableWhy')}
      >
        <Button label={t('common:retry')} onPress={() => void load()} />
      </MessageView>
    );
  }
  if (records.length > 0) {
    return (
      <MessageView icon="search" title={t('history.noMatch')} message={t('history.noMatchWhy')} />
    );
  }
  return (
    <MessageView icon="time" title={t('history.empty')} message={t('history.emptyWhy')}>
      <Button label={t('title')} icon="scan" onPress={() => router.dismissTo('/scanner')} />
    </MessageView>
  );
}
