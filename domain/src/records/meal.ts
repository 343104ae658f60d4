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

export const foodItemSchema = z.object({
  name: nameSchema,
  grams: createNumberSchema(RANGES.foodGrams),
  proteinG: nutrientSchema,
  /** Null when the source has no fibre figure. */
  fibreG: nutrientSchema.nullable(),
  kcal: nutrientSchema,
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).optional(),
});
export type FoodItem = z.infer<typeof foodItemSchema>;

const foodItemsSchema = z.array(foodItemSchema).max(100);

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
