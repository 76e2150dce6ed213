import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppLockCover } from '@/components/app-lock/app-lock-cover';
import { Introduction } from '@/components/introduction/introduction';
import { Providers } from '@/components/shell/providers';
import { ToastHost } from '@/components/shell/toast-host';
import { SheetHost } from '@/components/ui';
import { useDeviceStore } from '@/hooks/use-device';
import { useLaunch } from '@/hooks/use-launch';
import { introductionStore } from '@/stores/introduction.store';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement | null {
  const introduction = useDeviceStore(introductionStore, (state) => state);
  if (!useLaunch()) return null;
  return (
    <Providers>
      <AppLockCover>
        <SheetHost>
          {introduction.seen ? (
            <Stack screenOptions={{ headerShown: false }} />
          ) : (
            <Introduction onDone={introduction.finish} />
          )}
        </SheetHost>
        <ToastHost />
      </AppLockCover>
    </Providers>
  );
}
