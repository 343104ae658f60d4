import type { PlannedMeal } from '../records';
import type { MealTemplate } from './catalogue';
import { hashText } from './hashText';
import { createEntry, findBestPortion, type PlanContext } from './mealRanking';
import { getSlotShares, SLOT_COURSES } from './mealSlots';
import type { CalendarDay } from './planCalendar';
import type { EatenMeal, PlanEntry, PlanInput } from './planTypes';
import { getSlotGoal } from './slotGoal';

const PROTEIN_KEY_STEP_G = 5;
/** A larger change of the energy target plans the day afresh. A weigh-in moves it by about 13 kcal a kg. */
const MAX_TARGET_DRIFT_KCAL = 150;

/** Changes when the day has to be planned afresh. */
export function createSettingsKey(input: PlanInput, day: CalendarDay): string {
  const { cuisines, allergies, dislikes, diet, mealsPerDay } = input.preferences;
  const settings = [
    [cuisines, allergies, dislikes].map((terms) => [...terms].sort()),
    diet,
    mealsPerDay,
    Math.round(input.targets.proteinG / PROTEIN_KEY_STEP_G),
    input.hasProteinLimit,
    day.isLuteal,
  ];
  return hashText(JSON.stringify(settings)).toString(36);
}

/** Stands in for an eaten meal whose recipe has left the catalogue. */
function createMealFromLog({ mealId, slot, servings }: PlannedMeal, log: EatenMeal): MealTemplate {
  return {
    id: mealId,
    title: log.title,
    cuisine: '',
    course: SLOT_COURSES[slot],
    tags: [],
    minutes: 0,
    allergens: [],
    animalContent: 'none',
    ingredients: [],
    containedFoods: [],
    kcal: log.kcal / servings,
    proteinG: log.proteinG / servings,
    fibreG: log.fibreG / servings,
    fatG: 0,
    servingOptions: [servings],
    steps: [],
    imageUrl: '',
  };
}

function createEatenEntry(input: PlanInput, planned: PlannedMeal, log: EatenMeal): PlanEntry {
  const meal = input.meals.find(({ id }) => id === planned.mealId);
  return {
    ...createEntry(planned.slot, meal ?? createMealFromLog(planned, log), planned.servings),
    isSwapped: planned.isSwapped,
    mealLogId: log.id,
    kcal: log.kcal,
    proteinG: log.proteinG,
    fibreG: log.fibreG,
  };
}

/** Returns `planned` as an entry if its recipe still suits the member and the day; otherwise null. */
function createFittingEntry(
  { input, allowedMeals }: PlanContext,
  day: CalendarDay,
  planned: PlannedMeal,
  isDayUnchanged: boolean,
): PlanEntry | null {
  const { slot, servings, isSwapped } = planned;
  const meal = allowedMeals.find(({ id }) => id === planned.mealId);
  const hasSlot = slot === 'topUp' || slot in getSlotShares(input.preferences.mealsPerDay);
  if (!meal || !hasSlot || !meal.tags.includes(day.tag) || meal.course !== SLOT_COURSES[slot]) {
    return null;
  }
  const goal = getSlotGoal(input, day, slot, []);
  const isPortionValid =
    isDayUnchanged &&
    meal.servingOptions.includes(servings) &&
    meal.kcal * servings <= goal.maxKcal;
  const portion = isPortionValid ? { servings } : findBestPortion(input, day, goal, meal);
  return portion && { ...createEntry(slot, meal, portion.servings), isSwapped };
}

/**
 * Returns the stored meals that stay in `day`: eaten meals always, swaps while they fit, and the
 * others while the day's tag and settings are also unchanged.
 */
export function listKeptEntries(context: PlanContext, day: CalendarDay): PlanEntry[] {
  const { input } = context;
  const stored = input.storedDays.find(({ date }) => date === day.date);
  if (!stored) return [];
  const isDayUnchanged =
    stored.tag === day.tag &&
    stored.settingsKey === createSettingsKey(input, day) &&
    Math.abs(stored.targetKcal - input.targets.kcal) <= MAX_TARGET_DRIFT_KCAL;
  const logs = input.mealLogs.filter(({ localDate }) => localDate === day.date);

  const entries: PlanEntry[] = [];
  for (const planned of stored.meals) {
    const log = logs.find(
      ({ id, mealId }) =>
        mealId === planned.mealId && !entries.some(({ mealLogId }) => mealLogId === id),
    );
    if (log) {
      entries.push(createEatenEntry(input, planned, log));
    } else if (isDayUnchanged || planned.isSwapped) {
      const entry = createFittingEntry(context, day, planned, isDayUnchanged);
      if (entry) entries.push(entry);
    }
  }
  return entries;
}
