import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListScreen } from '@/components/ui';
import { ClearChecksButton } from '@/components/wifi/clear-checks-button';
import { CurrentCheck } from '@/components/wifi/current-check';
import { PastCheckRow, PastCheckSheet } from '@/components/wifi/past-check';
import type { WifiCheck } from '@/core/wifi/record';
import { useDeviceStore } from '@/hooks/use-device';
import { wifiStore } from '@/stores/wifi.store';

export default function WifiRoute(): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'wifi' });
  const { checks, stepsDone, run } = useDeviceStore(wifiStore, (state) => state);
  const [opened, setOpened] = useState<WifiCheck | null>(null);
  const list = useRef<FlashListRef<WifiCheck>>(null);

  function runInView(): void {
    list.current?.scrollToTop();
    void run();
  }

  return (
    <>
      <ListScreen
        title={t('title')}
        actions={checks.length > 0 && <ClearChecksButton />}
        list={{
          ref: list,
          data: checks,
          keyExtractor: ({ id }) => id,
          ListHeaderComponent: CurrentCheck,
          renderItem: ({ item }) => <PastCheckRow check={item} onPress={() => setOpened(item)} />,
        }}
        footer={<Button label={t('run')} icon="play" busy={!!stepsDone} onPress={runInView} />}
      />
      {opened && <PastCheckSheet check={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
