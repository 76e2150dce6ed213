import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useGoBack } from '@/hooks/use-go-back';
import { sizes } from '@/theme/tokens';

import { IconButton } from './button';
import { useInTabs } from './insets';
import { Text } from './text';

export interface HeaderProps {
  title: string;
  actions?: ReactNode;
  /** Replaces going back. On a tab it also adds the button. */
  onBack?: () => void;
}

export function Header({ title, actions, onBack }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isTop = useInTabs() && !onBack;
  const { width, fontScale } = useWindowDimensions();
  const isLarge = isTop && width / fontScale >= sizes.roomy;
  return (
    <View className="min-h-touch flex-row items-center gap-2">
      {!isTop && <IconButton icon="chevron-back" label={t('back')} onPress={onBack ?? goBack} />}
      <Text
        role="heading"
        variant={isLarge ? 'title' : 'subheading'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}
