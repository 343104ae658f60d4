import { createHash } from 'node:crypto';

import { catalogueSchema, type Catalogue, type MealTemplate } from '@evenweek/domain';
import { parseDocument } from 'yaml';
import { z } from 'zod';

import { compileRecipe } from './compileRecipe';
import {
  ingredientSourceSchema,
  recipeSourceSchema,
  settingsSourceSchema,
  type IngredientSource,
} from './contentSchemas';

const VERSION_LENGTH = 12;

export interface ContentFile {
  /** Relative to the content directory. */
  path: string;
  text: string;
}

export interface CatalogueContent {
  settings: ContentFile;
  ingredients: ContentFile;
  recipes: readonly ContentFile[];
}

export class CatalogueContentError extends Error {
  constructor(readonly problems: readonly string[]) {
    super(problems.join('\n'));
  }
}

// The functions below append to `problems` and carry on, so that one run reports every problem.

function validateValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  location: string,
  problems: string[],
): Value | undefined {
  const result = schema.safeParse(value);
  for (const { path, message } of result.error?.issues ?? []) {
    problems.push([location, path.join('.'), message].filter(Boolean).join(': '));
  }
  return result.data;
}

function parseFile<Value>(
  schema: z.ZodType<Value>,
  file: ContentFile,
  problems: string[],
): Value | undefined {
  const document = parseDocument(file.text);
  problems.push(...document.errors.map(({ message }) => `${file.path}: ${message}`));
  if (document.errors.length > 0) return undefined;
  return validateValue(schema, document.toJS(), file.path, problems);
}

function parseIngredients(file: ContentFile, problems: string[]): Map<string, IngredientSource> {
  const sourcesById = new Map<string, IngredientSource>();
  const valuesById = parseFile(z.record(z.string(), z.unknown()), file, problems) ?? {};
  for (const [id, value] of Object.entries(valuesById)) {
    const source = validateValue(ingredientSourceSchema, value, `${file.path}: ${id}`, problems);
    if (source) sourcesById.set(id, source);
  }
  return sourcesById;
}

function compileRecipes(
  files: readonly ContentFile[],
  sourcesById: ReadonlyMap<string, IngredientSource>,
  problems: string[],
): MealTemplate[] {
  const mealsById = new Map<string, MealTemplate>();
  for (const file of files) {
    const values = parseFile(z.array(z.record(z.string(), z.unknown())), file, problems) ?? [];
    for (const [index, value] of values.entries()) {
      const location = `${file.path}: ${value.id ?? `recipe ${index + 1}`}`;
      const recipe = validateValue(recipeSourceSchema, value, location, problems);
      if (!recipe) continue;
      const { meal, errors } = compileRecipe(recipe, sourcesById);
      if (mealsById.has(meal.id)) errors.push('id: Another recipe has this id');
      problems.push(...errors.map((error) => `${location}: ${error}`));
      mealsById.set(meal.id, meal);
    }
  }
  return [...mealsById.values()];
}

/** Builds the catalogue, versioned by a hash of its content. Throws CatalogueContentError. */
export function compileCatalogue(content: CatalogueContent): Catalogue {
  const problems: string[] = [];
  const settings = parseFile(settingsSourceSchema, content.settings, problems);
  const sourcesById = parseIngredients(content.ingredients, problems);
  const meals = compileRecipes(content.recipes, sourcesById, problems);
  if (problems.length > 0) throw new CatalogueContentError(problems);

  const usedIds = new Set(meals.flatMap(({ ingredients }) => ingredients.map(({ id }) => id)));
  const ingredients = Object.fromEntries(
    [...sourcesById]
      .filter(([id]) => usedIds.has(id))
      .map(([id, { usdaId, per100g, purchase }]) => [id, { usdaId, per100g, purchase }]),
  );
  const body = { ...settings, ingredients, meals };
  const hash = createHash('sha256').update(JSON.stringify(body)).digest('hex');
  const version = hash.slice(0, VERSION_LENGTH);
  const catalogue = validateValue(catalogueSchema, { version, ...body }, 'catalogue', problems);
  if (!catalogue) throw new CatalogueContentError(problems);
  return catalogue;
}
