import { useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { showUnexpectedError } from '../toast';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { damping: 30, stiffness: 500, mass: 0.6 };

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  accessibilityLabel: string;
  /** While a returned promise is pending, further presses are ignored. A rejection shows a toast. */
  onPress: () => unknown;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that can be pressed. */
export function Touchable({
  onPress,
  pressedScale = 0.96,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactNode {
  const isPendingRef = useRef(false);
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    result.catch(showUnexpectedError).finally(() => {
      isPendingRef.current = false;
    });
  }

  return (
    <AnimatedPressable
      role={role}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
