import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Text } from '../components/Text';
import { createThemedStyles } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import type { CursorX } from './useChartDrag';

const LANE_HEIGHT = 44;
/** The lane's height is fixed, so that the plot does not move under the finger. */
const MAX_FONT_SCALE = 1.1;

interface ChartReadoutProps {
  cursorX: CursorX;
  chartWidth: number;
  /** Null while there is no cursor. */
  title: string | null;
  detail?: string | null;
  /** Shown while `title` is null. */
  hint: string;
}

/** The lane above a plot, with a pill that follows the cursor. */
export function ChartReadout({
  cursorX,
  chartWidth,
  title,
  detail,
  hint,
}: ChartReadoutProps): ReactNode {
  const styles = useStyles();
  const pillWidth = useSharedValue(0);
  const pillStyle = useAnimatedStyle(() => {
    const left = (cursorX.get() ?? 0) - pillWidth.get() / 2;
    return {
      transform: [{ translateX: clamp(left, 0, Math.max(0, chartWidth - pillWidth.get())) }],
    };
  });
  return (
    <View testID="chart-readout" style={styles.lane}>
      {title === null ? (
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.hint}
        >
          {hint}
        </Text>
      ) : (
        <Animated.View
          onLayout={({ nativeEvent }) => pillWidth.set(nativeEvent.layout.width)}
          style={[styles.pill, pillStyle]}
        >
          <Text
            variant="captionStrong"
            color="onInverse"
            isTabular
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {detail ? (
            <Text
              variant="label"
              color="onInverse"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {detail}
            </Text>
          ) : null}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  lane: { height: LANE_HEIGHT, alignItems: 'flex-start', justifyContent: 'flex-end' },
  hint: { marginVertical: 'auto' },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inverseSurface,
  },
}));
