import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, DiscardGuard, FormField, Notice, Screen } from '@/components/ui';
import type { Token } from '@/core/otp/token';
import { useAccountForm } from '@/hooks/use-account-form';

import { CodeSettings } from './code-settings';
import { HexSwitch, SecretField } from './secret-field';

interface AccountFormProps {
  /** Left out for manual entry. */
  original?: Token;
  storedId?: string;
}

export function AccountForm({ original, storedId }: AccountFormProps): ReactElement {
  const { t } = useTranslation(['authenticator', 'common']);
  const { control, submit, status, unsaved, duplicate } = useAccountForm(original, storedId);

  return (
    <Screen
      title={t(storedId ? 'form.editTitle' : 'add.title')}
      footer={
        <>
          {status === 'error' && <Notice tone="danger" message={t('notSaved')} />}
          <Button
            label={t('common:save')}
            busy={status === 'pending' || status === 'success'}
            onPress={submit}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="issuer"
        label={t('form.issuer')}
        icon="business-outline"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="label"
        label={t('form.label')}
        icon="person-outline"
        explain={() => t('form.labelMissing')}
      />
      <SecretField control={control} isStored={storedId !== undefined} onSubmit={submit} />
      {!original && <HexSwitch control={control} />}
      <CodeSettings control={control} original={original} />

      <DiscardGuard unsaved={unsaved} />
      {duplicate && (
        <ConfirmSheet
          visible
          title={t('form.duplicateTitle')}
          message={t('form.duplicateMessage')}
          confirmLabel={t('form.saveAnyway')}
          onConfirm={duplicate.save}
          onClose={duplicate.cancel}
        />
      )}
    </Screen>
  );
}
