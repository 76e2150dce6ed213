import type { ReactElement } from 'react';

import { CreateScreen } from '@/components/safe/create-screen';
import { SafePage } from '@/components/safe/safe-page';

export default function CreateSafeRoute(): ReactElement {
  return (
    <SafePage>
      <CreateScreen />
    </SafePage>
  );
}
