import type { ReactElement } from 'react';

import { ImportSteps } from '@/components/safe/import-steps';
import { SafePage } from '@/components/safe/safe-page';

export default function ImportSafeRoute(): ReactElement {
  return (
    <SafePage>
      <ImportSteps />
    </SafePage>
  );
}
