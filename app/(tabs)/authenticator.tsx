import type { ReactElement } from 'react';

import { AccountList } from '@/components/authenticator/account-list';
import { AccountsGate } from '@/components/authenticator/accounts-gate';

export default function AuthenticatorRoute(): ReactElement {
  return (
    <AccountsGate>
      <AccountList />
    </AccountsGate>
  );
}
