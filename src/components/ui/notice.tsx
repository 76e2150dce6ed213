import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { SOFT_GROUNDS } from './soft-grounds';
import { Text } from './text';

export const TONE_ICONS = {
  good: 'checkmark-circle',
  info: 'information-circle',
  caution: 'warning',
  danger: 'alert-circle',
} as const;

interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  title?: string;
  message: string;
  /** Buttons under the message. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, children }: NoticeProps): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`gap-3 rounded-input p-4 ${SOFT_GROUNDS[tone]}`}
    >
      <View className="flex-row gap-3">
        <Icon name={TONE_ICONS[tone]} tone={tone} />
        <View className="flex-1 gap-0.5">
          {!!title && <Text variant="label">{title}</Text>}
          <Text variant="small">{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
