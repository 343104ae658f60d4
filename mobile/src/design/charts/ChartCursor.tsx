import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../theme';
import type { CursorX } from './useChartDrag';

const DOT_SIZE = 14;

interface ChartCursorProps {
  cursorX: CursorX;
  height: number;
  /** A worklet that returns the curve's y at the cursor's x. */
  getY: (x: number) => number;
  /** A worklet that moves the cursor to the nearest data point. */
  snapX?: (x: number) => number;
}

/** A vertical line with a dot on the curve. It moves on the UI thread, without rendering. */
export function ChartCursor({ cursorX, height, getY, snapX }: ChartCursorProps): ReactNode {
  const styles = useStyles();
  const lineStyle = useAnimatedStyle(() => {
    const x = cursorX.get();
    if (x === null) return { opacity: 0, transform: [{ translateX: 0 }] };
    return { opacity: 1, transform: [{ translateX: snapX ? snapX(x) : x }] };
  });
  const dotStyle = useAnimatedStyle(() => {
    const x = cursorX.get();
    return { transform: [{ translateY: x === null ? 0 : getY(x) }] };
  });
  return (
    <Animated.View style={[styles.line, { height }, lineStyle]}>
      <Animated.View style={[styles.dot, dotStyle]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    top: 0,
    left: -0.5,
    width: 1,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: 0.5 - DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2.5,
    borderColor: colors.inverseSurface,
    backgroundColor: colors.surface,
  },
}));
