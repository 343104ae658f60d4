import {
  CUISINE_LABELS,
  CUISINES,
  formatNumber,
  sumNutrients,
  type DayPlan,
  type MealSlot,
  type MealTemplate,
  type NutrientTotals,
  type PlanInput,
  type PlanNotice,
  type PlanTag,
} from '@evenweek/domain';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Feather from 'lucide-react-native/icons/feather';
import Soup from 'lucide-react-native/icons/soup';

import type { IconComponent, TextTone } from '@/design';

interface TagContent {
  label: string;
  icon: IconComponent;
  tone: TextTone;
  description: string;
}

export const TAG_CONTENT: Record<PlanTag, TagContent> = {
  gentle: {
    label: 'Gentle day',
    icon: Feather,
    tone: 'gentle',
    description: 'Small, soft and low in fat, for when your appetite is at its quietest.',
  },
  standard: {
    label: 'Standard day',
    icon: Soup,
    tone: 'primary',
    description: 'Everyday portions, built around your protein target.',
  },
  full: {
    label: 'Full day',
    icon: CookingPot,
    tone: 'full',
    description: 'Heartier plates, in case your appetite is coming back.',
  },
};

export const SLOT_LABELS: Record<MealSlot, string> = {
  breakfast: 'Breakfast',
  morningSnack: 'Morning snack',
  lunch: 'Lunch',
  afternoonSnack: 'Snack',
  dinner: 'Dinner',
  topUp: 'Optional top-up',
};

export function formatDayTitle({ tag, daysSinceShot, doseNoun }: DayPlan): string {
  const { label } = TAG_CONTENT[tag];
  if (daysSinceShot === null) return label;
  return `${label} · ${daysSinceShot === 0 ? `${doseNoun} day` : `day ${daysSinceShot} since ${doseNoun}`}`;
}

export function describeDay({ tag, isDailyMedicine }: DayPlan): string {
  if (tag === 'gentle' && isDailyMedicine)
    return 'Small, soft and low in fat, because you’ve logged nausea three or more times this week.';
  return TAG_CONTENT[tag].description;
}

export function describeLutealDay({ tag }: DayPlan): string {
  return tag === 'gentle'
    ? 'Luteal phase: a little more energy'
    : 'Luteal phase: a little more energy and fibre';
}

export function formatRoundedProtein({ proteinG }: NutrientTotals): string {
  return `${formatNumber(proteinG)} g protein`;
}

/** Uses no-break spaces, so that a line wraps only between figures. */
export function formatRoundedFibreAndEnergy({ fibreG, kcal }: NutrientTotals): string {
  return `${formatNumber(fibreG)}\u00a0g\u00a0fibre · ${formatNumber(kcal)}\u00a0kcal`;
}

export function describeNotice(
  notice: PlanNotice,
  day: DayPlan,
  { targets }: PlanInput,
): { title: string; message: string } {
  const { proteinG, kcal } = sumNutrients(day.entries);
  const [plannedProtein, targetProtein] = [proteinG, targets.proteinG].map(
    (grams) => `${formatNumber(grams)} g`,
  );
  switch (notice) {
    case 'shortOfProtein':
      return {
        title: 'Short of protein',
        message: `This day reaches ${plannedProtein} of your ${targetProtein} target. Swap a meal, or add a protein-rich snack if you can manage one.`,
      };
    case 'overProteinLimit':
      return {
        title: 'Above your protein limit',
        message: `This day has ${plannedProtein}, and your clinician’s limit is ${targetProtein}. Swap a meal or have a smaller portion.`,
      };
    case 'shortOfEnergy':
      return {
        title: 'A light day',
        message: `These meals come to ${formatNumber(kcal)} kcal, less than we aim for. Add something you enjoy if you can.`,
      };
    case 'missingMeals':
      return {
        title: 'Some meals are missing',
        message:
          'No recipe fits your allergies, diet and dislikes for every meal. We never bend those, so some are left for you to choose.',
      };
    case 'repeatedMeals':
      return {
        title: 'Some meals repeat',
        message:
          'A main appears more than twice this week. Having fewer dislikes gives the plan more recipes to choose from.',
      };
  }
}

/** Returns null for a top-up, and for a cuisine that this version of the app does not know. */
export function formatCuisine({ cuisine, course }: MealTemplate): string | null {
  const knownCuisine = CUISINES.find((name) => name === cuisine);
  return knownCuisine && course !== 'top_up' ? CUISINE_LABELS[knownCuisine] : null;
}
