import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton } from '@/components/ui';
import { useDeviceStore } from '@/hooks/use-device';
import { useToast } from '@/hooks/use-toast';
import { wifiStore } from '@/stores/wifi.store';

export function ClearChecksButton(): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'wifi.history' });
  const toast = useToast();
  const clearHistory = useDeviceStore(wifiStore, (state) => state.clearHistory);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon="trash-outline" label={t('clear')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t('clearTitle')}
        message={t('clearMessage')}
        confirmLabel={t('clearConfirm')}
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          clearHistory().catch(() => toast(t('clearFailed'), { tone: 'danger' }));
        }}
      />
    </>
  );
}
