import { roundTo, type FoodItem } from '@evenweek/domain';

import { listTerms } from './tokenize';
import { REMOVABLE_PARTS } from '../../../content/foods/removableParts';
import { createFoodItem } from '../foods/food';
import type { FoodIndex } from '../foods/foodIndex';

function subtractPart(item: FoodItem, part: FoodItem, word: string): FoodItem {
  const subtract = (total: number, removed: number): number =>
    roundTo(Math.max(0, total - removed), 2);
  return {
    name: `${item.name}, no ${word}`,
    grams: subtract(item.grams, part.grams),
    proteinG: subtract(item.proteinG, part.proteinG),
    fibreG: item.fibreG === null ? null : subtract(item.fibreG, part.fibreG ?? 0),
    kcal: subtract(item.kcal, part.kcal),
  };
}

/** Returns `dish` less each of `excludedTerms` that is a part of it. */
export function removeParts(
  dish: FoodItem,
  excludedTerms: readonly string[],
  index: FoodIndex,
): FoodItem {
  let rest = dish;
  for (const term of new Set(excludedTerms)) {
    const part = REMOVABLE_PARTS.find(
      ([word, , , dishPattern]) => dishPattern.test(dish.name) && listTerms(word).includes(term),
    );
    if (!part) continue;
    const [word, foodName, weightShare] = part;
    const partFood = index.everydayFoodsByName.get(foodName);
    if (partFood)
      rest = subtractPart(rest, createFoodItem(partFood, dish.grams * weightShare), word);
  }
  return rest;
}
