import { z } from 'zod';

import { createTextSchema, localDateSchema, nameSchema, recordIdSchema } from './fields';
import { MEAL_SLOTS } from '../plan/mealSlots';
import { PLAN_TAGS } from '../plan/planTag';

export const plannedMealSchema = z.object({
  slot: z.enum(MEAL_SLOTS),
  mealId: recordIdSchema,
  servings: z.number().positive().max(10),
  isSwapped: z.boolean(),
});
export type PlannedMeal = z.infer<typeof plannedMealSchema>;

/** The id is the date. */
export const planDaySchema = z.object({
  id: recordIdSchema,
  date: localDateSchema,
  tag: z.enum(PLAN_TAGS),
  /** With `targetKcal`, identifies the settings that the meals were chosen for. */
  settingsKey: nameSchema,
  targetKcal: z.number().min(0).max(100_000),
  meals: z.array(plannedMealSchema).max(10),
});
export type PlanDay = z.infer<typeof planDaySchema>;

export const groceryItemSchema = z.object({
  id: recordIdSchema,
  weekStart: localDateSchema,
  name: nameSchema,
  qty: z.number().min(0).max(1_000_000),
  unit: createTextSchema(40),
  aisle: nameSchema,
  checked: z.boolean(),
  custom: z.boolean(),
});
export type GroceryItem = z.infer<typeof groceryItemSchema>;

export const cycleLogSchema = z.object({
  id: recordIdSchema,
  periodStart: localDateSchema,
  periodEnd: localDateSchema.nullable(),
});
export type CycleLog = z.infer<typeof cycleLogSchema>;
