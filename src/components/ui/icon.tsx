import Ionicons from '@expo/vector-icons/Ionicons';
import { brand } from '@merlon/protocol/brand';
import type { ReactElement } from 'react';

import { usePalette } from '@/theme/use-palette';

import type { TextTone } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decoration only: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactElement {
  const colors = { ...usePalette(), ink: brand.ink, white: 'white' };
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}
