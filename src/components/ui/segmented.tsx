import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>(
  props: SegmentedProps<Value>,
): ReactElement {
  const { label, options, value, onChange } = props;
  return (
    <View className="gap-1.5">
      <Text variant="small" tone="muted" className="px-1">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row rounded-input bg-well p-0.5">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              grow
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              className={`min-h-touch grow justify-center rounded-tile border px-1 ${chosen ? 'border-brand bg-card' : 'border-transparent'}`}
            >
              <Text
                variant="label"
                tone={chosen ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.4}
                className="text-center"
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
