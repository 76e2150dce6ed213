import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GroupScreen } from '@/components/safe/group-screen';
import { SafeGate } from '@/components/safe/safe-gate';

export default function GroupRoute(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <SafeGate>{(safe) => <GroupScreen safe={safe} uuid={id} />}</SafeGate>;
}
