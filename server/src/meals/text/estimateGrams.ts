import type { Quantity } from './splitPhrases';
import { CANNED_DISH_GROUPS } from '../../../content/foods/foodGroups';
import type { PortionSize, PortionUnit } from '../../../content/foods/foodRow';
import { isLiquid, type Food } from '../foods/food';

const SIZE_FACTORS: Record<PortionSize, number> = { mini: 0.4, small: 0.7, medium: 1, large: 1.4 };

/** The volume of each unit, in US cups. */
const CUP_FRACTIONS: Partial<Record<PortionUnit, number>> = {
  tsp: 1 / 48,
  tbsp: 1 / 16,
  cup: 1,
  glass: 1,
  mug: 1.25,
  bowl: 1.5,
  plate: 1.75,
  pint: 2,
};

/** The weight of the units that vary little between foods. */
const FIXED_GRAMS: Partial<Record<PortionUnit, number>> = {
  pinch: 0.5,
  leaf: 5,
  pat: 7,
  bite: 15,
  sip: 20,
  splash: 30,
  handful: 30,
  shot: 42,
  sleeve: 110,
};
const LIQUID_GRAMS: Partial<Record<PortionUnit, number>> = { can: 355, bottle: 500 };

const LIQUID_CUP_GRAMS = 240;
const SOLID_CUP_GRAMS = 150;
const DISH_CAN_GRAMS = 400;
const MAX_CANDY_PIECE_GRAMS = 12;
const MAX_SLICE_GRAMS = 30;
/** A count with no unit that comes to more than this is a weight: "150 chicken". */
const MAX_COUNTED_GRAMS = 2500;
const MIN_BARE_WEIGHT_GRAMS = 30;

function getCupGrams(food: Food): number {
  const { cup, tbsp } = food.portions;
  if (cup !== undefined) return cup;
  if (tbsp !== undefined) return tbsp * 16;
  return isLiquid(food) ? LIQUID_CUP_GRAMS : SOLID_CUP_GRAMS;
}

function getUnitGrams(food: Food, unit: PortionUnit): number {
  const { portions } = food;
  if (unit === 'can' && CANNED_DISH_GROUPS.some((group) => group === food.group))
    return portions.can ?? DISH_CAN_GRAMS;
  const cupFraction = CUP_FRACTIONS[unit];
  const knownGrams =
    portions[unit] ?? FIXED_GRAMS[unit] ?? (isLiquid(food) ? LIQUID_GRAMS[unit] : undefined);
  if (knownGrams !== undefined) return knownGrams;
  if (cupFraction !== undefined) return cupFraction * getCupGrams(food);
  if (unit === 'piece' && food.group === 'confectionery')
    return Math.min(portions.each ?? portions.serving, MAX_CANDY_PIECE_GRAMS);
  if (unit === 'square') return getUnitGrams(food, 'piece');
  if (unit === 'slice') return portions.piece ?? getSliceGrams(food);
  if (unit === 'piece' && portions.each === portions.serving) return portions.serving;
  if (unit === 'piece')
    return portions.slice ?? Math.min(portions.each ?? Infinity, portions.serving);
  if (unit === 'bag') return portions.packet ?? portions.serving;
  if (unit === 'packet') return portions.bag ?? portions.container ?? portions.serving;
  return portions.serving;
}

/** A slice of a dish is a serving of it; a slice of a whole food is thin. */
function getSliceGrams({ group, portions }: Food): number {
  const isThinlySliced = group === 'fruits' || group === 'vegetables' || group === 'meats';
  return isThinlySliced ? Math.min(portions.serving, MAX_SLICE_GRAMS) : portions.serving;
}

function getItemGrams(food: Food, { unit, size }: Quantity): number {
  const { portions } = food;
  const sizeFactor = size ? SIZE_FACTORS[size] : 1;
  const sizeGrams = size && portions[size];
  if (!unit) return sizeGrams ?? (portions.each ?? portions.serving) * sizeFactor;
  // A size is that of a serving or cup for fries or coffee, but that of one item for crackers.
  const isServingUnit = unit === 'serving' || (unit === 'cup' && portions.each === undefined);
  if (isServingUnit && sizeGrams !== undefined && sizeGrams > portions.serving / 2)
    return sizeGrams;
  const sizedUnitGrams = size && portions[`${size} ${unit === 'piece' ? 'slice' : unit}`];
  return sizedUnitGrams ?? getUnitGrams(food, unit) * sizeFactor;
}

/** Returns the weight of `quantity` of `food`, or of its usual serving when `quantity` is empty. */
export function estimateGrams(food: Food, quantity: Quantity): number {
  const { count, grams, unit, size, hasArticle } = quantity;
  if (grams !== undefined) return grams;
  if (count === undefined && !unit && !size && !hasArticle) return food.portions.serving;
  const countedGrams = (count ?? 1) * getItemGrams(food, quantity);
  const isBareWeight =
    !unit &&
    count !== undefined &&
    count >= MIN_BARE_WEIGHT_GRAMS &&
    countedGrams > MAX_COUNTED_GRAMS;
  return isBareWeight ? count : countedGrams;
}
