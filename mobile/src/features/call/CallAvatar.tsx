import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { RADIUS, WaveMark } from '@/design';

import { CALL_COLORS } from './callColors';
import type { CallSession } from './session/callSession';
import { useAnimationFrame } from './useAnimationFrame';

/** The RMS level of a stressed syllable. */
const FULL_LEVEL = 0.25;
/** The share of the distance to the current level that is covered in each frame. */
const SMOOTHING = 0.25;

/** Nora's mark, with rings that follow the voice of whoever is speaking. */
export function CallAvatar({
  session,
  size,
  isLive,
}: {
  session: CallSession;
  size: number;
  isLive: boolean;
}): ReactNode {
  const level = useSharedValue(0);
  const isMoving = !useReducedMotion() && isLive;
  useAnimationFrame(isMoving, () => {
    const targetLevel = Math.min(1, session.getVoiceLevel() / FULL_LEVEL);
    const difference = targetLevel - level.get();
    if (Math.abs(difference) > 0.005) level.set(level.get() + difference * SMOOTHING);
  });
  const outerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.92 + 0.16 * level.get() }],
  }));
  const innerStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.78 + 0.1 * level.get() }] }));
  const markStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.04 * level.get() }] }));

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Animated.View style={[styles.ring, styles.outerRing, outerStyle]} />
      <Animated.View style={[styles.ring, styles.innerRing, innerStyle]} />
      <Animated.View style={markStyle}>
        <WaveMark size={Math.round(size * 0.66)} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', width: '100%', height: '100%', borderRadius: RADIUS.pill },
  outerRing: { backgroundColor: CALL_COLORS.outerRing },
  innerRing: { backgroundColor: CALL_COLORS.innerRing },
});
