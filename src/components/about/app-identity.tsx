import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, BrandFill, BrandMark, Text } from '@/components/ui';
import { useDevice } from '@/hooks/use-device';

export function AppIdentity(): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const { appVersion } = useDevice().system;
  return (
    <View className="items-center gap-2 py-3">
      <View className="h-20 w-20 items-center justify-center overflow-hidden rounded-card">
        <BrandFill />
        <BrandMark size={52} onBrand />
      </View>
      <Text variant="title">{t('common:appName')}</Text>
      <Badge label={t('about.version', { version: appVersion })} />
      <Text tone="muted" className="text-center">
        {t('about.tagline')}
      </Text>
    </View>
  );
}
