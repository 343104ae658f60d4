import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Icon } from '../components/Icon';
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
  /** Opens the record under the cursor. Screen readers need their own way to do that. */
  onPress?: () => void;
}

/** The lane above a plot, with a pill that follows the cursor. */
export function ChartReadout({
  cursorX,
  chartWidth,
  title,
  detail,
  hint,
  onPress,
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
    <Pressable
      testID="chart-readout"
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={({ pressed }) => [styles.lane, pressed && onPress && styles.pressed]}
    >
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
          <View style={styles.lines}>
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
          </View>
          {onPress && <Icon icon={ChevronRight} color="onInverse" size={16} />}
        </Animated.View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  lane: { height: LANE_HEIGHT, alignItems: 'flex-start', justifyContent: 'flex-end' },
  hint: { marginVertical: 'auto' },
  pressed: { opacity: 0.8 },
  lines: { flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inverseSurface,
  },
}));
