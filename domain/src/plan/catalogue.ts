import { z } from 'zod';

import { ALLERGENS, ANIMAL_CONTENTS, type FoodComposition } from '../food';
import { PLAN_TAGS } from './planTag';

export const COURSES = ['breakfast', 'main', 'snack', 'top_up'] as const;
export type Course = (typeof COURSES)[number];

/** In the order of the grocery list. The first holds the member's own items. */
export const AISLES = [
  'other',
  'produce',
  'meat_fish',
  'chilled',
  'bakery',
  'frozen',
  'tins',
  'dry_goods',
  'cupboard',
] as const;
export type Aisle = (typeof AISLES)[number];

export const RECIPE_UNITS = [
  'g',
  'ml',
  'tsp',
  'tbsp',
  'piece',
  'slice',
  'clove',
  'stick',
  'sheet',
] as const;
export type RecipeUnit = (typeof RECIPE_UNITS)[number];

const PURCHASE_UNITS = [
  'g',
  'piece',
  'stick',
  'bag',
  'bottle',
  'bulb',
  'bunch',
  'carton',
  'head',
  'jar',
  'loaf',
  'pack',
  'punnet',
  'tin',
  'tub',
  'tube',
] as const;

/** Precedes the comma-separated names of bundled images in `imageUrl`: a dish, then ingredients. */
export const MEAL_ART_SCHEME = 'art:';

const labelSchema = z.string().min(1).max(80);
const nutrientShape = {
  kcal: z.number().min(0),
  proteinG: z.number().min(0),
  fibreG: z.number().min(0),
  fatG: z.number().min(0),
};

export const catalogueIngredientSchema = z.object({
  usdaId: z.string(),
  per100g: z.object(nutrientShape),
  /** The smallest amount that a shop sells. Null for an ingredient that is not bought. */
  purchase: z.object({ unit: z.enum(PURCHASE_UNITS), grams: z.number().positive() }).nullable(),
});

const mealIngredientSchema = z.object({
  id: labelSchema,
  name: labelSchema,
  qty: z.number().positive(),
  unit: z.enum(RECIPE_UNITS),
  aisle: z.enum(AISLES),
  grams: z.number().positive(),
});
export type MealIngredient = z.infer<typeof mealIngredientSchema>;

/** Quantities and nutrients are for one serving. */
export const mealTemplateSchema = z.object({
  id: labelSchema,
  title: labelSchema,
  cuisine: labelSchema,
  course: z.enum(COURSES),
  tags: z.array(z.enum(PLAN_TAGS)).min(1),
  minutes: z.int().positive(),
  allergens: z.array(z.enum(ALLERGENS)),
  animalContent: z.enum(ANIMAL_CONTENTS),
  ingredients: z.array(mealIngredientSchema).min(1),
  /** Foods inside the ingredients, such as the garlic in pesto. */
  containedFoods: z.array(labelSchema),
  ...nutrientShape,
  /** The multiples of the recipe that leave eggs, slices and the like whole. */
  servingOptions: z.array(z.number().positive().max(10)).min(1),
  steps: z.array(z.string().min(1)).min(1),
  imageUrl: z.string(),
});
export type MealTemplate = z.infer<typeof mealTemplateSchema>;

export const catalogueSchema = z
  .object({
    version: labelSchema,
    reviewedBy: labelSchema.nullable(),
    ingredients: z.record(z.string(), catalogueIngredientSchema),
    meals: z.array(mealTemplateSchema).min(1),
  })
  .refine(({ meals }) => new Set(meals.map(({ id }) => id)).size === meals.length, {
    path: ['meals'],
    message: 'Meal ids must be unique',
  })
  .refine(
    ({ meals, ingredients }) =>
      meals.every((meal) => meal.ingredients.every(({ id }) => id in ingredients)),
    { path: ['ingredients'], message: 'Must list every ingredient that a meal uses' },
  );
export type Catalogue = z.infer<typeof catalogueSchema>;

export function getMealComposition(meal: MealTemplate): FoodComposition {
  return {
    allergens: meal.allergens,
    animalContent: meal.animalContent,
    ingredientNames: [...meal.ingredients.map(({ name }) => name), ...meal.containedFoods],
  };
}
