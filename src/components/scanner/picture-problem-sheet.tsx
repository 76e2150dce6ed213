import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import type { PictureCodes } from '@/hooks/use-picture-codes';

export function PictureProblemSheet({
  problem,
  pick,
  dismissProblem,
}: PictureCodes): ReactElement | null {
  const { t } = useTranslation('scanner');
  if (!problem) return null;
  return (
    <ConfirmSheet
      visible
      title={t(`picture.${problem}.title`)}
      message={t(`picture.${problem}.message`)}
      confirmLabel={t('picture.another')}
      onConfirm={pick}
      onClose={dismissProblem}
    />
  );
}
