import { MAX_MEAL_ITEM_COUNT, RANGES, type FoodItem } from '@evenweek/domain';

import { collectMentions, type Mention, type Mentions } from './collectMentions';
import { correctSpelling } from './correctSpelling';
import { estimateGrams } from './estimateGrams';
import { matchFoods } from './matchFoods';
import { mergeFillings } from './mergeFillings';
import { removeParts } from './removeParts';
import { rewriteText } from './rewriteText';
import { shareWeights } from './shareWeights';
import { splitPhrases } from './splitPhrases';
import { tokenize } from './tokenize';
import { createFoodItem, type Food } from '../foods/food';
import { getFoodIndex, mayNameFood, type FoodIndex } from '../foods/foodIndex';

export interface MealAnalysis {
  items: FoodItem[];
  unmatchedPhrases: string[];
}

function createItem(mention: Mention, index: FoodIndex): FoodItem {
  const { food } = mention.name;
  const grams = estimateGrams(food, mention.quantity) * mention.eatenShare;
  const item = createFoodItem(food, Math.min(grams, RANGES.foodGrams.maximum));
  const isDish = index.includedPartsByGroup.has(food.group);
  return isDish ? removeParts(item, mention.excludedTerms, index) : item;
}

function findMentions(text: string, index: FoodIndex): Mentions {
  const tokens = tokenize(rewriteText(text)).map((token) => correctSpelling(token, index));
  const phrases = splitPhrases(tokens, (token) => mayNameFood(token, index));
  return collectMentions(matchFoods(mergeFillings(phrases, index), index), index);
}

/** Returns the food that `name` denotes, or undefined if it denotes none or several. */
export function findFoodByName(name: string): Food | undefined {
  const { mentions } = findMentions(name, getFoodIndex());
  return mentions.length === 1 ? mentions[0]?.name.food : undefined;
}

/** Returns the foods in a member's description of a meal, and the words that matched none. */
export function analyzeText(text: string): MealAnalysis {
  const index = getFoodIndex();
  const { mentions, unmatchedPhrases } = findMentions(text, index);
  shareWeights(mentions, index);
  const items = mentions
    .map((mention) => createItem(mention, index))
    .filter(({ grams }) => grams > 0);
  const excessNames = items.slice(MAX_MEAL_ITEM_COUNT).map(({ name }) => name);
  return {
    items: items.slice(0, MAX_MEAL_ITEM_COUNT),
    unmatchedPhrases: [...new Set([...unmatchedPhrases, ...excessNames])],
  };
}
