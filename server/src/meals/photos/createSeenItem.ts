import type { FoodItem } from '@evenweek/domain';

import type { SeenFood } from './photoAnalyzer';
import { createFoodItem, type Food } from '../foods/food';
import { findFoodByName } from '../text/analyzeText';

const KCAL_PER_PROTEIN_G = 4;

function createEstimatedFood({ name, grams, kcalPer100g, proteinPer100g }: SeenFood): Food {
  const proteinG = Math.min(proteinPer100g, kcalPer100g / KCAL_PER_PROTEIN_G);
  return {
    name,
    group: null,
    per100g: { kcal: kcalPer100g, proteinG, fibreG: null },
    portions: { serving: grams },
  };
}

/** Takes the nutrients from the food tables. The model's own estimate serves only for a food they lack. */
export function createSeenItem(seenFood: SeenFood): FoodItem {
  const food = findFoodByName(seenFood.name) ?? createEstimatedFood(seenFood);
  return createFoodItem(food, seenFood.grams);
}
