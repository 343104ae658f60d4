import { LinearGradient } from 'expo-linear-gradient';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, IconButton, playHaptic, Row, Text, useTheme } from '@/design';
import { createHorizontalPan } from '@/design/charts/useChartDrag';

interface RulerProps {
  /** Names the quantity in the labels of the step buttons. */
  name: string;
  /** The ruler keeps its own position. Change its `key` to move it. */
  initialTick: number;
  minimumTick: number;
  maximumTick: number;
  formatTick: (tick: number) => string;
  onChange: (tick: number) => void;
}

const TICK_GAP = 9;
const TICKS_PER_SEGMENT = 10;
const SEGMENT_WIDTH = TICK_GAP * TICKS_PER_SEGMENT;
/** Only the segments this near to the needle are mounted. */
const SEGMENT_RADIUS = 4;
const TICK_HEIGHT = 36;
const RULER_HEIGHT = 68;
const DECELERATION = 0.993;
const SNAP_TIMING = { duration: 80 };

/** A segment is centred on its labelled tick. */
const MINOR_TICKS_PATH = Array.from({ length: TICKS_PER_SEGMENT + 1 }, (_, index) => {
  const isHalfway = index % TICKS_PER_SEGMENT === 0;
  return `M${index * TICK_GAP} 8v${isHalfway ? 19 : 12}`;
}).join('');

function Segment({ index, label }: { index: number; label: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.segment, { left: (index - 0.5) * SEGMENT_WIDTH }]}>
      <Svg width={SEGMENT_WIDTH} height={TICK_HEIGHT + 6}>
        <Path
          d={MINOR_TICKS_PATH}
          stroke={colors.fieldBorder}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Path
          d={`M${SEGMENT_WIDTH / 2} 8V${TICK_HEIGHT}`}
          stroke={colors.textMuted}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="captionStrong" color="textMuted" isCentered maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

/** Fades the ends of the tape, where a clipped label would read as another number. */
function EdgeFade(): ReactNode {
  const { surface } = useTheme().colors;
  const transparentSurface = `${surface}00`;
  return (
    <LinearGradient
      colors={[surface, transparentSurface, transparentSurface, surface]}
      locations={[0, 0.22, 0.78, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A tape that slides under a fixed needle. Screen readers use the step buttons beside it. */
export function Ruler({
  name,
  initialTick,
  minimumTick,
  maximumTick,
  formatTick,
  onChange,
}: RulerProps): ReactNode {
  const styles = useStyles();
  const position = useSharedValue(initialTick);
  const [tick, setTick] = useState(initialTick);

  function selectTick(nextTick: number): void {
    playHaptic('selected');
    setTick(nextTick);
    onChange(nextTick);
  }

  function stepBy(tickCount: number): void {
    position.set((current) => clamp(Math.round(current) + tickCount, minimumTick, maximumTick));
  }

  useAnimatedReaction(
    () => Math.round(position.get()),
    (nextTick, previousTick) => {
      if (previousTick !== null && nextTick !== previousTick) scheduleOnRN(selectTick, nextTick);
    },
  );

  const pan = createHorizontalPan()
    .withTestId('ruler-drag')
    .onBegin(() => {
      'worklet';
      cancelAnimation(position);
    })
    .onChange(({ changeX }) => {
      'worklet';
      position.set(clamp(position.get() - changeX / TICK_GAP, minimumTick, maximumTick));
    })
    .onEnd(({ velocityX }) => {
      'worklet';
      position.set(
        withDecay(
          {
            velocity: -velocityX / TICK_GAP,
            deceleration: DECELERATION,
            clamp: [minimumTick, maximumTick],
          },
          (isFinished) => {
            if (isFinished) position.set(withTiming(Math.round(position.get()), SNAP_TIMING));
          },
        ),
      );
    });
  const tapeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * TICK_GAP }],
  }));

  const firstSegment = Math.round(tick / TICKS_PER_SEGMENT) - SEGMENT_RADIUS;
  const segments = Array.from(
    { length: 2 * SEGMENT_RADIUS + 1 },
    (_, offset) => firstSegment + offset,
  ).filter(
    (index) =>
      index >= Math.round(minimumTick / TICKS_PER_SEGMENT) &&
      index <= Math.round(maximumTick / TICKS_PER_SEGMENT),
  );

  return (
    <Row>
      <IconButton
        icon={Minus}
        variant="soft"
        accessibilityLabel={`Decrease ${name}`}
        onPress={() => stepBy(-1)}
      />
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View aria-hidden testID="ruler" style={styles.viewport}>
          <Animated.View style={[styles.tape, tapeStyle]}>
            {segments.map((index) => (
              <Segment key={index} index={index} label={formatTick(index * TICKS_PER_SEGMENT)} />
            ))}
          </Animated.View>
          <EdgeFade />
          <View style={styles.needle} />
        </View>
      </GestureDetector>
      <IconButton
        icon={Plus}
        variant="soft"
        accessibilityLabel={`Increase ${name}`}
        onPress={() => stepBy(1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1, height: RULER_HEIGHT, alignItems: 'center', overflow: 'hidden' },
  tape: { position: 'absolute', left: '50%', top: 0 },
  segment: { position: 'absolute', width: SEGMENT_WIDTH },
  needle: { width: 4, height: TICK_HEIGHT + 6, borderRadius: 2, backgroundColor: colors.primary },
}));
