import {
  createSave,
  formatNumber,
  getLocalDate,
  sumNutrients,
  type MealLog,
  type RecordWrite,
} from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';

import type { Store } from '@/db/store';
import { showUndoToast } from '@/features/undo/undo';

export type MealInput = Pick<MealLog, 'title' | 'source' | 'items' | 'eatenAtMs'> &
  Partial<Pick<MealLog, 'id' | 'localDate' | 'mealId' | 'photoUrl'>>;

export interface RecordedMeal {
  mealLog: MealLog;
  undoWrites: RecordWrite[];
}

/** Saves a meal with its totals and local date. With `input.id`, it replaces that meal. */
export async function recordMeal(
  store: Store,
  input: MealInput,
  timeZone: string,
): Promise<RecordedMeal> {
  const mealLog: MealLog = {
    ...input,
    id: input.id ?? randomUUID(),
    localDate: input.localDate ?? getLocalDate(input.eatenAtMs, timeZone),
    mealId: input.mealId ?? null,
    photoUrl: input.photoUrl ?? null,
    ...sumNutrients(input.items),
  };
  return { mealLog, undoWrites: await store.writeRecords([createSave('mealLog', mealLog)]) };
}

/** Confirms the result of `recordMeal` with a toast that can undo it. */
export function showMealToast(store: Store, { mealLog, undoWrites }: RecordedMeal): void {
  showUndoToast(store, undoWrites, `Meal saved · ${formatNumber(mealLog.proteinG)} g protein`);
}
