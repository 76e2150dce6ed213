import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/use-palette';

import { Icon, type IconName } from './icon';
import { SOFT_GROUNDS } from './soft-grounds';
import { Text } from './text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps): ReactElement {
  return (
    // The outer row keeps the pill from stretching to its parent's width.
    <View className="max-w-full flex-row">
      <View
        className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 ${SOFT_GROUNDS[tone]}`}
      >
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="tag" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
