import { formatNumber, type DayPlan } from '@evenweek/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, RADIUS, Row, SPACING, Text, TEXT_STYLES, TONES, useTheme } from '@/design';

import { describeDay, describeLutealDay, formatDayTitle, TAG_CONTENT } from './planText';

export function DaySummaryCard({ day }: { day: DayPlan }): ReactNode {
  const { colors } = useTheme();
  const { icon, tone } = TAG_CONTENT[day.tag];
  const { color, tint } = TONES[tone];
  const figures = [
    { value: `${formatNumber(day.totals.proteinG)} g`, label: 'protein' },
    { value: `${formatNumber(day.totals.fibreG)} g`, label: 'fibre' },
    { value: formatNumber(day.totals.kcal), label: 'kcal' },
  ];
  return (
    <Column gap="sm" style={[styles.card, { backgroundColor: colors[tint] }]}>
      <Column gap="xs">
        <Row>
          <Icon icon={icon} color={color} />
          <Column isFlexible>
            <Text role="heading" variant="cardTitle" color={color}>
              {formatDayTitle(day)}
            </Text>
          </Column>
        </Row>
        <Text variant="caption">{describeDay(day)}</Text>
        {day.isLuteal && (
          <Text variant="captionStrong" color={color}>
            {describeLutealDay(day)}
          </Text>
        )}
      </Column>
      {day.entries.length > 0 && (
        <Row isWrapping gap="xxs">
          {figures.map(({ value, label }) => (
            <Text key={label} variant="caption" color="textMuted" style={styles.figure}>
              <Text variant="heading">{value}</Text> {label}
            </Text>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.lg },

  figure: { marginRight: SPACING.lg, lineHeight: TEXT_STYLES.heading.lineHeight },
});
