import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, Notice, Segmented } from '@/components/ui';
import { TYPED_LIMITS } from '@/core/otp/account-form';
import { ALGORITHMS, type Token } from '@/core/otp/token';
import type { AccountControl } from '@/hooks/use-account-form';

const TYPES = ['totp', 'hotp'];

interface ChoiceProps {
  control: AccountControl;
  name: 'type' | 'algorithm' | 'digits';
  /** Shown as they are, since they are the names that services use in every language. */
  values: readonly (string | number)[];
}

function Choice({ control, name, values }: ChoiceProps): ReactElement {
  const { t } = useTranslation('authenticator');
  const { value: chosen, onChange } = useController({ control, name }).field;
  const options = values.map((value) => ({ value, label: String(value).toUpperCase() }));
  return (
    <Segmented label={t(`form.${name}`)} options={options} value={chosen} onChange={onChange} />
  );
}

interface CodeSettingsProps {
  control: AccountControl;
  original?: Token;
}

export function CodeSettings({ control, original }: CodeSettingsProps): ReactElement {
  const { t } = useTranslation('authenticator');
  const type = useWatch({ control, name: 'type' });
  if (type === 'steam') return <Notice tone="info" message={t('form.steam')} />;

  const lengths = new Set(TYPED_LIMITS.digits.concat(original?.digits ?? []));
  const step = type === 'hotp' ? 'counter' : 'period';
  return (
    <>
      <Choice control={control} name="type" values={TYPES} />
      <Choice control={control} name="algorithm" values={ALGORITHMS} />
      <Choice control={control} name="digits" values={[...lengths].sort((a, b) => a - b)} />
      <FormField
        key={step}
        control={control}
        name={step}
        label={t(`form.${step}`)}
        icon={step === 'counter' ? 'repeat-outline' : 'time-outline'}
        inputMode="numeric"
        explain={() => t(`form.${step}Problem`, TYPED_LIMITS)}
      />
    </>
  );
}
