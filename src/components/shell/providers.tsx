import '@/i18n';
import '@/theme/global.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeRoot } from './theme-root';

// Nothing waits for a network or outlives its screen: inputs and results may be secrets.
const IMMEDIATE = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export function Providers({ children }: { children: ReactNode }): ReactElement {
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: IMMEDIATE, mutations: IMMEDIATE } }),
  );
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queries}>
          <ThemeRoot>{children}</ThemeRoot>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
