import { clamp } from '@evenweek/domain';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme';
import { TONES, type Tone } from '../tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };

interface ProgressRingProps {
  /** 0 to 1; more than 1 shows a full ring. */
  fraction: number;
  tone: Tone;
  size: number;
  children?: ReactNode;
}

export function ProgressRing({ fraction, tone, size, children }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = size * 0.11;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const shownFraction = useSharedValue(0);
  useEffect(
    () => shownFraction.set(withTiming(clamp(fraction, 0, 1), FILL_TIMING)),
    [fraction, shownFraction],
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownFraction.get()),
    // An empty arc would still draw its round cap.
    strokeOpacity: shownFraction.get() > 0 ? 1 : 0,
  }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.track} aria-hidden>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[TONES[tone].tint]} />
          <AnimatedCircle
            {...circle}
            stroke={colors[TONES[tone].color]}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  track: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
