import { isAllergen, ALLERGENS, type Allergen } from './foodOptions';
import { listSpellingCorrections } from './foodSpelling';
import {
  ALLERGEN_SOURCES,
  ALLERGEN_TERMS,
  CROSS_REACTIVE_ALLERGENS,
  DISLIKE_EXEMPTIONS,
  FILLER_WORDS,
  FOOD_GROUPS,
  GENERIC_WORDS,
  SYNONYMS,
} from './foodVocabulary';

/** What one allergy or dislike excludes. */
export interface FoodTerm {
  allergens: readonly Allergen[];
  /** Normalised phrases, matched against whole words of an ingredient name. */
  phrases: readonly string[];
  exemptPhrases: readonly string[];
}

function toSingular(word: string): string {
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  if (/(oes|ches|shes)$/.test(word)) return word.slice(0, -2);
  return /[^su]s$/.test(word) ? word.slice(0, -1) : word;
}

/** Returns `name` in lower case, without accents or punctuation, and with each word singular. */
export function normalizeFoodName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .map(toSingular)
    .join(' ');
}

function getEntries<Value>(
  table: Readonly<Record<string, readonly Value[]>>,
  key: string,
): readonly Value[] {
  return (Object.hasOwn(table, key) && table[key]) || [];
}

/** Splits "no mushrooms or raw onion" into "no mushrooms" and "raw onion". */
export function splitIntoTerms(text: string): string[] {
  return text
    .split(/[,;/&+]|\b(?:and|or)\b/i)
    .map((term) => term.trim())
    .filter(Boolean);
}

/** Splits "no mushrooms or raw onion" into "mushroom" and "onion". */
export function splitIntoPhrases(text: string): string[] {
  return splitIntoTerms(text)
    .map((term) =>
      normalizeFoodName(term)
        .split(' ')
        .filter((word) => !FILLER_WORDS.includes(word))
        .join(' '),
    )
    .filter(Boolean);
}

/** The typed spelling is kept, because the catalogue may have a food that the vocabulary lacks. */
function parsePhrases(text: string): string[] {
  return splitIntoPhrases(text).flatMap((phrase) => [phrase, ...listSpellingCorrections(phrase)]);
}

function addRelatedPhrases(phrases: readonly string[]): string[] {
  const related = new Set(phrases);
  // A Set's iterator also visits the entries added during the loop.
  for (const phrase of related) {
    const synonyms = SYNONYMS.find((names) => names.includes(phrase)) ?? [];
    for (const name of [...synonyms, ...getEntries(FOOD_GROUPS, phrase)]) related.add(name);
  }
  return [...related];
}

/** An allergy errs towards excluding: "cow's milk" also matches on "milk" alone. */
function addSingleWords(phrase: string): string[] {
  if (getEntries(ALLERGEN_TERMS, phrase).length > 0) return [phrase];
  return [phrase, ...phrase.split(' ').filter((word) => !GENERIC_WORDS.includes(word))];
}

function addCrossReactiveAllergens(allergen: Allergen): Allergen[] {
  return [allergen, ...(CROSS_REACTIVE_ALLERGENS[allergen] ?? [])];
}

export function parseAllergy(allergy: string): FoodTerm {
  if (isAllergen(allergy)) {
    return { allergens: addCrossReactiveAllergens(allergy), phrases: [], exemptPhrases: [] };
  }
  const phrases = addRelatedPhrases(parsePhrases(allergy).flatMap(addSingleWords));
  const allergens = ALLERGENS.filter((allergen) =>
    phrases.some(
      (phrase) =>
        getEntries(ALLERGEN_TERMS, phrase).includes(allergen) ||
        ALLERGEN_SOURCES[allergen]?.includes(phrase),
    ),
  );
  return { allergens: allergens.flatMap(addCrossReactiveAllergens), phrases, exemptPhrases: [] };
}

export function parseDislike(dislike: string): FoodTerm {
  const phrases = addRelatedPhrases(parsePhrases(dislike));
  return {
    allergens: phrases.flatMap((phrase) => getEntries(ALLERGEN_TERMS, phrase)),
    phrases,
    exemptPhrases: phrases.flatMap((phrase) => getEntries(DISLIKE_EXEMPTIONS, phrase)),
  };
}

export function isIngredientMatch(term: FoodTerm, normalizedName: string): boolean {
  const searchedText = term.exemptPhrases.reduce(
    (text, phrase) => text.replaceAll(` ${phrase} `, ' '),
    ` ${normalizedName} `,
  );
  return term.phrases.some((phrase) => searchedText.includes(` ${phrase} `));
}
