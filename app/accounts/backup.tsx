import type { ReactElement } from 'react';

import { AccountsGate } from '@/components/authenticator/accounts-gate';
import { BackupSteps } from '@/components/authenticator/backup/backup-steps';

export default function BackupRoute(): ReactElement {
  return (
    <AccountsGate>
      <BackupSteps />
    </AccountsGate>
  );
}
