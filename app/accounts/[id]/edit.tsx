import type { ReactElement } from 'react';

import { AccountsGate } from '@/components/authenticator/accounts-gate';
import { AccountForm } from '@/components/authenticator/form/account-form';
import { MissingAccount } from '@/components/authenticator/missing-account';
import { useRoutedAccount } from '@/hooks/use-accounts';

export default function EditAccountRoute(): ReactElement {
  const account = useRoutedAccount();
  return (
    <AccountsGate>
      {account ? (
        <AccountForm key={account.id} original={account} storedId={account.id} />
      ) : (
        <MissingAccount />
      )}
    </AccountsGate>
  );
}
