import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import type { Tone } from '@/theme/use-palette';

interface CountCardProps {
  icon: IconName;
  tone: Tone;
  count: number;
  label: string;
  /** Makes the card one of a set of radio buttons. */
  choice?: { chosen: boolean; choose: () => void };
}

/** Takes an equal share of its row. */
export function CountCard({ icon, tone, count, label, choice }: CountCardProps): ReactElement {
  const surface = `grow items-center gap-0.5 rounded-card border bg-card px-1 py-3 ${choice?.chosen ? 'border-brand' : 'border-line'}`;
  const content = (
    <>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="heading" maxFontSizeMultiplier={1.2}>
        {count.toLocaleString()}
      </Text>
      <Text
        variant={choice?.chosen ? 'tag' : 'caption'}
        tone={choice?.chosen ? 'accent' : 'muted'}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </>
  );
  if (!choice) {
    return (
      <View accessible className={`flex-1 ${surface}`}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      grow
      role="radio"
      aria-checked={choice.chosen}
      onPress={choice.choose}
      className={surface}
    >
      {content}
    </Touchable>
  );
}
