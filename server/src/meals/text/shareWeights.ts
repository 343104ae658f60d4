import { sumBy } from '@evenweek/domain';

import type { Mention } from './collectMentions';
import { hasAmount } from './splitPhrases';
import { SIDE_DISH_GROUPS } from '../../../content/foods/foodGroups';
import { MIXTURE_NOUNS } from '../../../content/foods/vocabulary';
import type { FoodIndex } from '../foods/foodIndex';

/** Returns the mentions that directly follow a food and have no amount of their own. */
function listFollowers(mentions: readonly Mention[], startIndex: number): Mention[] {
  const rest = mentions.slice(startIndex);
  const endIndex = rest.findIndex(
    ({ quantity, phrase }) =>
      hasAmount(quantity) ||
      quantity.hasArticle ||
      !['list', 'comma', 'with', 'ingredient'].includes(phrase.link),
  );
  return endIndex === -1 ? rest : rest.slice(0, endIndex);
}

/** Returns those of `followers` that the weight of `weighed` includes. */
function selectParts(weighed: Mention, followers: Mention[], index: FoodIndex): Mention[] {
  const terms = weighed.phrase.words.map(({ term }) => term);
  const isMixture =
    terms.includes('of') &&
    (followers[0]?.phrase.followsAnd || terms.some((term) => MIXTURE_NOUNS.includes(term)));
  if (isMixture) return followers;
  if (!index.includedPartsByGroup.has(weighed.name.food.group)) return [];
  return followers.filter(
    ({ phrase, name: { food } }) =>
      phrase.link === 'with' && !SIDE_DISH_GROUPS.some((group) => group === food.group),
  );
}

/**
 * Divides a weight that covers several foods among them, in the ratio of their usual servings:
 * "300 g of beef and noodles", "a 200 g pasta salad with egg". "200 g chicken and rice" weighs only the chicken.
 */
export function shareWeights(mentions: readonly Mention[], index: FoodIndex): void {
  const weighedMentions = mentions.filter(({ phrase }) => phrase.quantity.grams !== undefined);
  for (const weighed of weighedMentions) {
    const followers = listFollowers(mentions, mentions.indexOf(weighed) + 1);
    const parts = [weighed, ...selectParts(weighed, followers, index)];
    const totalGrams = weighed.quantity.grams ?? 0;
    const totalServingGrams = sumBy(parts, ({ name }) => name.food.portions.serving);
    for (const part of parts)
      part.quantity = { grams: (totalGrams * part.name.food.portions.serving) / totalServingGrams };
  }
}
