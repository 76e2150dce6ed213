import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DiscardSheet, FormField, Sheet } from '@/components/ui';
import type { Safe } from '@/core/kdbx/types';
import { nameSchema } from '@/core/safe/safe-forms';
import { useSafeActions } from '@/hooks/use-safe-actions';

interface GroupNameSheetProps {
  title: string;
  name?: string;
  change: (safe: Safe, name: string) => Safe;
  onClose: () => void;
}

export function GroupNameSheet(props: GroupNameSheetProps): ReactElement {
  const { title, name = '', change, onClose } = props;
  const { t } = useTranslation(['safe', 'common']);
  const { edit } = useSafeActions();
  const [leaving, setLeaving] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name },
  });
  const submit = handleSubmit((typed) => {
    onClose();
    return edit((safe) => change(safe, typed.name), t('saved'));
  });

  return (
    <>
      <Sheet
        visible={!leaving}
        title={title}
        onClose={formState.isDirty ? () => setLeaving(true) : onClose}
      >
        <FormField
          autoFocus
          control={control}
          name="name"
          label={t('group.name')}
          icon="folder-outline"
          autoCapitalize="sentences"
          explain={() => t('create.nameRequired')}
          onSubmitEditing={() => submit()}
        />
        <Button label={t('common:save')} onPress={() => submit()} />
      </Sheet>
      <DiscardSheet visible={leaving} onClose={() => setLeaving(false)} onConfirm={onClose} />
    </>
  );
}
