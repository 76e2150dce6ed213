import type { ReactElement } from 'react';

import { AccountsGate } from '@/components/authenticator/accounts-gate';
import { GoogleScanner } from '@/components/authenticator/import/google-scanner';
import { ImportSteps } from '@/components/authenticator/import/import-steps';

export default function GoogleImportRoute(): ReactElement {
  return (
    <AccountsGate>
      <ImportSteps Start={GoogleScanner} />
    </AccountsGate>
  );
}
