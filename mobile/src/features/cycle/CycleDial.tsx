import {
  addDaysToDate,
  getCycleStatus,
  type CyclePhase,
  type LocalDate,
  type Period,
} from '@evenweek/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Column, RADIUS, Row, SPACING, Text, useTheme, type ColorName } from '@/design';

import { PHASE_CONTENT } from './cycleText';

const DIAL_SIZE = 228;
const DIAL_RADIUS = 100;
const MIN_DAY_COUNT = 28;
const MAX_DAY_COUNT = 48;

const PHASE_COLORS: Record<CyclePhase, ColorName> = {
  period: 'protein',
  follicular: 'primary',
  luteal: 'gentle',
  unknown: 'fieldBorder',
};
const LEGEND = [
  { phase: 'period', label: 'Period' },
  { phase: 'follicular', label: 'Follicular' },
  { phase: 'luteal', label: 'Luteal' },
] as const;

interface CycleDialProps {
  period: Period;
  today: LocalDate;
}

/** Draws the cycle that began with `period` as a ring of days, clockwise from the top. */
export function CycleDial({ period, today }: CycleDialProps): ReactNode {
  const { colors } = useTheme();
  const { phase, cycleDay } = getCycleStatus([period], today);
  const dayCount = Math.min(MAX_DAY_COUNT, Math.max(MIN_DAY_COUNT, cycleDay ?? 0));
  const dotRadius = (7 * MIN_DAY_COUNT) / dayCount;
  const dots = Array.from({ length: dayCount }, (_, index) => {
    const date = addDaysToDate(period.periodStart, index);
    const angle = (2 * Math.PI * index) / dayCount;
    const dotPhase = phase === 'unknown' ? phase : getCycleStatus([period], date).phase;
    return {
      date,
      color: colors[PHASE_COLORS[dotPhase]],
      x: DIAL_SIZE / 2 + DIAL_RADIUS * Math.sin(angle),
      y: DIAL_SIZE / 2 - DIAL_RADIUS * Math.cos(angle),
    };
  });
  const todayDot = dots.find(({ date }) => date === today);

  return (
    <Column gap="md" style={styles.centered}>
      <View style={styles.dial}>
        <Svg width={DIAL_SIZE} height={DIAL_SIZE} aria-hidden style={StyleSheet.absoluteFill}>
          {dots.map(({ date, color, x, y }) => (
            <Circle
              key={date}
              cx={x}
              cy={y}
              r={dotRadius}
              fill={color}
              opacity={date > today ? 0.28 : 1}
            />
          ))}
          {todayDot && (
            <Circle
              cx={todayDot.x}
              cy={todayDot.y}
              r={dotRadius + 4.5}
              fill="none"
              stroke={todayDot.color}
              strokeWidth={2.5}
            />
          )}
        </Svg>
        <Text variant="figure" maxFontSizeMultiplier={1.2}>
          Day {cycleDay}
        </Text>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {PHASE_CONTENT[phase].label}
        </Text>
        {phase !== 'unknown' && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            Estimate
          </Text>
        )}
      </View>
      {phase !== 'unknown' && (
        <Row gap="lg" isWrapping aria-hidden>
          {LEGEND.map((item) => (
            <Row key={item.phase} gap="xs">
              <View
                style={[styles.swatch, { backgroundColor: colors[PHASE_COLORS[item.phase]] }]}
              />
              <Text variant="caption" color="textMuted">
                {item.label}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', paddingTop: SPACING.xs },
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
