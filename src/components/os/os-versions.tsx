import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Detail } from '@/components/ui';
import { formatDateTime } from '@/hooks/use-dates';
import { useDevice } from '@/hooks/use-device';
import { useOsStatus } from '@/hooks/use-os-status';

export function OsVersions(): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'os' });
  const { installed, latest, checkedAt, words } = useOsStatus();
  const patchLevel = useDevice().system.patchLevel();
  const named = (version: string): string => t('version', { os: words.os, version });
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Detail label={t('installed')} value={named(installed)} />
        </View>
        <View className="flex-1">
          <Detail label={t('latest')} value={latest === null ? t('notKnown') : named(latest)} />
        </View>
      </View>
      {!!patchLevel && <Detail label={t('patchLevel')} value={patchLevel} />}
      <Detail
        label={t('checkedAt')}
        value={checkedAt === null ? t('never') : formatDateTime(checkedAt)}
      />
    </Card>
  );
}
