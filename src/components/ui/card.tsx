import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from './touchable';

export const CARD_SURFACE = 'rounded-card border border-line bg-card';

interface CardProps {
  children: ReactNode;
  className?: string;
  onPress?: () => void;
  /** Takes an equal share of its row. */
  grow?: boolean;
}

export function Card({ children, className = '', onPress, grow }: CardProps): ReactElement {
  const surface = `${CARD_SURFACE} p-4 ${className}`;
  if (!onPress) return <View className={`${surface} ${grow ? 'flex-1' : ''}`}>{children}</View>;
  return (
    <Touchable
      className={`${surface} ${grow ? 'grow' : ''}`}
      onPress={onPress}
      pressedScale={0.98}
      grow={grow}
    >
      {children}
    </Touchable>
  );
}
