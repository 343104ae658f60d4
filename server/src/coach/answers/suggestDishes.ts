import {
  clamp,
  joinAsProse,
  sumBy,
  type MemberSnapshot,
  type ParsedMessage,
} from '@evenweek/domain';

import { describeComposition, type FoodRules } from './foodRules';
import { RESTAURANT_KINDS } from './parseQuestion';
import {
  DISH_INGREDIENTS,
  type Dish,
  type DishIngredientName,
} from '../../../content/coach/food/ingredients';
import type { RestaurantKind } from '../../../content/coach/food/restaurantKind';

export const DISHES_PER_ANSWER = 3;
const FOOD_EXAMPLE_COUNT = 3;
const GENTLE_PORTION = 0.5;
/** The protein that one meal aims for is what is left today, within this range. */
const MEAL_PROTEIN_G = { minimum: 15, maximum: 40 };
const PROTEIN_ROUNDING_G = 5;

export function findRestaurantKind(message: ParsedMessage): RestaurantKind | undefined {
  return RESTAURANT_KINDS.find((kind) => message.matches(kind.cues));
}

function listIngredientNames([, gramsByIngredient]: Dish): DishIngredientName[] {
  return Object.keys(gramsByIngredient) as DishIngredientName[];
}

function estimateProteinG(dish: Dish): number {
  return sumBy(
    listIngredientNames(dish),
    (name) => (DISH_INGREDIENTS[name].proteinGPer100G * (dish[1][name] ?? 0)) / 100,
  );
}

function filterDishes(dishes: readonly Dish[], rules: FoodRules): Dish[] {
  return dishes.filter((dish) => rules.isAllowed(describeComposition(listIngredientNames(dish))));
}

export function listFoodExamples(foods: readonly Dish[], rules: FoodRules): string | null {
  const names = filterDishes(foods, rules).map(([name]) => name);
  return joinAsProse(names.slice(0, FOOD_EXAMPLE_COUNT), 'or') || null;
}

export function getRemainingProteinG({ targets, todayTotals }: MemberSnapshot): number | null {
  return targets && Math.max(0, targets.proteinG - Math.round(todayTotals.proteinG));
}

/**
 * Returns one line for each dish that the member can eat, the closest to their remaining protein
 * first. On a gentle day spicy dishes come last, and a dish that `canHalve` is a half portion.
 */
export function describeDishes(
  dishes: readonly Dish[],
  rules: FoodRules,
  snapshot: MemberSnapshot,
  canHalve: boolean,
): string[] {
  const isGentleDay = snapshot.planTag === 'gentle';
  const portion = isGentleDay && canHalve ? GENTLE_PORTION : 1;
  const { minimum, maximum } = MEAL_PROTEIN_G;
  const aimG = clamp(getRemainingProteinG(snapshot) ?? maximum, minimum, maximum);
  return filterDishes(dishes, rules)
    .map((dish) => {
      const proteinG = portion * estimateProteinG(dish);
      const spicePenalty = isGentleDay && 'chilli' in dish[1] ? maximum : 0;
      return { name: dish[0], proteinG, distance: Math.abs(aimG - proteinG) + spicePenalty };
    })
    .sort((first, second) => first.distance - second.distance)
    .map(({ name, proteinG }) => {
      const roundedG = Math.max(1, Math.round(proteinG / PROTEIN_ROUNDING_G)) * PROTEIN_ROUNDING_G;
      return `${name}: about ${roundedG} g of protein${portion < 1 ? ' in a half portion' : ''}.`;
    });
}
