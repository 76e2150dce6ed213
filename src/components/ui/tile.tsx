import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/use-palette';

import { Icon, type IconName } from './icon';
import { SOFT_GROUNDS } from './soft-grounds';
import { Text } from './text';

const TILE = 'h-touch w-touch items-center justify-center rounded-tile';
const MONOGRAM_TONES = ['info', 'accent', 'good', 'caution', 'danger'] as const;

export function IconTile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }): ReactElement {
  return (
    <View className={`${TILE} ${SOFT_GROUNDS[tone]}`}>
      <Icon name={icon} size={22} tone={tone} />
    </View>
  );
}

/** A name's first letter, in a colour that stays with that name. */
export function Monogram({ name }: { name: string }): ReactElement {
  const letters = [...name.trim().slice(0, 32)];
  const sum = letters.reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const tone = MONOGRAM_TONES[sum % MONOGRAM_TONES.length] ?? 'accent';
  return (
    <View aria-hidden className={`${TILE} ${SOFT_GROUNDS[tone]}`}>
      <Text variant="subheading" tone={tone} allowFontScaling={false}>
        {letters[0]?.toUpperCase() ?? '?'}
      </Text>
    </View>
  );
}
