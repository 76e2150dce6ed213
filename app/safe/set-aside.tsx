import type { ReactElement } from 'react';

import { SafePage } from '@/components/safe/safe-page';
import { SetAsideScreen } from '@/components/safe/set-aside-screen';

export default function SetAsideRoute(): ReactElement {
  return (
    <SafePage>
      <SetAsideScreen />
    </SafePage>
  );
}
