import type { ReactElement } from 'react';

import { AccountsGate } from '@/components/authenticator/accounts-gate';
import { AccountForm } from '@/components/authenticator/form/account-form';
import { parseSetupCode } from '@/core/otp/setup-uri';
import { useIncomingCode } from '@/hooks/use-incoming-code';

export default function NewAccountRoute(): ReactElement {
  const scanned = parseSetupCode(useIncomingCode() ?? '');
  return (
    <AccountsGate>
      <AccountForm original={scanned.ok ? scanned.token : undefined} />
    </AccountsGate>
  );
}
