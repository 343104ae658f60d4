import { listEatenFoods, type FoodItem, type PlanEntry } from '@evenweek/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Column, EmptyState, Icon, Skeleton } from '@/design';

import { formatEntryCaption, MEAL_CARD_HEIGHT } from './MealCard';
import { MealSummary } from './MealSummary';
import { createPlanWrites, usePlan, type Plan } from './queries';

export interface PickedPlanMeal {
  title: string;
  mealId: string;
  items: FoodItem[];
}

/** Lists today's planned meals. It does not scroll by itself. */
export function PlanMealPicker({
  onPick,
}: {
  onPick: (meal: PickedPlanMeal) => unknown;
}): ReactNode {
  const store = useStore();
  const plan = usePlan();
  if (!plan) return <Skeleton height={3 * MEAL_CARD_HEIGHT} />;
  const entries = plan.week[0]?.entries.filter(({ meal }) => meal.ingredients.length > 0) ?? [];

  async function pickEntry(currentPlan: Plan, entry: PlanEntry): Promise<void> {
    // A log marks its meal as eaten only in a stored day.
    await store.writeRecords(createPlanWrites(currentPlan));
    const { id: mealId, title } = entry.meal;
    await onPick({
      title,
      mealId,
      items: listEatenFoods(currentPlan.catalogue.ingredients, entry, 1),
    });
  }

  if (entries.length === 0) {
    return (
      <EmptyState
        icon={Utensils}
        title="No meals planned today"
        message="No recipe fits your allergies, diet and dislikes. Describe what you ate instead."
      />
    );
  }
  return (
    <Column gap="md">
      {entries.map((entry) => (
        <MealSummary
          key={entry.slot}
          entry={entry}
          caption={formatEntryCaption(entry)}
          onPress={() => pickEntry(plan, entry)}
        >
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </MealSummary>
      ))}
    </Column>
  );
}
