import {
  combineAnimalContents,
  createFoodFilter,
  DIET_LABELS,
  extractFoodFacts,
  formatAllergy,
  joinAsProse,
  type Diet,
  type FoodComposition,
} from '@evenweek/domain';

import { parseQuestion } from './parseQuestion';
import { DISH_INGREDIENTS, type DishIngredientName } from '../../../content/coach/food/ingredients';
import type { CoachContext } from '../readCoachContext';

export interface FoodRules {
  isAllowed: (food: FoodComposition) => boolean;
  /** Says what was applied; null when the member avoids nothing. */
  summary: string | null;
}

export function describeComposition(names: readonly DishIngredientName[]): FoodComposition {
  const ingredients = names.map((name) => DISH_INGREDIENTS[name]);
  return {
    ingredientNames: names,
    allergens: ingredients.flatMap((ingredient) => ingredient.allergens),
    animalContent: combineAnimalContents(ingredients.map((ingredient) => ingredient.animalContent)),
  };
}

function describeDiet(diet: Diet): string {
  return diet === 'no_pork' ? 'pork-free' : DIET_LABELS[diet].toLowerCase();
}

function summarizeRules(
  statedDiet: Diet,
  preferredDiet: Diet,
  avoidedFoods: readonly string[],
): string | null {
  const sentences: string[] = [];
  const diet = statedDiet === 'any' ? preferredDiet : statedDiet;
  if (preferredDiet !== 'any' && diet !== preferredDiet)
    sentences.push(
      `You told me you're ${describeDiet(diet)} and your food preferences say ${describeDiet(preferredDiet)}, so I've followed both.`,
    );
  else if (diet !== 'any') sentences.push(`I've kept it ${describeDiet(diet)} for you.`);
  if (avoidedFoods.length > 0) sentences.push(`I've left out ${joinAsProse(avoidedFoods, 'and')}.`);
  return sentences.join(' ') || null;
}

const MAX_NAMED_FOOD_COUNT = 6;

/** Combines the food preferences, the memory and the message `text` itself. No filter is ever relaxed. */
export function createFoodRules({ preferences, memories }: CoachContext, text: string): FoodRules {
  const facts = [text, ...memories.map((memory) => memory.text)].map(extractFoodFacts);
  const statedDiet = facts.find((fact) => fact.diet !== null)?.diet ?? 'any';
  const allergies = facts.flatMap((fact) => fact.allergies);
  const dislikes = facts.flatMap((fact) => fact.dislikes);
  const filters = [preferences, { diet: statedDiet, allergies, dislikes }].map(createFoodFilter);
  const avoidedFoods = [
    ...[...preferences.allergies, ...allergies].map(formatAllergy),
    ...preferences.dislikes,
    // "I hate Mondays" excludes no dish, so it is not worth reporting.
    ...dislikes
      .slice(0, MAX_NAMED_FOOD_COUNT)
      .filter((term) => parseQuestion(term).matches('@food, spicy')),
  ].map((name) => name.toLowerCase());
  const namedFoods = [...new Set(avoidedFoods)];
  return {
    isAllowed: (food) => filters.every((filter) => filter.isAllowed(food)),
    summary: summarizeRules(
      statedDiet,
      preferences.diet,
      namedFoods.length > MAX_NAMED_FOOD_COUNT ? ['everything you avoid'] : namedFoods,
    ),
  };
}

const INGREDIENT_ALIASES: Record<string, DishIngredientName> = {
  fish: 'cod',
  seafood: 'prawn',
  shrimp: 'prawn',
  shellfish: 'prawn',
  crab: 'prawn',
  meat: 'beef',
  steak: 'beef',
  bacon: 'pork',
  sausage: 'pork',
  dairy: 'milk',
  cream: 'milk',
  kefir: 'milk',
  nut: 'almond',
  walnut: 'almond',
  toast: 'bread',
  soy: 'tofu',
  omelette: 'egg',
};

/** Returns whether free text names a food that `rules` exclude. */
export function namesExcludedFood(text: string, rules: FoodRules): boolean {
  const forms = parseQuestion(text).tokens.flatMap((token) => token.forms);
  const names = forms.flatMap((form) => {
    if (Object.hasOwn(DISH_INGREDIENTS, form)) return [form as DishIngredientName];
    return Object.hasOwn(INGREDIENT_ALIASES, form) ? (INGREDIENT_ALIASES[form] ?? []) : [];
  });
  return !rules.isAllowed({ ...describeComposition(names), ingredientNames: [text] });
}
