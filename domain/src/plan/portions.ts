import { roundTo } from '../quantities';
import type { FoodItem } from '../records';
import type { Catalogue, MealIngredient, RecipeUnit } from './catalogue';
import type { PlanEntry } from './planTypes';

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
