import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui';
import { MIN_PASSWORD_LENGTH, type NewPassword } from '@/core/passwords/new-password';

import { StrengthMeter } from './strength-meter';

interface NewPasswordFieldsProps<Values extends NewPassword, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  repeatLabel: string;
  onSubmit?: () => void;
}

/** The fields of `newPasswordSchema`, with a strength meter between them. */
export function NewPasswordFields<Values extends NewPassword, Output>(
  props: NewPasswordFieldsProps<Values, Output>,
): ReactElement {
  const { control, label, repeatLabel, onSubmit } = props;
  const { t } = useTranslation('safe');
  const path = (name: keyof NewPassword): FieldPathByValue<Values, string> =>
    name as FieldPathByValue<Values, string>;
  const password = useWatch({ control, name: path('password') });
  return (
    <>
      <FormField
        secret
        control={control}
        name={path('password')}
        label={label}
        icon="key-outline"
        explain={() => t('newPassword.tooShort', { count: MIN_PASSWORD_LENGTH })}
      />
      <StrengthMeter password={password} />
      <FormField
        secret
        control={control}
        name={path('repeated')}
        label={repeatLabel}
        icon="key-outline"
        explain={() => t('newPassword.mismatch')}
        onSubmitEditing={() => onSubmit?.()}
      />
    </>
  );
}
