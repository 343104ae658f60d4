import { formatNumber, MAX_NAME_LENGTH, roundTo } from '../quantities';
import type { FoodItem, FoodPortion } from '../records/meal';

const MAX_TITLED_FOOD_COUNT = 3;
/** A weight within this many portions of a whole or half count is shown as that count. */
const PORTION_COUNT_TOLERANCE = 0.03;

/** Multiplies the weight and nutrients of `item` by `factor`. Unknown fibre stays unknown. */
export function scaleFoodItem(item: FoodItem, factor: number): FoodItem {
  const scale = (value: number): number => roundTo(value * factor, 2);
  if (factor === 1) return item;
  return {
    ...item,
    grams: scale(item.grams),
    proteinG: scale(item.proteinG),
    fibreG: item.fibreG === null ? null : scale(item.fibreG),
    kcal: scale(item.kcal),
  };
}

/** Names a meal after its first foods: "Egg and toast", "Salmon, rice and 2 more". */
export function createMealTitle(items: readonly FoodItem[]): string {
  const names = [...new Set(items.map(({ name }) => name.replace(/,.*/s, '').trim() || name))];
  const shownNames =
    names.length > MAX_TITLED_FOOD_COUNT
      ? [
          ...names.slice(0, MAX_TITLED_FOOD_COUNT - 1),
          `${names.length - MAX_TITLED_FOOD_COUNT + 1} more`,
        ]
      : names;
  const parts = shownNames.map((name, index) => (index === 0 ? name : lowerCommonNoun(name)));
  const lastPart = parts.pop() ?? 'Meal';
  const title = parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
  return title.length > MAX_NAME_LENGTH ? (names[0] ?? 'Meal') : title;
}

/** Leaves names with a second capital ("Big Mac") and nationalities ("Greek yogurt") as they are. */
function lowerCommonNoun(name: string): string {
  const isProperName =
    /.\p{Lu}|^(American|Caesar|English|French|Greek|Italian|Spanish|Swiss) /u.test(name);
  return isProperName ? name : name.toLowerCase();
}

export interface PortionCount {
  portion: FoodPortion;
  count: number;
}

/** Returns the first of `portions` of which `grams` is a whole or half count. */
export function findPortionCount(
  portions: readonly FoodPortion[],
  grams: number,
): PortionCount | null {
  for (const portion of portions) {
    const exactCount = grams / portion.grams;
    const count = Math.round(exactCount * 2) / 2;
    if (count > 0 && Math.abs(exactCount - count) <= PORTION_COUNT_TOLERANCE)
      return { portion, count };
  }
  return null;
}

function pluralizeLabel(label: string): string {
  if (/^(whole|small|large|tbsp|tsp)$/.test(label)) return label;
  return `${label.replace(/y$/, 'ie').replace(/f$/, 've').replace(/s$/, 'se')}s`;
}

/** Formats "½ cup", "2 slices" or "1.2 servings". */
export function formatPortionCount({ portion, count }: PortionCount): string {
  if (portion.label === 'whole' && roundTo(count, 1) === 0.5) return 'Half';
  const countText = formatNumber(count, 1).replace(/(^0)?\.5$/, '½');
  return `${countText} ${roundTo(count, 1) > 1 ? pluralizeLabel(portion.label) : portion.label}`;
}
