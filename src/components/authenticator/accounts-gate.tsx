import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusyView, Screen } from '@/components/ui';
import { useDeviceStore } from '@/hooks/use-device';
import { useScreenPrivacy } from '@/hooks/use-screen-privacy';
import { accountsStore } from '@/stores/accounts.store';

import { Recovery } from './recovery';

/** Every authenticator screen is private, and is shown only once the accounts are open. */
export function AccountsGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('authenticator');
  const status = useDeviceStore(accountsStore, (state) => state.status);
  useScreenPrivacy();
  if (status === 'ready') return children;
  return (
    <Screen title={t('title')}>
      {status === 'loading' ? <BusyView /> : <Recovery fault={status} />}
    </Screen>
  );
}
