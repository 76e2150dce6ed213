import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NewPasswordFields } from '@/components/passwords/new-password-fields';
import { Button, DiscardGuard, FormField, Notice, Screen } from '@/components/ui';
import { newSafeSchema } from '@/core/safe/safe-forms';
import { useDeviceStore } from '@/hooks/use-device';
import { useSafeActions } from '@/hooks/use-safe-actions';
import { safeStore } from '@/stores/safe.store';

export function CreateScreen(): ReactElement {
  const { t } = useTranslation('safe');
  const { attempt } = useSafeActions();
  const create = useDeviceStore(safeStore, (state) => state.create);
  const hasSafe = useDeviceStore(
    safeStore,
    ({ status }) => status === 'locked' || status === 'unlocked',
  );
  const [created, setCreated] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newSafeSchema),
    defaultValues: { name: '', password: '', repeated: '' },
  });
  const { isDirty, isSubmitting } = formState;
  const submit = handleSubmit(async ({ name, password }) =>
    setCreated(await attempt(() => create(name, password))),
  );
  const submitOnce = (): void => void (isSubmitting || submit());

  useEffect(() => {
    if (created) router.dismissTo('/safe');
  }, [created]);

  return (
    <Screen
      title={t('create.title')}
      footer={<Button label={t('create.submit')} busy={isSubmitting} onPress={submitOnce} />}
    >
      {hasSafe && !created && <Notice tone="info" message={t('create.replaces')} />}
      <FormField
        control={control}
        name="name"
        label={t('create.name')}
        icon="bookmark-outline"
        autoCapitalize="sentences"
        explain={() => t('create.nameRequired')}
      />
      <NewPasswordFields
        control={control}
        label={t('masterPassword')}
        repeatLabel={t('create.repeat')}
        onSubmit={submitOnce}
      />
      <Notice tone="caution" message={t('create.warning')} />
      <DiscardGuard unsaved={isDirty && !created} />
    </Screen>
  );
}
