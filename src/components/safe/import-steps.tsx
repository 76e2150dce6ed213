import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { BusyView, Button, MessageView, Screen } from '@/components/ui';
import { useCredentials } from '@/hooks/use-credentials';
import { useDeviceStore } from '@/hooks/use-device';
import { useSafeActions } from '@/hooks/use-safe-actions';
import { safeImportStore } from '@/stores/safe-import.store';

import { CredentialsForm } from './credentials-form';
import { FailureNotice } from './failure-notice';
import { ImportChoiceScreen } from './import-choice';

function PasswordStep({ name }: { name: string }): ReactElement {
  const { t } = useTranslation('safe');
  const credentials = useCredentials(useDeviceStore(safeImportStore, (state) => state.unlock));
  return (
    <MessageView icon="document-lock" title={name} message={t('import.enterPassword')}>
      <CredentialsForm credentials={credentials} />
    </MessageView>
  );
}

export function ImportSteps(): ReactElement {
  const { t } = useTranslation('safe');
  const { attempt } = useSafeActions();
  const { step, pick, cancel } = useDeviceStore(safeImportStore, (state) => state);

  useEffect(() => cancel, [cancel]);
  useEffect(() => {
    if (step.kind === 'done') router.dismissTo('/safe');
  }, [step.kind]);

  if (step.kind === 'choice') return <ImportChoiceScreen choice={step} />;
  return (
    <Screen title={t('import.title')}>
      {step.kind === 'reading' && (
        <BusyView message={t('import.opening', { name: step.file.name })} />
      )}
      {step.kind === 'saving' && <BusyView message={t('import.saving')} />}
      {step.kind === 'password' && <PasswordStep name={step.file.name} />}
      {(step.kind === 'idle' || step.kind === 'refused') && (
        <MessageView icon="download-outline" title={t('import.start')} message={t('import.intro')}>
          {step.kind === 'refused' && <FailureNotice failure={step.failure} />}
          <Button
            label={t(step.kind === 'idle' ? 'import.choose' : 'import.chooseAnother')}
            onPress={() => attempt(pick)}
          />
        </MessageView>
      )}
    </Screen>
  );
}
