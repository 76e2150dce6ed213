import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

// Reanimated skips a spring by itself when the system asks for reduced motion.
const SPRING = { damping: 30, stiffness: 500, mass: 1 };

export interface TouchableProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  pressedScale?: number;
  /** Takes an equal share of its row. `flex-1` in `className` cannot, as it styles the inside. */
  grow?: boolean;
}

export function Touchable(props: TouchableProps): ReactElement {
  const { pressedScale = 0.96, grow, onPress, ...rest } = props;
  const scale = useSharedValue(1);
  const spring = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const justPressed = useRef(false);

  // Taps made while the app is busy arrive together, before a render can disable or remove the
  // button. A second Delete would then erase what the first had put in the recycle bin.
  function pressOnce(event: GestureResponderEvent): void {
    if (justPressed.current) return;
    justPressed.current = true;
    queueMicrotask(() => (justPressed.current = false));
    onPress?.(event);
  }

  return (
    <Animated.View style={[spring, grow && { flex: 1 }]}>
      <Pressable
        role="button"
        onPress={pressOnce}
        onPressIn={() => scale.set(withSpring(pressedScale, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        {...rest}
      />
    </Animated.View>
  );
}
