import type { ReactElement } from 'react';

import { HealthScreen } from '@/components/safe/health-screen';
import { SafeGate } from '@/components/safe/safe-gate';

export default function PasswordHealthRoute(): ReactElement {
  return <SafeGate>{(safe) => <HealthScreen safe={safe} />}</SafeGate>;
}
