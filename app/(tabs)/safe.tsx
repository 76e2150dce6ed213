import type { ReactElement } from 'react';

import { GroupScreen } from '@/components/safe/group-screen';
import { SafeGate } from '@/components/safe/safe-gate';

export default function SafeRoute(): ReactElement {
  return <SafeGate>{(safe) => <GroupScreen safe={safe} uuid={safe.rootUuid} />}</SafeGate>;
}
