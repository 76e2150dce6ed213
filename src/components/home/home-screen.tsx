import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandFill, BrandMark, COLUMN, IconButton, Text, useBottomInset } from '@/components/ui';
import { useAppLocked } from '@/hooks/use-app-locked';
import { useRefreshHealth } from '@/hooks/use-refresh-health';
import { sizes } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

interface HomeScreenProps {
  summary: ReactNode;
  /** The first child overlaps the header's lower edge. */
  children: ReactNode;
}

export function HomeScreen({ summary, children }: HomeScreenProps): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const { refreshing, onRefresh } = useRefreshHealth();
  const { accent } = usePalette();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset() + sizes.edge;
  const [headerHeight, setHeaderHeight] = useState(0);
  const locked = useAppLocked();
  const inFront = useIsFocused() && !locked;

  return (
    <View className="flex-1 bg-page">
      {inFront && <StatusBar style="dark" />}
      <ScrollView
        refreshControl={
          <RefreshControl
            refreshing={refreshing}
            onRefresh={onRefresh}
            progressViewOffset={top}
            tintColor={accent}
            colors={[accent]}
          />
        }
      >
        <View
          className="overflow-hidden rounded-b-sheet bg-brand pb-12"
          style={{ paddingTop: top }}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <BrandFill />
          <View className={`${COLUMN} gap-3 pt-4`}>
            <View className="flex-row items-center gap-2">
              <BrandMark size={32} onBrand />
              <Text role="heading" variant="title" tone="ink" className="flex-1">
                {t('common:appName')}
              </Text>
              <IconButton
                bare
                tone="ink"
                icon="refresh"
                label={t('home.refresh')}
                disabled={refreshing}
                onPress={onRefresh}
              />
            </View>
            {summary}
          </View>
        </View>
        <View className={`${COLUMN} -mt-8 gap-3`} style={{ paddingBottom }}>
          {children}
        </View>
      </ScrollView>
      {/* The header's top stays behind the status bar while the page scrolls under it. */}
      <View className="absolute inset-x-0 top-0 overflow-hidden" style={{ height: top }}>
        <View style={{ height: headerHeight }}>
          <BrandFill />
        </View>
      </View>
    </View>
  );
}
