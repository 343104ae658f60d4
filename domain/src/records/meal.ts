import { z } from 'zod';

import { ALLERGENS } from '../food';
import { RANGES } from '../quantities';
import {
  createNumberSchema,
  createTextSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  recordIdSchema,
} from './fields';

export const MEAL_SOURCES = ['photo', 'text', 'plan', 'manual', 'import'] as const;
export type MealSource = (typeof MEAL_SOURCES)[number];

const nutrientSchema = z.number().min(0).max(1_000_000);

export const MAX_MEAL_ITEM_COUNT = 100;
const MAX_PORTION_COUNT = 10;

/** A household measure of one food, such as a slice of 28 g. */
const foodPortionSchema = z.object({
  label: nameSchema,
  grams: createNumberSchema(RANGES.foodGrams).positive(),
});
export type FoodPortion = z.infer<typeof foodPortionSchema>;

export const foodItemSchema = z.object({
  name: nameSchema,
  grams: createNumberSchema(RANGES.foodGrams),
  proteinG: nutrientSchema,
  /** Null when the source has no fibre figure. */
  fibreG: nutrientSchema.nullable(),
  kcal: nutrientSchema,
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).optional(),
  portions: z.array(foodPortionSchema).max(MAX_PORTION_COUNT).optional(),
});
export type FoodItem = z.infer<typeof foodItemSchema>;

const foodItemsSchema = z.array(foodItemSchema).max(MAX_MEAL_ITEM_COUNT);

export const mealLogSchema = z.object({
  id: recordIdSchema,
  eatenAtMs: instantSchema,
  localDate: localDateSchema,
  title: nameSchema,
  source: z.enum(MEAL_SOURCES),
  photoUrl: createTextSchema(500).nullable(),
  /** The catalogue meal that was eaten, when source is plan. */
  mealId: recordIdSchema.nullable(),
  items: foodItemsSchema,
  proteinG: nutrientSchema,
  fibreG: nutrientSchema,
  kcal: nutrientSchema,
});
export type MealLog = z.infer<typeof mealLogSchema>;

export const favouriteMealSchema = z.object({
  id: recordIdSchema,
  title: nameSchema,
  items: foodItemsSchema,
});
export type FavouriteMeal = z.infer<typeof favouriteMealSchema>;
