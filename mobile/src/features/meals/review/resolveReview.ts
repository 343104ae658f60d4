import {
  createMealTitle,
  getInstantMs,
  parseNumber,
  RANGES,
  scaleFoodItem,
  type FoodItem,
  type MealLog,
  type NumberResult,
} from '@evenweek/domain';

import type { Moment } from '@/services/clock';

import type { DraftItem, MealDraft, MealReview } from '../mealDraft';
import type { MealInput } from '../recordMeal';

const GRAMS_RULE = { ...RANGES.foodGrams, minimum: 0.1 };
/** A food that was entered with no weight cannot be scaled by weight. */
const NO_WEIGHT: NumberResult = { isValid: true, value: 0 };

export function parseGrams({ base, gramsText }: DraftItem): NumberResult {
  return base.grams === 0 ? NO_WEIGHT : parseNumber(gramsText, GRAMS_RULE);
}

/** Returns the food as served. While its weight is invalid, it counts for nothing. */
export function getServedItem(item: DraftItem): FoodItem {
  const grams = parseGrams(item);
  if (item.base.grams === 0) return item.base;
  return scaleFoodItem(item.base, grams.isValid ? grams.value / item.base.grams : 0);
}

export function listEatenItems({ items, eatenShare }: MealReview): FoodItem[] {
  return items.map((item) => scaleFoodItem(getServedItem(item), eatenShare));
}

export function getReviewTitle({ title, items }: MealReview): string {
  return title.trim() || createMealTitle(items.map(({ base }) => base));
}

export function isInFuture(
  { mealTime }: MealReview,
  { nowMs, timeZone }: Omit<Moment, 'today'>,
): boolean {
  return mealTime !== null && getInstantMs(mealTime.date, mealTime.time, timeZone) > nowMs;
}

/** Returns why `review` cannot be saved, or null if it can. */
export function findSaveProblem(review: MealReview, moment: Moment): string | null {
  if (review.items.length === 0) return 'Add a food first.';
  const invalidItem = review.items.find((item) => !parseGrams(item).isValid);
  if (invalidItem) return `Check the weight of ${invalidItem.base.name}.`;
  return isInFuture(review, moment) ? 'Check the time: it hasn’t happened yet.' : null;
}

/** `loggedMeal` is the meal that is being edited, if any. */
export function createMealInput(
  draft: MealDraft,
  review: MealReview,
  loggedMeal: MealLog | null,
  { nowMs, timeZone }: Moment,
): MealInput {
  const { mealTime, source, mealId } = review;
  return {
    id: draft.id,
    source,
    mealId,
    title: getReviewTitle(review),
    items: listEatenItems(review),
    photoUrl: draft.hasPhoto ? (loggedMeal?.photoUrl ?? draft.photoUrl) : null,
    eatenAtMs: mealTime
      ? getInstantMs(mealTime.date, mealTime.time, timeZone)
      : (loggedMeal?.eatenAtMs ?? nowMs),
    localDate: mealTime?.date ?? loggedMeal?.localDate,
  };
}
