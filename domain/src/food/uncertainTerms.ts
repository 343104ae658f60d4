import { createFoodFilter, type FoodComposition } from './foodFilter';
import { isAllergen } from './foodOptions';
import { listSpellingCorrections } from './foodSpelling';
import { splitIntoPhrases, splitIntoTerms } from './foodTerms';

export type TermListName = 'allergies' | 'dislikes';

/** A typed allergy or dislike that the filter could not apply as written. */
export interface UncertainTerm {
  text: string;
  /** The spellings under which it excludes food. Empty when it excludes none of the foods. */
  corrections: string[];
}

/** Returns the typed `terms` that are misspelt or that exclude none of `foods`. */
export function listUncertainTerms(
  listName: TermListName,
  terms: readonly string[],
  foods: readonly FoodComposition[],
): UncertainTerm[] {
  function isAnyFoodExcluded(text: string): boolean {
    const filter = createFoodFilter({
      allergies: [],
      dislikes: [],
      diet: 'any',
      [listName]: [text],
    });
    return !foods.every(filter.isAllowed);
  }

  const texts = new Set(terms.filter((term) => !isAllergen(term)).flatMap(splitIntoTerms));
  return [...texts].flatMap((text) => {
    const corrections = splitIntoPhrases(text)
      .flatMap(listSpellingCorrections)
      .filter(isAnyFoodExcluded);
    return corrections.length === 0 && isAnyFoodExcluded(text) ? [] : { text, corrections };
  });
}
