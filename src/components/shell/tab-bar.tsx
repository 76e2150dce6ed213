import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { BrandFill, Icon, Text, Touchable } from '@/components/ui';
import { useDevice } from '@/hooks/use-device';
import { useScheme } from '@/theme/use-palette';

const TABS = [
  { name: 'index', icon: 'home', raised: false },
  { name: 'scanner', icon: 'scan', raised: false },
  { name: 'authenticator', icon: 'timer', raised: true },
  { name: 'safe', icon: 'lock-closed', raised: false },
  { name: 'more', icon: 'ellipsis-horizontal', raised: false },
] as const;

interface TabProps {
  tab: (typeof TABS)[number];
  selected: boolean;
  onPress: () => void;
}

function Tab({ tab: { name, icon, raised }, selected, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const tone = selected ? 'accent' : 'muted';
  return (
    <View className={raised ? 'w-24' : 'flex-1'}>
      <Touchable
        role="tab"
        aria-selected={selected}
        onPress={onPress}
        className="h-tabBar items-center justify-end gap-1 pb-2"
      >
        {raised ? (
          <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-full">
            <BrandFill />
            <Icon name={icon} size={26} tone="ink" />
          </View>
        ) : (
          <Icon name={icon} size={22} tone={tone} />
        )}
        <Text
          variant="caption"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          className="shrink-0"
        >
          {t(`tabs.${name}`)}
        </Text>
      </Touchable>
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { system } = useDevice();
  const scheme = useScheme();
  const blurred = Platform.OS === 'ios';
  return (
    <View
      className={`absolute inset-x-0 bottom-0 border-t border-line ${blurred ? '' : 'bg-page'}`}
      style={{ paddingBottom: insets.bottom }}
    >
      {blurred && <BlurView intensity={90} tint={scheme} style={StyleSheet.absoluteFill} />}
      <View role="tablist" className="w-full max-w-readable flex-row self-center">
        {TABS.map((tab) => (
          <Tab
            key={tab.name}
            tab={tab}
            selected={state.routes[state.index]?.name === tab.name}
            onPress={() => {
              system.hapticTick();
              navigation.navigate(tab.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}
