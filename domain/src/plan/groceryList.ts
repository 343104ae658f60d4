import type { GroceryItem } from '../records';
import { addDaysToDate, type LocalDate } from '../time';
import { AISLES, type Aisle, type Catalogue, type MealIngredient } from './catalogue';
import { PLAN_DAY_COUNT } from './planCalendar';
import type { DayPlan } from './planTypes';
import { scaleIngredients } from './portions';

/** Loose food is bought in multiples of this weight. */
const WEIGHT_STEP_G = 50;
/** A need this far above a whole number of packs does not buy another pack. */
const PACK_TOLERANCE = 0.05;

export interface GroceryLine extends GroceryItem {
  aisle: Aisle;
  /** The number of planned meals that use it; 0 for a custom item or one that left the plan. */
  mealCount: number;
  /** What the plan has come to need beyond the amount that was checked, in `unit`. */
  extraQty: number;
}

export interface GroceryList {
  /** The first and last dates of the meals that the list covers. */
  startDate: LocalDate;
  endDate: LocalDate;
  sections: { aisle: Aisle; lines: GroceryLine[] }[];
}

export interface GroceryListInput {
  ingredients: Catalogue['ingredients'];
  week: readonly DayPlan[];
  /** Only custom and checked items are stored; the rest of the list derives from `week`. */
  storedItems: readonly GroceryItem[];
  today: LocalDate;
}

interface IngredientNeed extends MealIngredient {
  mealCount: number;
}

function sumIngredients(days: readonly DayPlan[]): IngredientNeed[] {
  const needsById = new Map<string, IngredientNeed>();
  const uneatenEntries = days.flatMap(({ entries }) => entries).filter((entry) => !entry.mealLogId);
  for (const ingredient of uneatenEntries.flatMap(scaleIngredients)) {
    const { grams = 0, mealCount = 0 } = needsById.get(ingredient.id) ?? {};
    needsById.set(ingredient.id, {
      ...ingredient,
      grams: grams + ingredient.grams,
      mealCount: mealCount + 1,
    });
  }
  return [...needsById.values()];
}

function listPlannedLines(
  ingredients: Catalogue['ingredients'],
  days: readonly DayPlan[],
  weekStart: LocalDate,
): GroceryLine[] {
  return sumIngredients(days).flatMap(({ id, name, aisle, grams, mealCount }) => {
    const purchase = ingredients[id]?.purchase;
    if (!purchase) return [];
    const qty =
      purchase.unit === 'g'
        ? Math.ceil(grams / WEIGHT_STEP_G) * WEIGHT_STEP_G
        : Math.max(1, Math.ceil(grams / purchase.grams - PACK_TOLERANCE));
    const { unit } = purchase;
    const flags = { checked: false, custom: false };
    // The id has no date, so that two devices which check one ingredient write one record.
    return {
      id: `plan/${id}`,
      weekStart,
      name,
      qty,
      unit,
      aisle,
      mealCount,
      extraQty: 0,
      ...flags,
    };
  });
}

function createStoredLine(item: GroceryItem, planned: GroceryLine | undefined): GroceryLine {
  return {
    ...item,
    aisle: AISLES.find((aisle) => aisle === item.aisle) ?? 'other',
    mealCount: planned?.mealCount ?? 0,
    extraQty: planned?.unit === item.unit ? Math.max(0, planned.qty - item.qty) : 0,
  };
}

/**
 * Builds the list for the next seven days. The first check fixes those dates, so that the list does
 * not grow each morning after shopping; when they have passed, the checks expire.
 */
export function buildGroceryList(input: GroceryListInput): GroceryList {
  const { ingredients, week, storedItems, today } = input;
  const earliestWeekStart = addDaysToDate(today, 1 - PLAN_DAY_COUNT);
  const currentItems = storedItems.filter(({ checked, custom, weekStart }) =>
    checked ? weekStart >= earliestWeekStart : custom,
  );
  const startDate = currentItems
    .filter(({ checked }) => checked)
    .reduce((earliest, { weekStart }) => (weekStart < earliest ? weekStart : earliest), today);
  const endDate = addDaysToDate(startDate, PLAN_DAY_COUNT - 1);

  const coveredDays = week.filter(({ date }) => date <= endDate);
  const linesById = new Map(
    listPlannedLines(ingredients, coveredDays, startDate).map((line) => [line.id, line]),
  );
  for (const item of currentItems) {
    linesById.set(item.id, createStoredLine(item, linesById.get(item.id)));
  }
  const lines = [...linesById.values()].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  const sections = AISLES.map((aisle) => ({
    aisle,
    lines: lines.filter((line) => line.aisle === aisle),
  }));
  return { startDate, endDate, sections: sections.filter((section) => section.lines.length > 0) };
}
