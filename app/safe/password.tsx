import type { ReactElement } from 'react';

import { PasswordChangeScreen } from '@/components/safe/password-change-screen';
import { SafeGate } from '@/components/safe/safe-gate';

export default function PasswordChangeRoute(): ReactElement {
  return <SafeGate>{() => <PasswordChangeScreen />}</SafeGate>;
}
