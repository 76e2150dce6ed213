import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, SwitchRow } from '@/components/ui';
import { type SecretProblem, TYPED_LIMITS } from '@/core/otp/account-form';
import type { AccountControl } from '@/hooks/use-account-form';
import { useOnBackground } from '@/hooks/use-on-background';
import { useOwnerCheck } from '@/hooks/use-owner-check';

import { OwnerSheet } from '../owner-sheet';

/** A stored secret does not reach the input, even masked, until the owner has confirmed. */
const WITHHELD = { value: '•'.repeat(TYPED_LIMITS.secretLength), readOnly: true };

interface SecretFieldProps {
  control: AccountControl;
  isStored: boolean;
  onSubmit: () => void;
}

export function SecretField({ control, isStored, onSubmit }: SecretFieldProps): ReactElement {
  const { t } = useTranslation('authenticator');
  const owner = useOwnerCheck(t('form.revealReason'));
  const [withheld, setWithheld] = useState(isStored);
  // A new field starts masked.
  const [fieldKey, setFieldKey] = useState(0);
  useOnBackground(() => {
    if (!isStored || withheld) return;
    setWithheld(true);
    setFieldKey(fieldKey + 1);
  });

  async function release(): Promise<boolean> {
    const confirmed = await owner.confirm();
    setWithheld(!confirmed);
    return confirmed;
  }

  return (
    <>
      <FormField
        key={fieldKey}
        secret
        control={control}
        name="secret"
        label={t('form.secret')}
        icon="key-outline"
        explain={(problem) => t(`form.secretProblems.${problem as SecretProblem}`)}
        onSubmitEditing={onSubmit}
        {...(withheld && { ...WITHHELD, mayReveal: release })}
      />
      <OwnerSheet check={owner} />
    </>
  );
}

export function HexSwitch({ control }: { control: AccountControl }): ReactElement {
  const { t } = useTranslation('authenticator');
  const { value, onChange } = useController({
    control,
    name: 'isHex',
    rules: { deps: 'secret' },
  }).field;
  return (
    <SwitchRow
      title={t('form.hex')}
      subtitle={t('form.hexHint')}
      value={value}
      onChange={onChange}
    />
  );
}
