import {
  ALLERGEN_LABELS,
  ALLERGENS,
  MAX_FOOD_TERM_COUNT,
  type Preferences,
} from '@evenweek/domain';

import type { FormResult } from '@/features/forms/formResult';

export type FoodPreferences = Omit<Preferences, 'id'>;

export interface FoodValues extends FoodPreferences {
  /** Text that is typed but not yet added. It counts when the form is saved. */
  allergyText: string;
  dislikeText: string;
}

export function convertPreferencesToValues({ id: _id, ...preferences }: Preferences): FoodValues {
  return { ...preferences, allergyText: '', dislikeText: '' };
}

/** Adds each comma-separated term of `text` to `terms`, once. */
export function addTerms(terms: readonly string[], text: string): string[] {
  const newTerms = text
    .toLowerCase()
    .split(/[,;\n]/)
    .map((term) => term.trim())
    .filter(Boolean);
  return [...new Set([...terms, ...newTerms])];
}

/** Like `addTerms`, but the name of a regulated allergen becomes its id. */
export function addAllergies(allergies: readonly string[], text: string): string[] {
  const removePlural = (term: string): string => term.toLowerCase().replace(/s$/, '');
  const convertToId = (term: string): string =>
    ALLERGENS.find((allergen) => removePlural(ALLERGEN_LABELS[allergen]) === removePlural(term)) ??
    term;
  return [...new Set(addTerms(allergies, text).map(convertToId))];
}

export function parseFoodPreferences(values: FoodValues): FormResult<FoodValues, FoodPreferences> {
  const allergies = addAllergies(values.allergies, values.allergyText);
  const dislikes = addTerms(values.dislikes, values.dislikeText);
  const message = `You can list up to ${MAX_FOOD_TERM_COUNT}. Remove a few to continue.`;
  if (allergies.length > MAX_FOOD_TERM_COUNT)
    return { isValid: false, errors: { allergies: message } };
  if (dislikes.length > MAX_FOOD_TERM_COUNT)
    return { isValid: false, errors: { dislikes: message } };
  return {
    isValid: true,
    value: {
      cuisines: values.cuisines,
      diet: values.diet,
      mealsPerDay: values.mealsPerDay,
      allergies,
      dislikes,
    },
  };
}
