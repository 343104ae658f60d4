import type { ReactNode } from 'react';

import { Badge, Column, SectionHeader, Skeleton } from '@/design';

import { DayNotices } from './DayNotices';
import { LogToggleButton } from './LogToggleButton';
import { MEAL_CARD_HEIGHT, MealCard } from './MealCard';
import { TAG_CONTENT } from './planText';
import { usePlan } from './queries';

const TITLE = 'Today’s meals';

export function TodayMeals(): ReactNode {
  const plan = usePlan();
  const day = plan?.week[0];
  if (!plan || !day) {
    return (
      <Column gap="md">
        <SectionHeader title={TITLE} />
        <Skeleton height={MEAL_CARD_HEIGHT} />
        <Skeleton height={MEAL_CARD_HEIGHT} />
      </Column>
    );
  }
  const { label, tone } = TAG_CONTENT[day.tag];
  return (
    <Column gap="md">
      <SectionHeader title={TITLE} trailing={<Badge label={label} tone={tone} />} />
      {day.entries.map((entry) => (
        <MealCard key={entry.slot} date={day.date} entry={entry}>
          <LogToggleButton plan={plan} entry={entry} />
        </MealCard>
      ))}
      <DayNotices day={day} input={plan.input} />
    </Column>
  );
}
