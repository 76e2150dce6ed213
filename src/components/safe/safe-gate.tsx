import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusyView, Button, MessageView, Screen } from '@/components/ui';
import type { Safe } from '@/core/kdbx/types';
import { useDeviceStore } from '@/hooks/use-device';
import { safeStore } from '@/stores/safe.store';

import { LockedView } from './locked-view';
import { NoSafeView } from './no-safe-view';
import { SafePage } from './safe-page';

interface SafeGateProps {
  children: (safe: Safe) => ReactNode;
  whileLocked?: ReactNode;
}

function ShutScreen({ whileLocked }: Pick<SafeGateProps, 'whileLocked'>): ReactElement | null {
  const { t } = useTranslation(['safe', 'common']);
  const status = useDeviceStore(safeStore, (state) => state.status);
  const lookAgain = useDeviceStore(safeStore, (state) => state.lookAgain);
  // A password or key file that was entered does not wait behind another screen.
  if (!useIsFocused()) return null;
  return (
    <Screen title={t('title')}>
      {status === 'loading' && <BusyView />}
      {status === 'none' && <NoSafeView />}
      {status === 'locked' && whileLocked}
      {status === 'locked' && <LockedView />}
      {status === 'unreadable' && (
        <MessageView
          icon="alert-circle"
          tone="danger"
          title={t('unreadable.title')}
          message={t('unreadable.message')}
        >
          <Button label={t('common:retry')} onPress={lookAgain} />
        </MessageView>
      )}
    </Screen>
  );
}

/**
 * The only way from a screen to the safe's contents. A lock unmounts everything inside, with its
 * state, and an unlock comes back to the same place.
 */
export function SafeGate({ children, whileLocked }: SafeGateProps): ReactElement {
  const safe = useDeviceStore(safeStore, (state) => state.safe);
  return <SafePage>{safe ? children(safe) : <ShutScreen whileLocked={whileLocked} />}</SafePage>;
}
