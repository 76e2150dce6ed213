import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import type { OwnerCheck } from '@/hooks/use-owner-check';

/** Takes the place of the passcode on a phone that has none. */
export function OwnerSheet({ check: { answer, reason } }: { check: OwnerCheck }): ReactElement {
  const { t } = useTranslation('authenticator');
  return (
    <ConfirmSheet
      visible={answer !== null}
      title={reason}
      message={t('noPasscode')}
      confirmLabel={t('continue')}
      onConfirm={() => answer?.(true)}
      onClose={() => answer?.(false)}
    />
  );
}
