import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StrengthMeter } from '@/components/passwords/strength-meter';
import { FormField, IconButton, Row } from '@/components/ui';
import type { Safe } from '@/core/kdbx/types';
import type { EntryForm } from '@/core/safe/entry-form';
import { dayTextInMonths } from '@/core/safe/expiry-day';
import { useDevice } from '@/hooks/use-device';
import { useGroupNames } from '@/hooks/use-group-names';

import { Chip } from './chip';
import { GeneratorCard } from './generator-card';
import { GroupSheet } from './group-sheet';

const EXPIRY_MONTHS = [3, 12];

interface InputProps {
  form: UseFormReturn<EntryForm>;
}

export function PasswordInput({ form, safe }: InputProps & { safe: Safe }): ReactElement {
  const { t } = useTranslation('safe');
  const { control, setValue } = form;
  const password = useWatch({ control, name: 'password' });
  const [generating, setGenerating] = useState(false);
  return (
    <>
      <FormField
        secret
        control={control}
        name="password"
        label={t('entry.password')}
        icon="key-outline"
        actions={
          <IconButton
            bare
            tone="accent"
            icon="dice-outline"
            label={t('generator.open')}
            aria-expanded={generating}
            onPress={() => setGenerating(!generating)}
          />
        }
      />
      <StrengthMeter password={safe.resolve(password)} />
      {generating && (
        <GeneratorCard
          onUse={(generated) => {
            setValue('password', generated);
            setGenerating(false);
          }}
        />
      )}
    </>
  );
}

export function GroupInput({ form, safe }: InputProps & { safe: Safe }): ReactElement {
  const { t } = useTranslation('safe');
  const { pathTo } = useGroupNames(safe);
  const groupUuid = useWatch({ control: form.control, name: 'groupUuid' });
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon="folder"
        title={t('entry.group')}
        subtitle={pathTo(groupUuid)}
        lines={2}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <GroupSheet
          safe={safe}
          currentUuid={groupUuid}
          onChoose={(uuid) => form.setValue('groupUuid', uuid)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function ExpiryInput({ form }: InputProps): ReactElement {
  const { t } = useTranslation('safe');
  const { clock } = useDevice();
  const inMonths = (months: number): string => dayTextInMonths(clock.now(), months);
  const example = inMonths(12);
  return (
    <>
      <FormField
        control={form.control}
        name="expires"
        label={t('expiry.label')}
        icon="calendar-outline"
        keyboardType="numbers-and-punctuation"
        hint={t('expiry.hint', { example })}
        explain={() => t('formFaults.invalidDay', { example })}
      />
      <View className="flex-row flex-wrap gap-2">
        {EXPIRY_MONTHS.map((count) => (
          <Chip
            key={count}
            label={t('expiry.inMonths', { count })}
            onPress={() => form.setValue('expires', inMonths(count), { shouldValidate: true })}
          />
        ))}
      </View>
    </>
  );
}
