import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandFill, CARD_SURFACE, Icon, Text } from '@/components/ui';

export const SLIDES = [
  { name: 'scan', icon: 'qr-code', left: 'link', right: 'shield-checkmark' },
  { name: 'keep', icon: 'lock-closed', left: 'timer', right: 'key' },
  { name: 'watch', icon: 'phone-portrait-outline', left: 'wifi', right: 'arrow-up-circle' },
] as const;

const SATELLITE = `${CARD_SURFACE} absolute h-16 w-16 items-center justify-center`;

export function Slide({ name, icon, left, right }: (typeof SLIDES)[number]): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'introduction.slides' });
  return (
    <View className="items-center gap-3">
      <View className="mb-5 h-56 w-56 items-center justify-center rounded-full bg-accent-soft">
        <View className="h-32 w-32 items-center justify-center overflow-hidden rounded-full">
          <BrandFill />
          <Icon name={icon} size={60} tone="ink" />
        </View>
        <View className={`${SATELLITE} left-0 top-3`}>
          <Icon name={left} size={30} tone="info" />
        </View>
        <View className={`${SATELLITE} bottom-3 right-0`}>
          <Icon name={right} size={30} tone="good" />
        </View>
      </View>
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.5} className="text-center">
        {t(`${name}.title`)}
      </Text>
      <Text tone="muted" className="text-center">
        {t(`${name}.message`)}
      </Text>
    </View>
  );
}
