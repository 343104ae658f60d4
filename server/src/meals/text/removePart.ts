import { roundTo, type FoodItem } from '@evenweek/domain';

import { REMOVABLE_PARTS } from '../../../content/foods/foodGroups';
import { createFoodItem, type Food } from '../foods/food';
import type { FoodIndex } from '../foods/foodIndex';

/** Returns `item` without one serving of the part `term` for each serving of `dish`, if `dish` has that part. */
export function removePart(item: FoodItem, dish: Food, term: string, index: FoodIndex): FoodItem {
  const part = REMOVABLE_PARTS.find(
    ({ word, dishPattern }) => word === term && dishPattern.test(dish.name),
  );
  const partFood = part && index.everydayFoodsByName.get(part.foodName);
  if (!partFood || !index.includedPartsByGroup.has(dish.group)) return item;

  const servingCount = item.grams / dish.portions.serving;
  const removedItem = createFoodItem(partFood, partFood.portions.serving * servingCount);
  if (removedItem.grams >= item.grams) return item;
  const subtract = (total: number, removed: number): number =>
    roundTo(Math.max(0, total - removed), 2);
  return {
    name: `${item.name}, no ${term}`,
    grams: subtract(item.grams, removedItem.grams),
    proteinG: subtract(item.proteinG, removedItem.proteinG),
    fibreG: item.fibreG === null ? null : subtract(item.fibreG, removedItem.fibreG ?? 0),
    kcal: subtract(item.kcal, removedItem.kcal),
  };
}
