import {
  formatCount,
  formatLocalDate,
  formatPurchaseAmount,
  type Aisle,
  type GroceryLine,
  type GroceryList,
  type KitchenUnits,
} from '@evenweek/domain';
import Beef from 'lucide-react-native/icons/beef';
import Carrot from 'lucide-react-native/icons/carrot';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Milk from 'lucide-react-native/icons/milk';
import Pencil from 'lucide-react-native/icons/pencil';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Wheat from 'lucide-react-native/icons/wheat';

import type { IconComponent, Tone } from '@/design';

export const AISLE_CONTENT: Record<Aisle, { label: string; icon: IconComponent; tone: Tone }> = {
  produce: { label: 'Fruit and vegetables', icon: Carrot, tone: 'fibre' },
  meat_fish: { label: 'Meat and fish', icon: Beef, tone: 'protein' },
  chilled: { label: 'Dairy, eggs and chilled', icon: Milk, tone: 'water' },
  bakery: { label: 'Bakery', icon: Croissant, tone: 'full' },
  frozen: { label: 'Frozen', icon: Snowflake, tone: 'water' },
  tins: { label: 'Tins and jars', icon: Cylinder, tone: 'gentle' },
  dry_goods: { label: 'Grains, pulses and nuts', icon: Wheat, tone: 'full' },
  cupboard: { label: 'Check your cupboard', icon: CookingPot, tone: 'primary' },
  other: { label: 'Your own items', icon: Pencil, tone: 'primary' },
};

/** Returns an empty string for a custom item, whose amount is part of its name. */
export function formatLineAmount({ custom, qty, unit }: GroceryLine, units: KitchenUnits): string {
  return custom ? '' : formatPurchaseAmount(qty, unit, units);
}

export function describeLine(
  { custom, mealCount, extraQty, unit }: GroceryLine,
  units: KitchenUnits,
): string | null {
  if (extraQty > 0) return `Your plan changed: add ${formatPurchaseAmount(extraQty, unit, units)}`;
  return !custom && mealCount > 1 ? `For ${formatCount(mealCount, 'meal')}` : null;
}

export function formatDateRange({ startDate, endDate }: GroceryList): string {
  return `${formatLocalDate(startDate, 'EEE d MMM')} to ${formatLocalDate(endDate, 'EEE d MMM')}`;
}

function formatSharedLine(line: GroceryLine, units: KitchenUnits): string {
  const amount = formatLineAmount(line.checked ? { ...line, qty: line.extraQty } : line, units);
  return amount ? `- ${line.name}: ${amount}` : `- ${line.name}`;
}

export function isStillNeeded({ checked, extraQty }: GroceryLine): boolean {
  return !checked || extraQty > 0;
}

/** Formats what is still to buy as plain text. */
export function formatSharedList(list: GroceryList, units: KitchenUnits): string {
  const sections = list.sections.flatMap(({ aisle, lines }) => {
    const neededLines = lines.filter(isStillNeeded).map((line) => formatSharedLine(line, units));
    return neededLines.length === 0
      ? []
      : [[AISLE_CONTENT[aisle].label, ...neededLines].join('\n')];
  });
  return [`Grocery list, ${formatDateRange(list)}`, ...sections].join('\n\n');
}
