import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { ImportSession } from '@/stores/import-session';

export function FaultNotice({ fault }: Pick<ImportSession, 'fault'>): ReactElement | null {
  const { t } = useTranslation('authenticator');
  if (!fault) return null;
  return (
    <Notice tone="danger" message={t(fault === 'notSaved' ? fault : `importing.faults.${fault}`)} />
  );
}
