import { createDeletion, listEatenFoods, type PlanEntry } from '@evenweek/domain';

import { useStore } from '@/db/store';
import { recordMeal, showMealToast } from '@/features/meals/recordMeal';
import { writeWithUndo } from '@/features/undo/undo';
import { getCurrentMoment } from '@/services/clock';
import { useServices } from '@/services/services';

import { createPlanWrites, type Plan } from './queries';

interface MealLogging {
  /** Logs `fraction` of the planned portion as eaten now. */
  logEntry: (entry: PlanEntry, fraction: number) => Promise<void>;
  removeLog: (mealLogId: string) => Promise<void>;
}

export function useMealLogging(plan: Plan): MealLogging {
  const store = useStore();
  const { locale } = useServices();

  async function logEntry(entry: PlanEntry, fraction: number): Promise<void> {
    const { nowMs, timeZone, today } = getCurrentMoment(locale);
    const { id: mealId, title } = entry.meal;
    const items = listEatenFoods(plan.catalogue.ingredients, entry, fraction);
    // Logging one planned meal twice, by a double tap or on two devices, writes one record.
    const id = `plan-${today}-${entry.slot}-${mealId}`;
    // A log marks its meal as eaten only in a stored day.
    await store.writeRecords(createPlanWrites(plan));
    showMealToast(
      store,
      await recordMeal(
        store,
        { id, title, source: 'plan', mealId, items, eatenAtMs: nowMs },
        timeZone,
      ),
    );
  }

  return {
    logEntry,
    removeLog: (mealLogId) =>
      writeWithUndo(store, [createDeletion('mealLog', mealLogId)], 'Removed from today’s log'),
  };
}
