import type { ReactElement } from 'react';

import { AccountsGate } from '@/components/authenticator/accounts-gate';
import { TrashList } from '@/components/authenticator/trash-list';

export default function TrashRoute(): ReactElement {
  return (
    <AccountsGate>
      <TrashList />
    </AccountsGate>
  );
}
