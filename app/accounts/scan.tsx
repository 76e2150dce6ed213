import type { ReactElement } from 'react';

import { AccountsGate } from '@/components/authenticator/accounts-gate';
import { SetupScanner } from '@/components/authenticator/setup-scanner';

export default function ScanAccountRoute(): ReactElement {
  return (
    <AccountsGate>
      <SetupScanner />
    </AccountsGate>
  );
}
