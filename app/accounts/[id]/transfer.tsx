import type { ReactElement } from 'react';

import { AccountsGate } from '@/components/authenticator/accounts-gate';
import { MissingAccount } from '@/components/authenticator/missing-account';
import { TransferCode } from '@/components/authenticator/transfer-code';
import { useRoutedAccount } from '@/hooks/use-accounts';

export default function TransferAccountRoute(): ReactElement {
  const account = useRoutedAccount();
  return (
    <AccountsGate>
      {account ? <TransferCode key={account.id} token={account} /> : <MissingAccount />}
    </AccountsGate>
  );
}
