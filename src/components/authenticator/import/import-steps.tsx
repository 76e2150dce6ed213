import type { ComponentType, ReactElement } from 'react';

import { useImportSession } from '@/hooks/use-import-session';
import type { ImportSession } from '@/stores/import-session';

import { ImportDone } from './import-done';
import { ReviewList } from './review-list';
import { UnlockForm } from './unlock-form';

/** Every import ends the same way. They differ in how the export is first read. */
export function ImportSteps({
  Start,
}: {
  Start: ComponentType<{ session: ImportSession }>;
}): ReactElement {
  const session = useImportSession();
  const { step } = session;
  switch (step.name) {
    case 'start':
      return <Start session={session} />;
    case 'unlock':
      return <UnlockForm session={session} step={step} />;
    case 'review':
      return <ReviewList session={session} step={step} />;
    case 'done':
      return <ImportDone step={step} />;
  }
}
