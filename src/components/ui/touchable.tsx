import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

// Reanimated skips a spring by itself when the system asks for reduced motion.
const SPRING = { damping: 30, stiffness: 500, mass: 1 };

export interface TouchableProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  pressedScale?: number;
  /** Takes an equal share of its row. `flex-1` in `className` cannot, as it styles the inside. */
  grow?: boolean;
}

export function Touchable({ pressedScale = 0.96, grow, ...rest }: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const spring = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[spring, grow && { flex: 1 }]}>
      <Pressable
        role="button"
        onPressIn={() => scale.set(withSpring(pressedScale, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        {...rest}
      />
    </Animated.View>
  );
}
