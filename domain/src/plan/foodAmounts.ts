import { formatNumber, KG_PER_LB, ML_PER_FL_OZ, type Units } from '../quantities';

export type KitchenUnits = 'metric' | 'us';

const OZ_PER_LB = 16;
const GRAMS_PER_OZ = (1000 * KG_PER_LB) / OZ_PER_LB;
/** Smaller amounts are shown to a quarter of an ounce, and larger ones to a half. */
const MAX_QUARTERED_OZ = 4;
const OVEN_STEP_F = 25;

const QUARTER_GLYPHS = ['', '¼', '½', '¾'];
const UNIT_PLURALS: Readonly<Record<string, string>> = {
  g: 'g',
  ml: 'ml',
  tsp: 'tsp',
  tbsp: 'tbsp',
  bunch: 'bunches',
  loaf: 'loaves',
};

/** Follows the volume unit, because many who weigh themselves in pounds or stone cook in grams. */
export function getKitchenUnits({ volumeUnit }: Units): KitchenUnits {
  return volumeUnit === 'floz' ? 'us' : 'metric';
}

/** Formats `value` to the nearest quarter: "½", "1¼". */
function formatQuarters(value: number): string {
  const quarterCount = Math.round(value * 4);
  const wholePart = quarterCount >= 4 ? formatNumber(Math.floor(quarterCount / 4)) : '';
  return `${wholePart}${QUARTER_GLYPHS[quarterCount % 4]}` || '0';
}

function formatUnconvertedAmount(qty: number, unit: string): string {
  if (unit === 'piece') return formatQuarters(qty);
  if (unit === 'g' && qty >= 1000) return `${formatNumber(qty / 1000, 2)} kg`;
  return `${formatQuarters(qty)} ${qty > 1 ? (UNIT_PLURALS[unit] ?? `${unit}s`) : unit}`;
}

function formatOunces(ounces: number): string {
  const step = ounces < MAX_QUARTERED_OZ ? 0.25 : 0.5;
  return formatQuarters(Math.max(1, Math.round(ounces / step)) * step);
}

/** Formats an amount to measure: "2", "½ tsp", "140 g", "5 oz". */
export function formatRecipeAmount(qty: number, unit: string, units: KitchenUnits): string {
  if (units === 'us' && unit === 'g') return `${formatOunces(qty / GRAMS_PER_OZ)} oz`;
  if (units === 'us' && unit === 'ml') return `${formatOunces(qty / ML_PER_FL_OZ)} fl oz`;
  return formatUnconvertedAmount(qty, unit);
}

/** Formats an amount to buy: "3 tins", "1.25 kg", "1½ lb". A converted weight is rounded up. */
export function formatPurchaseAmount(qty: number, unit: string, units: KitchenUnits): string {
  if (units === 'metric' || unit !== 'g') return formatUnconvertedAmount(qty, unit);
  const ounces = Math.ceil(qty / GRAMS_PER_OZ);
  if (ounces < OZ_PER_LB) return `${ounces} oz`;
  return `${formatQuarters(Math.ceil((4 * ounces) / OZ_PER_LB) / 4)} lb`;
}

/** Returns `step` with its oven temperatures in `units`: "200°C" becomes "400°F". */
export function formatRecipeStep(step: string, units: KitchenUnits): string {
  if (units === 'metric') return step;
  return step.replace(/(\d{3})°C/g, (_, celsius: string) => {
    const fahrenheit = Number(celsius) * 1.8 + 32;
    return `${Math.round(fahrenheit / OVEN_STEP_F) * OVEN_STEP_F}°F`;
  });
}
