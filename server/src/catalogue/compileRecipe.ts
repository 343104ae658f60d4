import {
  ALLERGENS,
  combineAnimalContents,
  MAX_TOP_UP_KCAL,
  MEAL_ART_SCHEME,
  roundTo,
  sumBy,
  type MealIngredient,
  type MealTemplate,
} from '@evenweek/domain';

import type { IngredientSource, RecipeSource } from './contentSchemas';

const SERVING_OPTIONS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2, 2.5, 3];
const MAX_GARNISH_COUNT = 2;
const MAX_GENTLE_KCAL = 420;
const MAX_GENTLE_FAT_G = 12;
/** Catches a mistyped quantity. */
const MAX_SERVING_KCAL = 900;

interface RecipeLine {
  ingredient: MealIngredient;
  source: IngredientSource;
}

/** Each error begins with the name of its field. `meal` is valid only when there are none. */
export interface CompiledRecipe {
  meal: MealTemplate;
  errors: string[];
}

function resolveLines(
  recipe: RecipeSource,
  sourcesById: ReadonlyMap<string, IngredientSource>,
): { lines: RecipeLine[]; errors: string[] } {
  const lines: RecipeLine[] = [];
  const errors: string[] = [];
  for (const [id, { qty, unit }] of Object.entries(recipe.ingredients)) {
    const source = sourcesById.get(id);
    const unitGrams = unit === 'g' ? 1 : source?.gramsPerUnit[unit];
    if (!source) {
      errors.push(`ingredients.${id}: No valid entry in ingredients.yaml has this id`);
    } else if (unitGrams === undefined) {
      errors.push(`ingredients.${id}: ingredients.yaml has no gramsPerUnit.${unit} for it`);
    } else if (source.isIndivisible && (unit === 'g' || !Number.isInteger(qty))) {
      errors.push(`ingredients.${id}: Must be a whole count, not ${qty} ${unit}`);
    } else {
      const { name, aisle } = source;
      const grams = roundTo(qty * unitGrams, 2);
      lines.push({ ingredient: { id, name, qty, unit, aisle, grams }, source });
    }
  }
  return { lines, errors };
}

function createMeal(recipe: RecipeSource, lines: readonly RecipeLine[]): MealTemplate {
  const { id, title, cuisine, course, tags, minutes, steps } = recipe;
  const sources = lines.map(({ source }) => source);
  const sumNutrient = (nutrient: keyof IngredientSource['per100g']): number =>
    sumBy(lines, ({ ingredient, source }) => (ingredient.grams * source.per100g[nutrient]) / 100);
  const garnishes = [...new Set(sources.flatMap(({ art }) => art ?? []))]
    .filter((art) => art !== recipe.art)
    .slice(0, MAX_GARNISH_COUNT);
  return {
    id,
    title,
    cuisine,
    course,
    tags,
    minutes,
    allergens: ALLERGENS.filter((name) =>
      sources.some(({ allergens }) => allergens.includes(name)),
    ),
    animalContent: combineAnimalContents(sources.map(({ animalContent }) => animalContent)),
    ingredients: lines.map(({ ingredient }) => ingredient),
    containedFoods: [...new Set(sources.flatMap(({ contains }) => contains))],
    kcal: Math.round(sumNutrient('kcal')),
    proteinG: roundTo(sumNutrient('proteinG'), 1),
    fibreG: roundTo(sumNutrient('fibreG'), 1),
    fatG: roundTo(sumNutrient('fatG'), 1),
    servingOptions: SERVING_OPTIONS.filter((servings) =>
      lines.every(
        ({ ingredient, source }) =>
          !source.isIndivisible || Number.isInteger(ingredient.qty * servings),
      ),
    ),
    steps,
    imageUrl: MEAL_ART_SCHEME + [recipe.art, ...garnishes].join(','),
  };
}

function listGentleErrors(meal: MealTemplate, lines: readonly RecipeLine[]): string[] {
  const errors = lines
    .filter(({ source }) => source.isSpicy)
    .map(({ ingredient }) => `tags: A gentle recipe must not contain ${ingredient.id}`);
  if (meal.kcal > MAX_GENTLE_KCAL) {
    errors.push(`tags: A gentle recipe has at most ${MAX_GENTLE_KCAL} kcal, not ${meal.kcal}`);
  }
  if (meal.fatG > MAX_GENTLE_FAT_G) {
    errors.push(`tags: A gentle recipe has at most ${MAX_GENTLE_FAT_G} g of fat, not ${meal.fatG}`);
  }
  return errors;
}

/** Computes the nutrients, allergens and serving options of `recipe` from the ingredient table. */
export function compileRecipe(
  recipe: RecipeSource,
  sourcesById: ReadonlyMap<string, IngredientSource>,
): CompiledRecipe {
  const { lines, errors } = resolveLines(recipe, sourcesById);
  const meal = createMeal(recipe, lines);
  const maxKcal = meal.course === 'top_up' ? MAX_TOP_UP_KCAL : MAX_SERVING_KCAL;
  if (meal.kcal > maxKcal) {
    errors.push(`ingredients: A ${meal.course} has at most ${maxKcal} kcal, not ${meal.kcal}`);
  }
  if (meal.tags.includes('gentle')) errors.push(...listGentleErrors(meal, lines));
  return { meal, errors };
}
