import {
  addDaysToDate,
  formatCount,
  formatLocalDate,
  type SymptomAxis,
  type SymptomPattern,
} from '@evenweek/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, Row, SPACING, Text } from '@/design';

interface PatternChartProps {
  axis: SymptomAxis;
  pattern: SymptomPattern;
}

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 3;
const LABEL_MAX_FONT_SCALE = 1.3;

export function describePatternCounts({ axis, pattern }: PatternChartProps): string {
  const descriptions = pattern.logCounts.flatMap((count, index) => {
    if (count === 0) return [];
    const label =
      axis.kind === 'date'
        ? formatLocalDate(addDaysToDate(axis.period.startDate, index))
        : `Day ${index}`;
    return `${label}: ${formatCount(count, 'log')}`;
  });
  return descriptions.join(', ') || 'No logs';
}

function isHighlighted({ finding, logCounts }: SymptomPattern, index: number): boolean {
  if (finding?.kind === 'peak') return index >= finding.firstDay && index <= finding.lastDay;
  return finding !== null && index >= logCounts.length - finding.spanDays;
}

export function PatternChart({ axis, pattern }: PatternChartProps): ReactNode {
  const styles = useStyles();
  const maximumCount = Math.max(1, ...pattern.logCounts);
  const isByDate = axis.kind === 'date';
  return (
    <Column gap="xs" accessible role="img" aria-label={describePatternCounts({ axis, pattern })}>
      <Row gap="xxs" style={styles.plot}>
        {pattern.logCounts.map((count, index) => (
          <View key={index} style={styles.barSlot}>
            {count > 0 && (
              <Text variant="label" maxFontSizeMultiplier={isByDate ? 1 : LABEL_MAX_FONT_SCALE}>
                {count}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                count > 0 && isHighlighted(pattern, index) && styles.highlightedBar,
                { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / maximumCount) },
              ]}
            />
            {!isByDate && (
              <Text variant="label" color="textMuted" maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
                {index}
              </Text>
            )}
          </View>
        ))}
      </Row>
      {isByDate && (
        <Row isSpaced>
          <Text variant="label" color="textMuted">
            {formatLocalDate(axis.period.startDate)}
          </Text>
          <Text variant="label" color="textMuted">
            {formatLocalDate(addDaysToDate(axis.period.startDate, Math.floor(axis.barCount / 2)))}
          </Text>
          <Text variant="label" color="textMuted">
            Today
          </Text>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plot: { alignItems: 'flex-end' },
  barSlot: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: '72%', borderRadius: 8, backgroundColor: colors.gentle, opacity: 0.35 },
  highlightedBar: { opacity: 1 },
}));
