import { formatRelativeDate, sumNutrients, type FoodItem, type LocalDate } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { Card, Column, Skeleton, Text } from '@/design';
import { useTargets } from '@/features/profile/queries';
import { useToday } from '@/services/clock';

import { NutrientRings } from '../NutrientRings';
import { useMealLogsBetween } from '../queries';

interface MealImpactCardProps {
  mealLogId: string;
  title: string;
  date: LocalDate;
  items: readonly FoodItem[];
}

/** Shows what the meal adds, and where that leaves the day's rings. */
export function MealImpactCard({ mealLogId, title, date, items }: MealImpactCardProps): ReactNode {
  const today = useToday();
  const targets = useTargets();
  const dayMeals = useMealLogsBetween(date, date);
  if (!targets || !dayMeals) return <Skeleton height={215} />;

  const otherMeals = dayMeals.filter(({ id }) => id !== mealLogId);
  return (
    <Card>
      <Column gap="xxs">
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
        >{`With this meal, your rings for ${formatRelativeDate(date, today)}`}</Text>
      </Column>
      <NutrientRings
        dayTotals={sumNutrients([...otherMeals, ...items])}
        targets={targets}
        mealTotals={sumNutrients(items)}
      />
      {items.some(({ fibreG }) => fibreG === null) && (
        <Text variant="caption" color="textMuted">
          Fibre isn’t known for every food here, so you may have had more.
        </Text>
      )}
    </Card>
  );
}
