import { sumNutrients, type NutrientTotals } from '../meal/nutrientTotals';
import { clamp, sumBy } from '../quantities';
import { getSlotShares, MEAL_SLOTS, type MealSlot } from './mealSlots';
import type { CalendarDay } from './planCalendar';
import type { PlanTag } from './planTag';
import type { PlanEntry, PlanInput } from './planTypes';

const GENTLE_MAX_ENERGY_FRACTION = 0.7;
export const MAX_TOP_UP_KCAL = 250;
/** A day below this fraction of the protein target is short of protein. */
export const SUFFICIENT_PROTEIN_FRACTION = 0.9;
const TOP_UP_THRESHOLD_KCAL = 1200;
const MIN_TOP_UP_KCAL = 120;
/** A smaller share weighs a miss more heavily, so a top-up closes the protein gap first. */
const TOP_UP_ENERGY_SHARE = 0.4;
const TOP_UP_PROTEIN_SHARE = 0.25;
const LUTEAL_ENERGY_FACTOR = 1.05;
const LUTEAL_FIBRE_FACTOR = 1.25;

/** The gentle factor leaves room for the luteal increase under GENTLE_MAX_ENERGY_FRACTION. */
const ENERGY_FACTORS: Record<PlanTag, number> = { gentle: 0.665, standard: 1, full: 1.1 };
const GENTLE_FIBRE_FACTOR = 0.6;
/** How far one meal may depart from its share of the day to make up for the others. */
const MAX_SHARE_DEVIATION = 0.3;

/** What the portion in one slot should provide. */
export interface SlotGoal extends NutrientTotals {
  slot: MealSlot;
  maxKcal: number;
  /** The slot's share of the day's goal, against which deviations are measured. */
  scale: NutrientTotals;
}

export function getDayGoal(targets: NutrientTotals, day: CalendarDay): NutrientTotals {
  const kcal = targets.kcal * ENERGY_FACTORS[day.tag] * (day.isLuteal ? LUTEAL_ENERGY_FACTOR : 1);
  // Extra fibre can worsen nausea, so gentle days get none in any phase.
  const lutealFibreFactor = day.isLuteal ? LUTEAL_FIBRE_FACTOR : 1;
  const fibreFactor = day.tag === 'gentle' ? GENTLE_FIBRE_FACTOR : lutealFibreFactor;
  return { kcal, proteinG: targets.proteinG, fibreG: targets.fibreG * fibreFactor };
}

export function sumMainEntries(entries: readonly PlanEntry[]): NutrientTotals {
  return sumNutrients(entries.filter(({ slot }) => slot !== 'topUp'));
}

export function isTopUpNeeded(
  { targets, hasProteinLimit }: PlanInput,
  day: CalendarDay,
  entries: readonly PlanEntry[],
): boolean {
  const { kcal, proteinG } = sumMainEntries(entries);
  const isShortOfProtein =
    !hasProteinLimit && proteinG < targets.proteinG * SUFFICIENT_PROTEIN_FRACTION;

  return isShortOfProtein || (day.tag === 'gentle' && kcal < TOP_UP_THRESHOLD_KCAL);
}

function getTopUpGoal(targets: NutrientTotals, totals: NutrientTotals): SlotGoal {
  return {
    slot: 'topUp',
    kcal: clamp(TOP_UP_THRESHOLD_KCAL - totals.kcal, MIN_TOP_UP_KCAL, MAX_TOP_UP_KCAL),
    proteinG: Math.max(0, targets.proteinG - totals.proteinG),
    fibreG: 0,
    maxKcal: MAX_TOP_UP_KCAL,
    scale: {
      kcal: targets.kcal * TOP_UP_ENERGY_SHARE,
      proteinG: targets.proteinG * TOP_UP_PROTEIN_SHARE,
      fibreG: targets.fibreG,
    },
  };
}

/** Gives `slot` its share of what the day still lacks after the entries in the other slots. */
export function getSlotGoal(
  { targets, preferences }: PlanInput,
  day: CalendarDay,
  slot: MealSlot,
  entries: readonly PlanEntry[],
): SlotGoal {
  const otherEntries = entries.filter((entry) => entry.slot !== slot);
  const totals = sumMainEntries(otherEntries);
  if (slot === 'topUp') return getTopUpGoal(targets, totals);

  const shares = getSlotShares(preferences.mealsPerDay);
  const share = shares[slot] ?? 0;
  const emptySlots = MEAL_SLOTS.filter(
    (name) => !otherEntries.some((entry) => entry.slot === name),
  );
  const remainderShare = share / sumBy(emptySlots, (name) => shares[name] ?? 0);
  const dayGoal = getDayGoal(targets, day);
  const scale = {
    kcal: dayGoal.kcal * share,
    proteinG: dayGoal.proteinG * share,
    fibreG: dayGoal.fibreG * share,
  };
  const getRemainder = (nutrient: keyof NutrientTotals): number =>
    clamp(
      (dayGoal[nutrient] - totals[nutrient]) * remainderShare,
      scale[nutrient] * (1 - MAX_SHARE_DEVIATION),
      scale[nutrient] * (1 + MAX_SHARE_DEVIATION),
    );
  return {
    slot,
    kcal: getRemainder('kcal'),
    proteinG: getRemainder('proteinG'),
    fibreG: getRemainder('fibreG'),
    maxKcal: day.tag === 'gentle' ? targets.kcal * share * GENTLE_MAX_ENERGY_FRACTION : Infinity,
    scale,
  };
}
