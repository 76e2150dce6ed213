import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './button';

interface RevealButtonProps {
  name: string;
  revealed: boolean;
  onChange: (revealed: boolean) => void;
  /** Asked before each reveal, which goes ahead only on true. */
  mayReveal?: () => Promise<boolean>;
}

export function RevealButton(props: RevealButtonProps): ReactElement {
  const { name, revealed, onChange, mayReveal } = props;
  const { t } = useTranslation();
  return (
    <IconButton
      bare
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(revealed ? 'hide' : 'show', { name })}
      onPress={async () => onChange(!revealed && (!mayReveal || (await mayReveal())))}
    />
  );
}
