import {
  AISLES,
  ALLERGENS,
  ANIMAL_CONTENTS,
  catalogueIngredientSchema,
  COURSES,
  CUISINES,
  PLAN_TAGS,
  RECIPE_UNITS,
} from '@evenweek/domain';
import { z } from 'zod';

const slugSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Must be lower-case words joined by hyphens');
const labelSchema = z.string().min(1).max(80);

export const settingsSourceSchema = z.strictObject({ reviewedBy: labelSchema.nullable() });

export const ingredientSourceSchema = z.strictObject({
  ...catalogueIngredientSchema.shape,
  name: labelSchema,
  aisle: z.enum(AISLES),
  usdaId: z.string().regex(/^(\d{5}|\d{8})$/, 'Must be a quoted USDA id of 5 or 8 digits'),
  usdaNote: z.string().optional(),
  allergens: z.array(z.enum(ALLERGENS)),
  animalContent: z.enum(ANIMAL_CONTENTS),
  contains: z.array(labelSchema).default([]),
  gramsPerUnit: z.partialRecord(z.enum(RECIPE_UNITS), z.number().positive()).default({}),
  isIndivisible: z.boolean().default(false),
  isSpicy: z.boolean().default(false),
  art: slugSchema.optional(),
});
export type IngredientSource = z.infer<typeof ingredientSourceSchema>;

const AMOUNT_MESSAGE = `Must be a positive number, alone or followed by one of: ${RECIPE_UNITS.join(', ')}`;

/** Parses "2" (pieces) or "1.5 tbsp". */
const amountSchema = z.coerce.string().transform((text, context) => {
  const [, qtyText, unitText = 'piece'] = /^(\d+(?:\.\d+)?)(?: ?([a-z]+))?$/.exec(text) ?? [];
  const qty = Number(qtyText);
  const unit = RECIPE_UNITS.find((name) => name === unitText);
  if (qty > 0 && unit) return { qty, unit };
  context.addIssue(AMOUNT_MESSAGE);
  return z.NEVER;
});

export const recipeSourceSchema = z.strictObject({
  id: slugSchema,
  title: labelSchema,
  cuisine: z.enum(CUISINES),
  course: z.enum(COURSES),
  tags: z.array(z.enum(PLAN_TAGS)).min(1),
  minutes: z.int().min(1).max(240),
  art: slugSchema,
  ingredients: z
    .record(z.string(), amountSchema)
    .refine((amounts) => Object.keys(amounts).length > 0, 'Must list at least one ingredient'),
  steps: z.array(z.string().min(1)).min(1),
});
export type RecipeSource = z.infer<typeof recipeSourceSchema>;
