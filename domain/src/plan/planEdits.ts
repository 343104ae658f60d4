import type { PlanDay, PlannedMeal } from '../records';
import type { LocalDate } from '../time';
import { createEntry, createPlanContext, listPortions } from './mealRanking';
import type { MealSlot } from './mealSlots';
import type { DayPlan, PlanEntry, PlanInput } from './planTypes';
import { planWeek } from './planWeek';

export function toPlanDayRecord(day: DayPlan, targetKcal: number): PlanDay {
  const { date, tag, settingsKey, entries } = day;
  const meals = entries.map(({ slot, meal, servings, isSwapped }) => ({
    slot,
    mealId: meal.id,
    servings,
    isSwapped,
  }));
  return { id: date, date, tag, settingsKey, targetKcal, meals };
}

function serializeDay({ tag, settingsKey, meals }: PlanDay): string {
  const serializeMeal = ({ slot, mealId, servings, isSwapped }: PlannedMeal): string =>
    [slot, mealId, servings, isSwapped].join('/');
  return [tag, settingsKey, ...meals.map(serializeMeal)].join(' ');
}

/** Returns the records of the days in `week` that are missing from `input.storedDays` or differ. */
export function listUnsavedDays(input: PlanInput, week: readonly DayPlan[]): PlanDay[] {
  return week
    .map((day) => toPlanDayRecord(day, input.targets.kcal))
    .filter((record) => {
      const stored = input.storedDays.find(({ date }) => date === record.date);
      return !stored || serializeDay(stored) !== serializeDay(record);
    });
}

/** Returns the other meals that suit the slot and the day's tag, best first. */
export function listSwapOptions(
  input: PlanInput,
  week: readonly DayPlan[],
  date: LocalDate,
  slot: MealSlot,
): PlanEntry[] {
  const drafts = week.map((day) => ({ day, entries: day.entries }));
  const draft = drafts.find(({ day }) => day.date === date);
  if (!draft) return [];
  return listPortions(createPlanContext(input), drafts, draft, slot)
    .filter(({ meal }) => !draft.entries.some((entry) => entry.meal.id === meal.id))
    .sort((first, second) => first.cost - second.cost)
    .map(({ meal, servings }) => ({ ...createEntry(slot, meal, servings), isSwapped: true }));
}

/** Plans again, keeping the entries of `week` and filling its empty slots. */
function completeWeek(input: PlanInput, week: readonly DayPlan[]): DayPlan[] {
  const otherDays = input.storedDays.filter(({ date }) => !week.some((day) => day.date === date));
  const weekDays = week.map((day) => toPlanDayRecord(day, input.targets.kcal));
  return planWeek({ ...input, storedDays: [...otherDays, ...weekDays] });
}

/** Returns `week` with `replacement` in its slot on `date`, and that day's top-up reconsidered. */
export function swapMeal(
  input: PlanInput,
  week: readonly DayPlan[],
  date: LocalDate,
  replacement: PlanEntry,
): DayPlan[] {
  const isKept = ({ slot, isSwapped, mealLogId }: PlanEntry): boolean =>
    slot !== replacement.slot && (slot !== 'topUp' || isSwapped || mealLogId !== null);
  return completeWeek(
    input,
    week.map((day) =>
      day.date === date ? { ...day, entries: [...day.entries.filter(isKept), replacement] } : day,
    ),
  );
}

/** Returns a new plan for `seed` that keeps only the eaten meals and swaps of `week`. */
export function regenerateWeek(
  input: PlanInput,
  week: readonly DayPlan[],
  seed: string,
): DayPlan[] {
  const isKept = ({ isSwapped, mealLogId }: PlanEntry): boolean => isSwapped || mealLogId !== null;
  return completeWeek(
    { ...input, seed },
    week.map((day) => ({ ...day, entries: day.entries.filter(isKept) })),
  );
}
