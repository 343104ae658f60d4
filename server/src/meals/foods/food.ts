import { roundTo, type FoodItem, type FoodPortion } from '@evenweek/domain';

import { LIQUID_GROUPS } from '../../../content/foods/foodGroups';
import {
  PORTION_UNITS,
  type FoodGroup,
  type PortionKey,
  type PortionWeights,
} from '../../../content/foods/foodRow';

export interface Food {
  name: string;
  /** Null for a food of the USDA long tail. */
  group: FoodGroup | null;
  per100g: { kcal: number; proteinG: number; fibreG: number | null };
  portions: PortionWeights;
}

/** One way to name a food. Its terms match in any order. */
export interface FoodName {
  food: Food;
  /** Every one of these must be present. */
  terms: string[];
  /** The noun that the other terms qualify: "sandwich" in "ham sandwich", "pasta" in "pasta with pesto". */
  headTerm: string;
  /** Optional terms, which choose between the USDA foods that share a name. */
  descriptors: string[];
  /** True for "mac and cheese", whose terms may lie on both sides of a connector. */
  hasConnector: boolean;
  /** Subtracted from the score of a match. */
  penalty: number;
}

const MAX_OFFERED_PORTION_COUNT = 6;
const OFFERED_PORTION_KEYS: PortionKey[] = [
  ...PORTION_UNITS.filter((unit) => unit !== 'serving'),
  'serving',
  'small',
  'large',
];

export function isLiquid(food: Food): boolean {
  return food.group !== null && LIQUID_GROUPS.includes(food.group);
}

function formatPortionLabel(key: PortionKey): string {
  return key === 'each' ? 'whole' : key;
}

/** Returns the portions that the app offers for `food`, without two of the same weight. */
function listPortions(food: Food): FoodPortion[] {
  const portions: FoodPortion[] = [];
  for (const key of OFFERED_PORTION_KEYS) {
    const grams = food.portions[key];
    if (grams !== undefined && !portions.some((portion) => portion.grams === grams))
      portions.push({ label: formatPortionLabel(key), grams });
  }
  return portions.slice(0, MAX_OFFERED_PORTION_COUNT);
}

export function createFoodItem(food: Food, exactGrams: number): FoodItem {
  const grams = roundTo(exactGrams, exactGrams < 10 ? 1 : 0);
  const { kcal, proteinG, fibreG } = food.per100g;
  const scale = (value: number): number => roundTo((value * grams) / 100, 2);
  return {
    name: food.name,
    grams,
    proteinG: scale(proteinG),
    fibreG: fibreG === null ? null : scale(fibreG),
    kcal: scale(kcal),
    portions: listPortions(food),
  };
}
