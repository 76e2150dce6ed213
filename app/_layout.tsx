import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { Providers } from '@/components/shell/providers';
import { ToastHost } from '@/components/shell/toast-host';
import { SheetHost } from '@/components/ui';
import { useLaunch } from '@/hooks/use-launch';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement | null {
  if (!useLaunch()) return null;
  return (
    <Providers>
      <SheetHost>
        <Stack screenOptions={{ headerShown: false }} />
      </SheetHost>
      <ToastHost />
    </Providers>
  );
}
