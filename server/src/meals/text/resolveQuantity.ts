import { hasAmount, type Phrase, type Quantity } from './splitPhrases';
import type { FoodName } from '../foods/food';

const OMELETTE_GRAMS_PER_EGG = 60;
const UNCOUNTED_PLURAL_COUNT = 2;

/** "Eggs" with no number is more than one, although the usual serving is one egg. */
function isUncountedPlural({ words, quantity }: Phrase, { food, headTerm }: FoodName): boolean {
  const headText = words.find(({ term }) => term === headTerm)?.text.toLowerCase();
  return (
    !hasAmount(quantity) &&
    !quantity.hasArticle &&
    headText === `${headTerm}s` &&
    !food.name.endsWith('s') &&
    food.portions.each === food.portions.serving
  );
}

/** Returns the quantity of `phrase`, now that the name of its food is known. */
export function resolveQuantity(phrase: Phrase, name: FoodName): Quantity {
  const { quantity, words } = phrase;
  const countsEggs = name.headTerm === 'omelette' && words[0]?.term === 'egg';
  if (countsEggs && quantity.count !== undefined)
    return { grams: quantity.count * OMELETTE_GRAMS_PER_EGG };

  // A unit may follow the food ("two cheese slices") or belong to its name ("fish sticks").
  const units = words.flatMap((token) =>
    token.kind === 'unit' && !name.terms.includes(token.term) ? token.unit : [],
  );
  const isSizeInName = words.some(({ kind, term }) => kind === 'size' && name.terms.includes(term));
  return {
    ...quantity,
    count: isUncountedPlural(phrase, name) ? UNCOUNTED_PLURAL_COUNT : quantity.count,
    unit: units.find((unit) => unit === quantity.unit) ?? units.at(-1),
    size: isSizeInName ? undefined : quantity.size,
  };
}
