import type { NutrientTotals } from '../meal/nutrientTotals';
import type { MealLog, PlanDay, Preferences } from '../records';
import type { MealTemplate } from './catalogue';
import type { MealSlot } from './mealSlots';
import type { CalendarDay } from './planCalendar';

export type EatenMeal = Pick<
  MealLog,
  'id' | 'localDate' | 'mealId' | 'title' | 'proteinG' | 'fibreG' | 'kcal'
>;

export interface PlanInput {
  meals: readonly MealTemplate[];
  calendar: readonly CalendarDay[];
  preferences: Omit<Preferences, 'id'>;
  /** For a standard day. */
  targets: NutrientTotals;
  /** Makes the protein target a ceiling. */
  hasProteinLimit: boolean;
  /** Saved days. Their meals are kept while they fit, and earlier dates count against repeats. */
  storedDays: readonly PlanDay[];
  mealLogs: readonly EatenMeal[];
  /** Varies the choice among meals that fit about equally well. */
  seed?: string;
}

/** One portion of a recipe in one slot. The nutrients are for the portion, or as logged once it is eaten. */
export interface PlanEntry extends NutrientTotals {
  slot: MealSlot;
  meal: MealTemplate;
  servings: number;
  isSwapped: boolean;
  /** The id of the meal log, once the meal is eaten. */
  mealLogId: string | null;
}

export type PlanNotice =
  'shortOfProtein' | 'overProteinLimit' | 'shortOfEnergy' | 'missingMeals' | 'repeatedMeals';

export interface DayPlan extends CalendarDay {
  /** In the order of the day; a top-up is last. */
  entries: PlanEntry[];
  /** Without the top-up. */
  totals: NutrientTotals;
  notices: PlanNotice[];
  /** Identifies the settings that the meals were chosen for. */
  settingsKey: string;
}
