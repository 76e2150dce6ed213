import type { ReactElement } from 'react';

import { AccountsGate } from '@/components/authenticator/accounts-gate';
import { ImportSteps } from '@/components/authenticator/import/import-steps';
import { SourceChoice } from '@/components/authenticator/import/source-choice';

export default function ImportRoute(): ReactElement {
  return (
    <AccountsGate>
      <ImportSteps Start={SourceChoice} />
    </AccountsGate>
  );
}
