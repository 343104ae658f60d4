import type { LocalDate, PlanEntry } from '@evenweek/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, SPACING } from '@/design';

import { MealSummary } from './MealSummary';
import { SLOT_LABELS } from './planText';

export const MEAL_CARD_HEIGHT = 92;

export function formatEntryCaption({ slot, meal, mealLogId }: PlanEntry): string {
  return `${SLOT_LABELS[slot]} · ${mealLogId ? 'eaten' : `${meal.minutes} min`}`;
}

/** Opens the meal's recipe. `children` is the card's one action button. */
export function MealCard({
  date,
  entry,
  children,
}: {
  date: LocalDate;
  entry: PlanEntry;
  children: ReactNode;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <MealSummary
        entry={entry}
        caption={formatEntryCaption(entry)}
        onPress={() => router.push({ pathname: '/plan/meal', params: { date, slot: entry.slot } })}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
