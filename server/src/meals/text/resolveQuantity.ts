import { hasAmount, type Phrase, type Quantity } from './splitPhrases';
import type { FoodName } from '../foods/food';

const OMELETTE_GRAMS_PER_EGG = 60;
const UNCOUNTED_PLURAL_COUNT = 2;

function getHeadText({ words }: Phrase, { headTerm }: FoodName): string {
  return words.find(({ term }) => term === headTerm)?.text.toLowerCase() ?? '';
}

/** "Eggs" with no number is more than one, although the usual serving is one egg. */
function isUncountedPlural(phrase: Phrase, name: FoodName): boolean {
  const { quantity } = phrase;
  const { food, headTerm } = name;
  return (
    !hasAmount(quantity) &&
    !quantity.hasArticle &&
    getHeadText(phrase, name) === `${headTerm}s` &&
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
  // "A large fries" is a serving, not one fry.
  const isPluralServing =
    quantity.count === undefined &&
    (quantity.hasArticle || quantity.size) &&
    /[^su]s$/.test(getHeadText(phrase, name));
  const isSizeInName = words.some(({ kind, term }) => kind === 'size' && name.terms.includes(term));
  // "A pudding cup" is a pot, unlike "a cup of pudding".
  if (!quantity.unit && units.at(-1) === 'cup' && name.food.portions.container !== undefined)
    return { ...quantity, unit: 'container' };
  return {
    ...quantity,
    count: isUncountedPlural(phrase, name) ? UNCOUNTED_PLURAL_COUNT : quantity.count,
    unit:
      units.find((unit) => unit === quantity.unit) ??
      units.at(-1) ??
      (isPluralServing ? 'serving' : undefined),
    size: isSizeInName ? undefined : quantity.size,
  };
}
