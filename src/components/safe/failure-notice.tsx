import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { MAX_CONTENT_BYTES, MAX_FILE_BYTES } from '@/core/kdbx/limits';
import { isFileFault, type SafeFailure } from '@/core/safe/failure';

const LIMITS_IN_MB = { file: MAX_FILE_BYTES / 2 ** 20, content: MAX_CONTENT_BYTES / 2 ** 20 };

export function FailureNotice({ failure }: { failure: SafeFailure }): ReactElement {
  const { t } = useTranslation('safe');
  if (!isFileFault(failure)) return <Notice tone="danger" message={t(`failures.${failure}`)} />;
  return (
    <Notice tone="danger" title={t('badFile')} message={t(`fileFaults.${failure}`, LIMITS_IN_MB)} />
  );
}
