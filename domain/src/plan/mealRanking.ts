import { createFoodFilter } from '../food';
import { sumBy } from '../quantities';
import { addDaysToDate, type LocalDate } from '../time';
import { getMealComposition, type Course, type MealTemplate } from './catalogue';
import { hashText } from './hashText';
import { SLOT_COURSES, type MealSlot } from './mealSlots';
import { PLAN_DAY_COUNT, type CalendarDay } from './planCalendar';
import type { PlanEntry, PlanInput } from './planTypes';
import { getSlotGoal, type SlotGoal } from './slotGoal';

export const MAX_WEEKLY_MAIN_COUNT = 2;

/** Costs of a portion, for each slot share by which it misses its goal. */
const PORTION_COSTS = {
  energyDeviation: 4.2,
  proteinShortfall: 5,
  /** Beyond PROTEIN_EXCESS_TOLERANCE. Lean recipes would otherwise reach twice the target. */
  proteinExcess: 2,
  proteinOverLimit: 6,
  /** With a limit, a small shortfall is safer than an excess. */
  proteinUnderLimit: 1,
  fibreShortfall: 0.5,
  lutealFibreShortfall: 1.2,
  /** Beyond FIBRE_EXCESS_TOLERANCE. A day of pulses would otherwise reach three times the target. */
  fibreExcess: 1.2,
  /** For each serving away from the recipe as written. */
  scaling: 0.3,
};

const PROTEIN_EXCESS_TOLERANCE = 0.2;
const FIBRE_EXCESS_TOLERANCE = 0.3;

/** Costs of a recipe. The last two are so high that they apply only when nothing else is left. */
const RECIPE_COSTS = {
  preferredCuisine: -1,
  newIngredient: 0.26,
  jitter: 0.55,
  eatenLastWeek: 0.7,
  sameMainIngredient: 0.3,
  plannedOnAdjacentDay: 0.4,
  overWeeklyLimit: 100,
  plannedOnSameDay: 1000,
};
const REPEAT_COSTS: Record<Course, number> = { breakfast: 0.6, main: 0.9, snack: 0.55, top_up: 0 };

export interface DraftDay {
  day: CalendarDay;
  entries: PlanEntry[];
}

export interface PlanContext {
  input: PlanInput;
  /** The meals that pass the member's allergies, dislikes and diet. */
  allowedMeals: MealTemplate[];
  lastWeekMealIds: ReadonlySet<string>;
}

export function createPlanContext(input: PlanInput): PlanContext {
  const filter = createFoodFilter(input.preferences);
  const today = input.calendar[0]?.date;
  const lastWeekDays = input.storedDays.filter(
    ({ date }) => today && date < today && date >= addDaysToDate(today, -PLAN_DAY_COUNT),
  );
  return {
    input,
    allowedMeals: input.meals.filter((meal) => filter.isAllowed(getMealComposition(meal))),
    lastWeekMealIds: new Set(
      lastWeekDays.flatMap(({ meals }) => meals.map(({ mealId }) => mealId)),
    ),
  };
}

export function createEntry(slot: MealSlot, meal: MealTemplate, servings: number): PlanEntry {
  return {
    slot,
    meal,
    servings,
    isSwapped: false,
    mealLogId: null,
    kcal: meal.kcal * servings,
    proteinG: meal.proteinG * servings,
    fibreG: meal.fibreG * servings,
  };
}

export interface Portion {
  meal: MealTemplate;
  servings: number;
  cost: number;
}

/** Returns the servings of `meal` that are nearest to `goal`, or null if all exceed its energy cap. */
export function findBestPortion(
  { hasProteinLimit }: PlanInput,
  day: CalendarDay,
  goal: SlotGoal,
  meal: MealTemplate,
): Portion | null {
  const excessCost = hasProteinLimit ? PORTION_COSTS.proteinOverLimit : PORTION_COSTS.proteinExcess;
  const proteinTolerance = hasProteinLimit ? 0 : PROTEIN_EXCESS_TOLERANCE;
  const shortfallCost = hasProteinLimit
    ? PORTION_COSTS.proteinUnderLimit
    : PORTION_COSTS.proteinShortfall;
  const fibreCost = day.isLuteal
    ? PORTION_COSTS.lutealFibreShortfall
    : PORTION_COSTS.fibreShortfall;
  let best: Portion | null = null;
  for (const servings of meal.servingOptions) {
    const kcal = meal.kcal * servings;
    if (kcal > goal.maxKcal) continue;
    const proteinGap = (goal.proteinG - meal.proteinG * servings) / goal.scale.proteinG;
    const fibreGap = (goal.fibreG - meal.fibreG * servings) / goal.scale.fibreG;
    const cost =
      (PORTION_COSTS.energyDeviation * Math.abs(goal.kcal - kcal)) / goal.scale.kcal +
      shortfallCost * Math.max(0, proteinGap) +
      excessCost * Math.max(0, -proteinGap - proteinTolerance) +
      fibreCost * Math.max(0, fibreGap) +
      PORTION_COSTS.fibreExcess * Math.max(0, -fibreGap - FIBRE_EXCESS_TOLERANCE) +
      PORTION_COSTS.scaling * Math.abs(servings - 1);
    if (best === null || cost < best.cost) best = { meal, servings, cost };
  }
  return best;
}

/** The rest of the week, as seen from one slot. */
interface WeekUsage {
  datesByMealId: Map<string, LocalDate[]>;
  ingredientIds: Set<string>;
  /** The first ingredient of each of the day's other meals. */
  mainIngredientIds: Set<string | undefined>;
  adjacentDates: LocalDate[];
}

function collectUsage(week: readonly DraftDay[], date: LocalDate, slot: MealSlot): WeekUsage {
  const usage: WeekUsage = {
    datesByMealId: new Map(),
    ingredientIds: new Set(),
    mainIngredientIds: new Set(),
    adjacentDates: [addDaysToDate(date, -1), addDaysToDate(date, 1)],
  };
  for (const { day, entries } of week) {
    for (const { meal, slot: entrySlot } of entries) {
      if (day.date === date && entrySlot === slot) continue;
      usage.datesByMealId.set(meal.id, [...(usage.datesByMealId.get(meal.id) ?? []), day.date]);
      for (const { id } of meal.ingredients) usage.ingredientIds.add(id);
      if (day.date === date) usage.mainIngredientIds.add(meal.ingredients[0]?.id);
    }
  }
  return usage;
}

/** Leaves out oils, spices and sauces, which keep and are rarely bought. */
function countNewIngredients(meal: MealTemplate, ingredientIds: ReadonlySet<string>): number {
  return sumBy(meal.ingredients, ({ id, aisle }) =>
    Number(!ingredientIds.has(id) && aisle !== 'cupboard'),
  );
}

function getRepeatCost(meal: MealTemplate, date: LocalDate, usage: WeekUsage): number {
  const dates = usage.datesByMealId.get(meal.id);
  if (!dates || meal.course === 'top_up') return 0;
  let cost = REPEAT_COSTS[meal.course] * dates.length;
  if (dates.includes(date)) cost += RECIPE_COSTS.plannedOnSameDay;
  if (dates.some((other) => usage.adjacentDates.includes(other))) {
    cost += RECIPE_COSTS.plannedOnAdjacentDay;
  }
  if (meal.course === 'main' && dates.length >= MAX_WEEKLY_MAIN_COUNT) {
    cost += RECIPE_COSTS.overWeeklyLimit;
  }
  return cost;
}

function getRecipeCost(context: PlanContext, meal: MealTemplate, usage: WeekUsage): number {
  const cuisines: readonly string[] = context.input.preferences.cuisines;
  let cost = RECIPE_COSTS.newIngredient * countNewIngredients(meal, usage.ingredientIds);
  if (cuisines.includes(meal.cuisine)) cost += RECIPE_COSTS.preferredCuisine;
  if (context.lastWeekMealIds.has(meal.id)) cost += RECIPE_COSTS.eatenLastWeek;
  if (usage.mainIngredientIds.has(meal.ingredients[0]?.id)) cost += RECIPE_COSTS.sameMainIngredient;
  return cost;
}

/** Returns the best portion of every allowed meal that suits `slot` and the day's tag, in catalogue order. */
export function listPortions(
  context: PlanContext,
  week: readonly DraftDay[],
  { day, entries }: DraftDay,
  slot: MealSlot,
): Portion[] {
  const { input } = context;
  const goal = getSlotGoal(input, day, slot, entries);
  const usage = collectUsage(week, day.date, slot);
  const slotHash = hashText(`${input.seed ?? ''}/${day.date}/${slot}`);
  const portions: Portion[] = [];
  for (const meal of context.allowedMeals) {
    if (meal.course !== SLOT_COURSES[slot] || !meal.tags.includes(day.tag)) continue;
    const portion = findBestPortion(input, day, goal, meal);
    if (!portion) continue;
    portion.cost +=
      getRecipeCost(context, meal, usage) +
      getRepeatCost(meal, day.date, usage) +
      (RECIPE_COSTS.jitter * hashText(meal.id, slotHash)) / 2 ** 32;
    portions.push(portion);
  }
  return portions;
}
