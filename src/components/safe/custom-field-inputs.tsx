import { type ReactElement, useState } from 'react';
import { useFieldArray, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Detail, FormField, IconButton, Section } from '@/components/ui';
import type { CustomField } from '@/core/kdbx/types';
import { isOtpField } from '@/core/otp/keepass-fields';
import type { EntryForm } from '@/core/safe/entry-form';

import { Chip } from './chip';

interface CustomFieldInputProps {
  form: UseFormReturn<EntryForm>;
  index: number;
  initial: CustomField;
  onRemove: () => void;
}

function CustomFieldInput({ form, index, initial, onRemove }: CustomFieldInputProps): ReactElement {
  const { t } = useTranslation('safe');
  const { control, setValue, getValues } = form;
  const isProtected = useWatch({ control, name: `fields.${index}.isProtected` });
  const [uncovered, setUncovered] = useState(false);
  const numbered = { number: index + 1 };
  const value = getValues(`fields.${index}.value`);
  const masked = (isProtected || isOtpField(initial.name)) && !uncovered;

  return (
    <Card className="gap-3">
      <FormField
        control={control}
        name={`fields.${index}.name`}
        label={t('fields.name', numbered)}
        explain={(fault) =>
          t(fault === 'nameTaken' ? 'formFaults.nameTaken' : 'formFaults.nameRequired')
        }
      />
      {/* A masked input has one line, and would join the lines of a key or a list of codes. */}
      {masked && /[\r\n]/.test(value) ? (
        <Detail
          secret
          label={t('fields.value', numbered)}
          value={value}
          actions={
            <IconButton
              bare
              icon="create-outline"
              label={t('fields.edit', numbered)}
              onPress={() => setUncovered(true)}
            />
          }
        />
      ) : (
        <FormField
          key={String(masked)}
          control={control}
          name={`fields.${index}.value`}
          label={t('fields.value', numbered)}
          secret={masked}
          multiline={!masked}
        />
      )}
      <View className="flex-row items-center justify-between">
        <Chip
          label={t('fields.protect')}
          name={t('fields.protectNumbered', numbered)}
          checked={isProtected}
          onPress={() => setValue(`fields.${index}.isProtected`, !isProtected)}
        />
        <IconButton
          bare
          tone="danger"
          icon="trash-outline"
          label={t('fields.remove', numbered)}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

export function CustomFieldInputs({ form }: Pick<CustomFieldInputProps, 'form'>): ReactElement {
  const { t } = useTranslation('safe');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'fields' });
  return (
    <Section title={t('fields.title')}>
      {fields.map((field, index) => (
        <CustomFieldInput
          key={field.id}
          form={form}
          index={index}
          initial={field}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="quiet"
        icon="add"
        label={t('fields.add')}
        onPress={() => append({ name: '', value: '', isProtected: false })}
      />
    </Section>
  );
}
