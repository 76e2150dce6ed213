import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, MessageView, Notice } from '@/components/ui';
import { useBiometricUnlock } from '@/hooks/use-biometric-unlock';
import { useCredentials } from '@/hooks/use-credentials';
import { useDeviceStore } from '@/hooks/use-device';
import { safeStore } from '@/stores/safe.store';
import { safeLabelsStore } from '@/stores/safe-labels.store';

import { CredentialsForm } from './credentials-form';
import { useFileActions } from './file-actions';
import { UnsavedNotice } from './notices';

export function LockedView(): ReactElement {
  const { t } = useTranslation('safe');
  const label = useDeviceStore(safeLabelsStore, (state) => state.current);
  const credentials = useCredentials(useDeviceStore(safeStore, (state) => state.unlock));
  const biometric = useBiometricUnlock(credentials, label?.usesKeyFile);
  const { exportFile, importFile, setAside } = useFileActions();
  const [showsOptions, setShowsOptions] = useState(false);

  return (
    <>
      <UnsavedNotice />
      <MessageView
        icon="lock-closed"
        title={t('locked.title')}
        message={
          label?.name ? t('locked.message', { name: label.name }) : t('locked.messageUnnamed')
        }
      >
        {biometric.trouble && (
          <Notice tone="caution" message={t(`biometric.${biometric.trouble}`)} />
        )}
        <CredentialsForm credentials={credentials} expectsKeyFile={label?.usesKeyFile}>
          {biometric.enabled && (
            <Button
              variant="outline"
              icon="finger-print"
              label={t('biometric.unlock')}
              onPress={biometric.unlock}
            />
          )}
        </CredentialsForm>
      </MessageView>
      <Button variant="quiet" label={t('locked.options')} onPress={() => setShowsOptions(true)} />
      <ActionSheet
        visible={showsOptions}
        title={t('locked.options')}
        onClose={() => setShowsOptions(false)}
        actions={[
          exportFile,
          importFile,
          {
            label: t('locked.startAgain'),
            hint: t('locked.startAgainHint'),
            icon: 'refresh',
            onPress: () => router.navigate('/safe/create'),
          },
          setAside,
        ]}
      />
    </>
  );
}
