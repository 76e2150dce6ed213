import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanResult } from '@/components/scan-result/scan-result';
import { Button, MessageView, Screen } from '@/components/ui';
import { useOpenScan } from '@/hooks/use-open-scan';

export default function ScanResultRoute(): ReactElement {
  const { t } = useTranslation('scanner');
  const scan = useOpenScan();
  if (scan) return <ScanResult key={scan.record.id} scan={scan} />;
  return (
    <Screen title={t('result.title')}>
      <MessageView icon="qr-code" title={t('result.none')} message={t('result.noneWhy')}>
        <Button label={t('title')} icon="scan" onPress={() => router.dismissTo('/scanner')} />
      </MessageView>
    </Screen>
  );
}
