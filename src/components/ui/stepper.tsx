import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './button';
import type { IconName } from './icon';
import { Row } from './row';

interface StepperProps {
  label: string;
  icon?: IconName;
  value: number;
  /** The value with its unit, such as "5 minutes". */
  valueText: string;
  /** The values on offer, in rising order. */
  steps: readonly number[];
  onChange: (value: number) => void;
}

export function Stepper(props: StepperProps): ReactElement {
  const { label, icon, value, valueText, steps, onChange } = props;
  const { t } = useTranslation();
  const moves = [
    { key: 'decrease', icon: 'remove', to: steps.filter((step) => step < value).pop() },
    { key: 'increase', icon: 'add', to: steps.find((step) => step > value) },
  ] as const;
  return (
    <Row
      title={label}
      subtitle={valueText}
      icon={icon}
      actions={moves.map(({ key, icon: sign, to }) => (
        <IconButton
          key={key}
          bare
          tone="accent"
          icon={`${sign}-circle-outline`}
          label={t(key, { name: label })}
          disabled={to === undefined}
          onPress={() => onChange(to ?? value)}
        />
      ))}
    />
  );
}
