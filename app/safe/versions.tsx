import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SafeGate } from '@/components/safe/safe-gate';
import { VersionsScreen } from '@/components/safe/version-screens';

export default function VersionsRoute(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <SafeGate>{(safe) => <VersionsScreen safe={safe} uuid={id} />}</SafeGate>;
}
