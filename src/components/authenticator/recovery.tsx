import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, MessageView } from '@/components/ui';
import type { SealFault } from '@/core/sealing/sealed-file';
import { useAccountActions, useReportNotSaved } from '@/hooks/use-accounts';
import { useToast } from '@/hooks/use-toast';

export function Recovery({ fault }: { fault: SealFault | 'unavailable' }): ReactElement {
  const { t } = useTranslation(['authenticator', 'common']);
  const { load, startOver } = useAccountActions();
  const reportNotSaved = useReportNotSaved();
  const toast = useToast();
  const [plan, setPlan] = useState<'restore' | 'startEmpty' | null>(null);

  async function retry(): Promise<void> {
    if (!(await load())) toast(t('recovery.stillClosed'), { tone: 'danger' });
  }

  async function carryOut(): Promise<void> {
    setPlan(null);
    await startOver();
    if (plan === 'restore') router.navigate('/accounts/import');
  }

  return (
    <MessageView
      icon="lock-closed-outline"
      tone="danger"
      title={t(`recovery.${fault}.title`)}
      message={t(`recovery.${fault}.message`)}
    >
      {(fault === 'keyLost' || fault === 'damaged') && (
        <>
          <Button label={t('recovery.restore')} onPress={() => setPlan('restore')} />
          <Button
            label={t('recovery.startEmpty')}
            variant="quiet"
            onPress={() => setPlan('startEmpty')}
          />
        </>
      )}
      <Button label={t('common:retry')} variant="outline" onPress={retry} />
      <ConfirmSheet
        visible={plan !== null}
        destructive
        title={t('recovery.confirmTitle')}
        message={t('recovery.confirmMessage')}
        confirmLabel={t('recovery.confirm')}
        onConfirm={() => carryOut().catch(reportNotSaved)}
        onClose={() => setPlan(null)}
      />
    </MessageView>
  );
}
