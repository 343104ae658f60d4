import type { Allergen, Diet } from './foodOptions';
import {
  isIngredientMatch,
  normalizeFoodName,
  parseAllergy,
  parseDislike,
  type FoodTerm,
} from './foodTerms';

/**
 * Ordered so that a diet which permits one value permits all earlier ones. A dish has the last
 * value among its ingredients. `animal_product` is milk, egg or honey.
 */
export const ANIMAL_CONTENTS = ['none', 'animal_product', 'seafood', 'meat', 'pork'] as const;
export type AnimalContent = (typeof ANIMAL_CONTENTS)[number];

const LAST_PERMITTED_CONTENT: Record<Diet, AnimalContent> = {
  vegan: 'none',
  vegetarian: 'animal_product',
  pescatarian: 'seafood',
  no_pork: 'meat',
  any: 'pork',
};

export interface FoodComposition {
  allergens: readonly Allergen[];
  ingredientNames: readonly string[];
  animalContent: AnimalContent;
}

/** A `Preferences` record satisfies this. */
export interface FoodRestrictions {
  allergies: readonly string[];
  dislikes: readonly string[];
  diet: Diet;
}

export interface FoodConflict {
  kind: 'allergy' | 'dislike' | 'diet';
  /** The allergy, dislike or diet as it is stored in the restrictions. */
  restriction: string;
}

export interface FoodFilter {
  isAllowed: (food: FoodComposition) => boolean;
  findConflicts: (food: FoodComposition) => FoodConflict[];
}

interface Rule extends FoodConflict {
  term: FoodTerm;
}

export function combineAnimalContents(contents: readonly AnimalContent[]): AnimalContent {
  return ANIMAL_CONTENTS.filter((content) => contents.includes(content)).at(-1) ?? 'none';
}

/** Parses `restrictions` once, for checking any number of foods. */
export function createFoodFilter({ allergies, dislikes, diet }: FoodRestrictions): FoodFilter {
  const rules: Rule[] = [
    ...allergies.map((restriction): Rule => {
      return { kind: 'allergy', restriction, term: parseAllergy(restriction) };
    }),
    ...dislikes.map((restriction): Rule => {
      return { kind: 'dislike', restriction, term: parseDislike(restriction) };
    }),
  ];
  const lastPermittedIndex = ANIMAL_CONTENTS.indexOf(LAST_PERMITTED_CONTENT[diet]);
  const rulesByIngredientName = new Map<string, Rule[]>();

  function getMatchingRules(ingredientName: string): Rule[] {
    const cachedRules = rulesByIngredientName.get(ingredientName);
    if (cachedRules) return cachedRules;
    const normalizedName = normalizeFoodName(ingredientName);
    const matchingRules = rules.filter(({ term }) => isIngredientMatch(term, normalizedName));
    rulesByIngredientName.set(ingredientName, matchingRules);
    return matchingRules;
  }

  function isRuleBroken(rule: Rule, food: FoodComposition): boolean {
    if (rule.term.allergens.some((allergen) => food.allergens.includes(allergen))) return true;
    return (
      rule.term.phrases.length > 0 &&
      food.ingredientNames.some((name) => getMatchingRules(name).includes(rule))
    );
  }

  function isDietBroken(food: FoodComposition): boolean {
    return ANIMAL_CONTENTS.indexOf(food.animalContent) > lastPermittedIndex;
  }

  return {
    isAllowed: (food) => !isDietBroken(food) && !rules.some((rule) => isRuleBroken(rule, food)),
    findConflicts: (food) => {
      const conflicts = rules
        .filter((rule) => isRuleBroken(rule, food))
        .map(({ kind, restriction }) => ({ kind, restriction }));
      return isDietBroken(food) ? [...conflicts, { kind: 'diet', restriction: diet }] : conflicts;
    },
  };
}
