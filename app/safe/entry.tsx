import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EntryScreen } from '@/components/safe/entry-screen';
import { SafeGate } from '@/components/safe/safe-gate';

export default function EntryRoute(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <SafeGate>{(safe) => <EntryScreen safe={safe} uuid={id} />}</SafeGate>;
}
