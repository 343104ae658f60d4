import {
  formatLocalDate,
  formatNumber,
  sumNutrients,
  type LocalDate,
  type MealLog,
} from '@evenweek/domain';
import type { ReactNode } from 'react';

import { createThemedStyles, ProgressRing, RADIUS, Row, SPACING, Text, Touchable } from '@/design';

interface WeekStripProps {
  dates: readonly LocalDate[];
  selectedDate: LocalDate;
  meals: readonly MealLog[];
  proteinTargetG: number;
  onSelect: (date: LocalDate) => void;
}

/** Seven days, each with its protein ring. */
export function WeekStrip({
  dates,
  selectedDate,
  meals,
  proteinTargetG,
  onSelect,
}: WeekStripProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xxs" role="radiogroup" aria-label="Day">
      {dates.map((date) => {
        const isSelected = date === selectedDate;
        const { proteinG } = sumNutrients(meals.filter(({ localDate }) => localDate === date));
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${formatLocalDate(date, 'EEEE d MMMM')}, ${formatNumber(proteinG)} g protein`}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {formatLocalDate(date, 'EEE')}
            </Text>
            <ProgressRing fraction={proteinG / proteinTargetG} tone="protein" size={34}>
              <Text variant="captionStrong" maxFontSizeMultiplier={1.1}>
                {formatLocalDate(date, 'd')}
              </Text>
            </ProgressRing>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.surface },
}));
