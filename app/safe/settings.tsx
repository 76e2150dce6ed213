import type { ReactElement } from 'react';

import { SafeGate } from '@/components/safe/safe-gate';
import { SafeSettingsScreen } from '@/components/safe/settings-screen';

export default function SafeSettingsRoute(): ReactElement {
  return <SafeGate>{() => <SafeSettingsScreen />}</SafeGate>;
}
