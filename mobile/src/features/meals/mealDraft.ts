import {
  createMealTitle,
  type FoodItem,
  type LocalDate,
  type LocalTime,
  type MealLog,
  type MealSource,
} from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';

import type { LocalValue } from '@/db/localValues';

export interface DraftItem {
  key: string;
  /** The figures as first given. Edits scale from these, so that rounding never accumulates. */
  base: FoodItem;
  gramsText: string;
}

export interface MealTime {
  date: LocalDate;
  time: LocalTime;
}

/** The meal on the result screen. */
export interface MealReview {
  source: MealSource;
  mealId: string | null;
  /** Blank to name the meal after its foods. */
  title: string;
  items: DraftItem[];
  unmatchedPhrases: string[];
  eatenShare: number;
  /** Null until the member sets it: a new meal then gets the time of saving, and a logged one keeps its own. */
  mealTime: MealTime | null;
  isEdited: boolean;
}

export interface MealDraft {
  /** The id of the meal log that the draft becomes. */
  id: string;
  description: string;
  hasPhoto: boolean;
  /** Null until the photo is uploaded. */
  photoUrl: string | null;
  review: MealReview | null;
}

export type UpdateDraft = (changes: Partial<MealDraft>) => void;

/** The unsaved new meal, which outlives the screen and the process. */
export const MEAL_DRAFT: LocalValue<MealDraft | null> = { key: 'mealDraft', defaultValue: null };

export function createEmptyDraft(): MealDraft {
  return { id: randomUUID(), description: '', hasPhoto: false, photoUrl: null, review: null };
}

export function createDraftItem(base: FoodItem): DraftItem {
  return { key: randomUUID(), base, gramsText: String(base.grams) };
}

export interface ReviewInput {
  source: MealSource;
  items: readonly FoodItem[];
  title?: string;
  mealId?: string | null;
  unmatchedPhrases?: string[];
}

export function createReview(input: ReviewInput, mealTime: MealTime | null): MealReview {
  const { source, items, title = '', mealId = null, unmatchedPhrases = [] } = input;
  return {
    source,
    mealId,
    title: title === createMealTitle(items) ? '' : title,
    items: items.map(createDraftItem),
    unmatchedPhrases,
    eatenShare: 1,
    mealTime,
    isEdited: false,
  };
}

/** An imported meal can have totals and no items. */
export function listLoggedItems({ items, title, proteinG, fibreG, kcal }: MealLog): FoodItem[] {
  return items.length > 0 ? items : [{ name: title, grams: 0, proteinG, fibreG, kcal }];
}
