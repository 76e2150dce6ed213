import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SafeGate } from '@/components/safe/safe-gate';
import { VersionScreen } from '@/components/safe/version-screens';

export default function VersionRoute(): ReactElement {
  const { id = '', index } = useLocalSearchParams<{ id?: string; index?: string }>();
  return (
    <SafeGate>
      {(safe) => (
        <VersionScreen key={`${id} ${index}`} safe={safe} uuid={id} index={Number(index)} />
      )}
    </SafeGate>
  );
}
