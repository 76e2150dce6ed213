import type { ReactElement } from 'react';

import { AccountsGate } from '@/components/authenticator/accounts-gate';
import { ArrangeList } from '@/components/authenticator/arrange-list';

export default function ArrangeRoute(): ReactElement {
  return (
    <AccountsGate>
      <ArrangeList />
    </AccountsGate>
  );
}
