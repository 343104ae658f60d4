import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { RADIUS, SIZE, SPACING } from '../tokens';
import type { Option } from './ChipGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textMuted'}
                isCentered
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: SIZE.touchTarget, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  selectedThumb: {
    backgroundColor: scheme === 'dark' ? colors.border : colors.surface,
    boxShadow: '0 1px 4px rgba(6, 78, 89, 0.16)',
  },
}));
