import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BusyView, Button, FormField, IconButton, Screen } from '@/components/ui';
import type { Safe } from '@/core/kdbx/types';
import {
  applyForm,
  differs,
  type EntryForm,
  entryFormSchema,
  startingForm,
} from '@/core/safe/entry-form';
import type { EntryDraft } from '@/hooks/use-entry-draft';
import { useSafeActions } from '@/hooks/use-safe-actions';

import { CustomFieldInputs } from './custom-field-inputs';
import { ExpiryInput, GroupInput, PasswordInput } from './entry-inputs';
import { GoneScreen } from './gone-screen';

interface EntryFormScreenProps {
  safe: Safe;
  /** The entry to edit. Without one, a new entry is made in `groupUuid`. */
  uuid?: string;
  groupUuid?: string;
  draft: EntryDraft;
  onSaved: () => void;
}

function Form(props: EntryFormScreenProps & { title: string; before: EntryForm }): ReactElement {
  const { safe, uuid, title, before, onSaved } = props;
  const { restored, track } = props.draft;
  const { t } = useTranslation(['safe', 'common']);
  const { edit } = useSafeActions();
  const form = useForm({
    resolver: zodResolver(entryFormSchema(before, !uuid)),
    defaultValues: restored ?? before,
  });
  const { control, subscribe, formState } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => track(differs(before, values) ? values : null),
      }),
    [subscribe, track, before],
  );

  const submit = form.handleSubmit(async (after) => {
    const change = (current: Safe): Safe => {
      const changed = applyForm(current, before, after, uuid);
      track(null);
      return changed;
    };
    if (await edit(change, t('saved'))) onSaved();
  });
  const save = (): void => void submit();

  return (
    <Screen
      title={title}
      actions={
        <IconButton
          icon="checkmark"
          tone="accent"
          label={t('entry.save')}
          disabled={formState.isSubmitting}
          onPress={save}
        />
      }
      footer={<Button label={t('common:save')} busy={formState.isSubmitting} onPress={save} />}
    >
      <FormField
        control={control}
        name="title"
        label={t('entry.title')}
        icon="bookmark-outline"
        autoCapitalize="sentences"
        explain={() => t('formFaults.titleRequired')}
      />
      <FormField
        control={control}
        name="username"
        label={t('entry.username')}
        icon="person-outline"
        inputMode="email"
      />
      <PasswordInput form={form} safe={safe} />
      <FormField
        control={control}
        name="url"
        label={t('entry.url')}
        icon="globe-outline"
        inputMode="url"
      />
      <FormField multiline control={control} name="notes" label={t('entry.notes')} />
      <GroupInput form={form} safe={safe} />
      <FormField
        control={control}
        name="tags"
        label={t('entry.tags')}
        icon="pricetag-outline"
        hint={t('entry.tagsHint')}
      />
      <ExpiryInput form={form} />
      <CustomFieldInputs form={form} />
    </Screen>
  );
}

export function EntryFormScreen(props: EntryFormScreenProps): ReactElement {
  const { safe, uuid, groupUuid, draft } = props;
  const { t } = useTranslation('safe');
  const [before] = useState(() => startingForm(safe, uuid, groupUuid));
  const title = t(uuid ? 'entry.edit' : 'entry.add');
  if (!before) return <GoneScreen />;
  if (!draft.sealed) return <Form {...props} title={title} before={before} />;
  return (
    <Screen title={title}>
      <BusyView />
    </Screen>
  );
}
