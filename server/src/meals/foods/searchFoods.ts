import type { FoodItem } from '@evenweek/domain';

import { createFoodItem, type Food, type FoodName } from './food';
import { getFoodIndex } from './foodIndex';
import { correctSpelling } from '../text/correctSpelling';
import { tokenize, type Token } from '../text/tokenize';

const MAX_RESULT_COUNT = 25;

const COSTS = {
  /** Puts every everyday food before the USDA long tail. */
  longTail: 100,
  /** Per word of the name that was not typed: "eggs" finds Egg before Egg salad. */
  extraTerm: 1,
  /** The typed words only qualify the food: "chicken" finds Roast chicken before Chicken soup. */
  missedHead: 1.5,
  /** The last word is unfinished. */
  prefix: 2,
};

/** Returns how far `name` is from `queryTerms`, or Infinity if it lacks one of them. */
function computeCost(name: FoodName, queryTerms: readonly string[]): number {
  const nameTerms = [...name.terms, ...name.descriptors];
  const lastTerm = queryTerms.at(-1) ?? '';
  const lastMatch =
    nameTerms.find((term) => term === lastTerm) ??
    nameTerms.find((term) => term.startsWith(lastTerm));
  const earlierTerms = queryTerms.slice(0, -1);
  if (!lastMatch || !earlierTerms.every((term) => nameTerms.includes(term))) return Infinity;
  return (
    (name.food.group === null ? COSTS.longTail + name.penalty * COSTS.longTail : 0) +
    (nameTerms.length - queryTerms.length) * COSTS.extraTerm +
    ([...earlierTerms, lastMatch].includes(name.headTerm) ? 0 : COSTS.missedHead) +
    (lastMatch === lastTerm ? 0 : COSTS.prefix)
  );
}

function rankFoods(tokens: readonly Token[], names: readonly FoodName[]): Food[] {
  const queryTerms = [...new Set(tokens.map(({ term }) => term))];
  const rankedFoods = names
    .map((name) => ({ food: name.food, cost: computeCost(name, queryTerms) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost)
    .map(({ food }) => food);
  return [...new Set(rankedFoods)].slice(0, MAX_RESULT_COUNT);
}

/** Returns the foods whose names hold the words of `query`, best first, each as one serving. */
export function searchFoods(query: string): FoodItem[] {
  const index = getFoodIndex();
  const tokens = tokenize(query).filter(({ kind, term }) => kind !== 'connector' && term !== 'of');
  if (tokens.length === 0) return [];
  const literalFoods = rankFoods(tokens, index.names);
  const foods =
    literalFoods.length > 0
      ? literalFoods
      : rankFoods(
          tokens.map((token) => correctSpelling(token, index)),
          index.names,
        );
  return foods.map((food) => createFoodItem(food, food.portions.serving));
}
