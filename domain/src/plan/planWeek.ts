import { createSettingsKey, listKeptEntries } from './keptEntries';
import {
  createEntry,
  createPlanContext,
  listPortions,
  MAX_WEEKLY_MAIN_COUNT,
  type DraftDay,
  type PlanContext,
} from './mealRanking';
import { getSlotShares, MEAL_SLOTS, type MealSlot } from './mealSlots';
import type { DayPlan, PlanEntry, PlanInput, PlanNotice } from './planTypes';
import { getDayGoal, isTopUpNeeded, SUFFICIENT_PROTEIN_FRACTION, sumMainEntries } from './slotGoal';
import { sumNutrients } from '../meal/nutrientTotals';

const SUFFICIENT_ENERGY_FRACTION = 0.75;

function listEmptySlots(input: PlanInput, entries: readonly PlanEntry[]): MealSlot[] {
  const shares = getSlotShares(input.preferences.mealsPerDay);
  return MEAL_SLOTS.filter(
    (slot) => slot in shares && !entries.some((entry) => entry.slot === slot),
  );
}

function fillSlot(context: PlanContext, week: DraftDay[], draft: DraftDay, slot: MealSlot): void {
  const portions = listPortions(context, week, draft, slot);
  if (portions.length === 0) return;
  const best = portions.reduce((first, second) => (second.cost < first.cost ? second : first));
  draft.entries = [
    ...draft.entries.filter((entry) => entry.slot !== slot),
    createEntry(slot, best.meal, best.servings),
  ];
}

function fillDay(context: PlanContext, week: DraftDay[], draft: DraftDay): void {
  const emptySlots = listEmptySlots(context.input, draft.entries);
  // The first pass chooses each meal from an estimate of the later ones; the second knows them.
  for (const slot of [...emptySlots, ...emptySlots]) fillSlot(context, week, draft, slot);

  const topUp = draft.entries.find(({ slot }) => slot === 'topUp');
  if (topUp?.mealLogId) return;
  if (!isTopUpNeeded(context.input, draft.day, draft.entries)) {
    draft.entries = draft.entries.filter((entry) => entry !== topUp);
  } else if (!topUp) {
    fillSlot(context, week, draft, 'topUp');
  }
}

function listNotices(input: PlanInput, week: readonly DraftDay[], draft: DraftDay): PlanNotice[] {
  const { day, entries } = draft;
  const goal = getDayGoal(input.targets, day);
  const { proteinG, kcal } = sumNutrients(entries);
  const weekMealIds = week.flatMap((other) => other.entries.map(({ meal }) => meal.id));
  const isOverWeeklyLimit = ({ meal }: PlanEntry): boolean =>
    meal.course === 'main' &&
    weekMealIds.filter((id) => id === meal.id).length > MAX_WEEKLY_MAIN_COUNT;

  const notices: PlanNotice[] = [];
  if (listEmptySlots(input, entries).length > 0) notices.push('missingMeals');
  if (input.hasProteinLimit) {
    if (Math.round(proteinG) > goal.proteinG) notices.push('overProteinLimit');
  } else if (proteinG < goal.proteinG * SUFFICIENT_PROTEIN_FRACTION) {
    notices.push('shortOfProtein');
  }
  if (kcal < goal.kcal * SUFFICIENT_ENERGY_FRACTION) notices.push('shortOfEnergy');
  if (entries.some(isOverWeeklyLimit)) notices.push('repeatedMeals');
  return notices;
}

/**
 * Plans the days of `input.calendar`. Equal input gives an equal plan, and planning again from a
 * stored result changes nothing.
 */
export function planWeek(input: PlanInput): DayPlan[] {
  const context = createPlanContext(input);
  const week = input.calendar.map((day) => ({ day, entries: listKeptEntries(context, day) }));
  // Gentle days have the fewest recipes, so they choose before the weekly limit uses any up.
  const gentleDays = week.filter(({ day }) => day.tag === 'gentle');
  const otherDays = week.filter(({ day }) => day.tag !== 'gentle');
  for (const draft of [...gentleDays, ...otherDays]) fillDay(context, week, draft);

  return week.map((draft) => ({
    ...draft.day,
    entries: MEAL_SLOTS.flatMap((slot) => draft.entries.filter((entry) => entry.slot === slot)),
    totals: sumMainEntries(draft.entries),
    notices: listNotices(input, week, draft),
    settingsKey: createSettingsKey(input, draft.day),
  }));
}
