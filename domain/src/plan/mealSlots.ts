import type { Course } from './catalogue';

/** In the order of the day. */
export const MEAL_SLOTS = [
  'breakfast',
  'morningSnack',
  'lunch',
  'afternoonSnack',
  'dinner',
  'topUp',
] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

export const SLOT_COURSES: Record<MealSlot, Course> = {
  breakfast: 'breakfast',
  morningSnack: 'snack',
  lunch: 'main',
  afternoonSnack: 'snack',
  dinner: 'main',
  topUp: 'top_up',
};

/** The fraction of the day's energy in each slot. The top-up is outside the day's energy. */
export type SlotShares = Partial<Record<MealSlot, number>>;

export function getSlotShares(mealsPerDay: number): SlotShares {
  if (mealsPerDay <= 2) return { lunch: 0.48, dinner: 0.52 };
  if (mealsPerDay === 3) return { breakfast: 0.28, lunch: 0.34, dinner: 0.38 };
  if (mealsPerDay === 4) return { breakfast: 0.24, lunch: 0.3, afternoonSnack: 0.14, dinner: 0.32 };
  return { breakfast: 0.22, morningSnack: 0.12, lunch: 0.26, afternoonSnack: 0.12, dinner: 0.28 };
}
