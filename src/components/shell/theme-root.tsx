import { palettes } from '@merlon/protocol/brand';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useScheme } from '@/theme/use-palette';

/** Gives the colour classes and the navigators the palette of the system's theme. */
export function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const scheme = useScheme();
  const { variables, navigation } = useMemo(() => {
    const palette = palettes[scheme];
    const colors = { ...DefaultTheme.colors, background: palette.page };
    return {
      variables: vars(palette),
      navigation: { ...DefaultTheme, dark: scheme === 'dark', colors },
    };
  }, [scheme]);
  return (
    <ThemeProvider value={navigation}>
      <StatusBar style="auto" />
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </ThemeProvider>
  );
}
