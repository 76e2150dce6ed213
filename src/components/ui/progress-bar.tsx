import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, usePalette } from '@/theme/use-palette';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'accent' }: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100);
  const backgroundColor = usePalette()[tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 w-full overflow-hidden rounded-full bg-line"
    >
      <View className="h-2 rounded-full" style={{ width: `${percent}%`, backgroundColor }} />
    </View>
  );
}
