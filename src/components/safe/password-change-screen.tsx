import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NewPasswordFields } from '@/components/passwords/new-password-fields';
import { Button, DiscardGuard, FormField, Notice, Screen } from '@/components/ui';
import { passwordChangeSchema } from '@/core/safe/safe-forms';
import { useDeviceStore } from '@/hooks/use-device';
import { useSafeActions } from '@/hooks/use-safe-actions';
import { useToast } from '@/hooks/use-toast';
import { safeStore } from '@/stores/safe.store';

export function PasswordChangeScreen(): ReactElement {
  const { t } = useTranslation('safe');
  const toast = useToast();
  const { attempt } = useSafeActions();
  const changePassword = useDeviceStore(safeStore, (state) => state.changePassword);
  const [changed, setChanged] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { current: '', password: '', repeated: '' },
  });
  const { isDirty, isSubmitting } = formState;
  const submit = handleSubmit(({ current, password }) =>
    attempt(async () => {
      if (await changePassword(current, password)) {
        toast(t('password.done'));
        setChanged(true);
      } else {
        setError('current', { message: t('failures.wrongCredentials') }, { shouldFocus: true });
      }
    }),
  );
  const submitOnce = (): void => void (isSubmitting || submit());

  useEffect(() => {
    if (changed) router.dismissTo('/safe');
  }, [changed]);

  return (
    <Screen
      title={t('password.title')}
      footer={<Button label={t('password.submit')} busy={isSubmitting} onPress={submitOnce} />}
    >
      <FormField
        secret
        control={control}
        name="current"
        label={t('password.current')}
        icon="lock-closed-outline"
      />
      <NewPasswordFields
        control={control}
        label={t('password.next')}
        repeatLabel={t('password.repeat')}
        onSubmit={submitOnce}
      />
      <Notice tone="info" message={t('password.scope')} />
      <DiscardGuard unsaved={isDirty && !changed} />
    </Screen>
  );
}
