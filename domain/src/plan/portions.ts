import { formatNumber, roundTo } from '../quantities';
import type { FoodItem } from '../records';
import type { Catalogue, MealIngredient, RecipeUnit } from './catalogue';
import type { PlanEntry } from './planTypes';

const QUARTER_GLYPHS = ['', '¼', '½', '¾'];
const UNIT_PLURALS: Readonly<Record<string, string>> = {
  g: 'g',
  ml: 'ml',
  tsp: 'tsp',
  tbsp: 'tbsp',
  bunch: 'bunches',
  loaf: 'loaves',
};

/** Returns the finest amount of `unit` that a kitchen measures, around `qty`. */
function getMeasuringStep(qty: number, unit: RecipeUnit): number {
  if (unit === 'g' || unit === 'ml') return qty < 20 ? 1 : 5;
  return unit === 'clove' || unit === 'stick' ? 0.5 : 0.25;
}

/** Returns the ingredients of `entry` for its servings, rounded to measurable amounts. */
export function scaleIngredients({ meal, servings }: PlanEntry): MealIngredient[] {
  return meal.ingredients.map((ingredient) => {
    const exactQty = ingredient.qty * servings;
    const step = getMeasuringStep(exactQty, ingredient.unit);
    const qty = Math.max(1, Math.round(exactQty / step)) * step;
    return { ...ingredient, qty, grams: (ingredient.grams * qty) / ingredient.qty };
  });
}

/** Formats `value` to the nearest quarter: "½", "1¼". */
export function formatQuarters(value: number): string {
  const quarterCount = Math.round(value * 4);
  const wholePart = quarterCount >= 4 ? formatNumber(Math.floor(quarterCount / 4)) : '';
  return `${wholePart}${QUARTER_GLYPHS[quarterCount % 4]}` || '0';
}

/** Formats a recipe or purchase amount: "2", "½ tsp", "3 tins", "1.25 kg". */
export function formatFoodAmount(qty: number, unit: string): string {
  if (unit === 'piece') return formatQuarters(qty);
  if (unit === 'g' && qty >= 1000) return `${formatNumber(qty / 1000, 2)} kg`;
  return `${formatQuarters(qty)} ${qty > 1 ? (UNIT_PLURALS[unit] ?? `${unit}s`) : unit}`;
}

/** Returns the foods to log for eating `fraction` of `entry`: one for each ingredient with energy. */
export function listEatenFoods(
  ingredients: Catalogue['ingredients'],
  { meal, servings }: PlanEntry,
  fraction: number,
): FoodItem[] {
  return meal.ingredients.flatMap(({ id, name, grams: servingGrams }) => {
    const per100g = ingredients[id]?.per100g;
    if (!per100g || per100g.kcal === 0) return [];
    const grams = servingGrams * servings * fraction;
    const scale = (amountPer100g: number): number => roundTo((amountPer100g * grams) / 100, 2);
    return {
      name,
      grams: Math.max(1, Math.round(grams)),
      proteinG: scale(per100g.proteinG),
      fibreG: scale(per100g.fibreG),
      kcal: scale(per100g.kcal),
    };
  });
}
