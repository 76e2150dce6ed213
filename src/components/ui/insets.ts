import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme/tokens';

/** Classes that keep content off the screen's edge, and at a readable width on a tablet. */
export const COLUMN = 'w-full max-w-readable self-center px-edge';

export function useInTabs(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The height that the home bar covers, and on a tab the tab bar too. */
export function useBottomInset(): number {
  return useSafeAreaInsets().bottom + (useInTabs() ? sizes.tabBar + sizes.tabRise : 0);
}
