import type { ReactElement } from 'react';

import { Icon, Text, Touchable } from '@/components/ui';

interface ChipProps {
  label: string;
  /** For a screen reader, where the label alone would not tell chips apart. */
  name?: string;
  /** Makes it a checkbox. */
  checked?: boolean;
  onPress: () => void;
}

export function Chip({ label, name, checked, onPress }: ChipProps): ReactElement {
  const isCheckbox = checked !== undefined;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      aria-label={name}
      onPress={onPress}
      className={`min-h-touch flex-row items-center gap-1.5 rounded-full px-3.5 ${checked ? 'bg-accent-soft' : 'bg-well'}`}
    >
      {isCheckbox && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={18}
          tone={checked ? 'accent' : 'muted'}
        />
      )}
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}
