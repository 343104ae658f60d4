import { findEverydayMatch } from './matchFoods';
import { isBare, type Phrase } from './splitPhrases';
import type { Token } from './tokenize';
import { FILLED_GROUPS, FILLING_GROUPS } from '../../../content/foods/foodGroups';
import type { FoodGroup } from '../../../content/foods/foodRow';
import { mayNameFood, type FoodIndex } from '../foods/foodIndex';

function namesFoodOf(groups: readonly FoodGroup[], words: Token[], index: FoodIndex): boolean {
  const group = findEverydayMatch([{ link: 'separate', quantity: {}, words }], index).name?.food
    .group;
  return group !== undefined && group !== null && groups.includes(group);
}

/** True for the last phrase of "ham and tomato sandwich": a filling, then a dish. */
function endsFillingList(phrase: Phrase, index: FoodIndex): boolean {
  const words = phrase.words.filter((token) => mayNameFood(token, index));
  return (
    phrase.link === 'list' &&
    isBare(phrase.quantity) &&
    namesFoodOf(FILLED_GROUPS, words, index) &&
    namesFoodOf(FILLING_GROUPS, words.slice(0, 1), index)
  );
}

/** A filling is one singular noun; "eggs and ham sandwich" is two foods. */
function isFilling({ words, link }: Phrase, index: FoodIndex): boolean {
  const [noun, otherWord] = words.filter((token) => mayNameFood(token, index));
  if (!noun || otherWord || link === 'without' || /s$/i.test(noun.text)) return false;
  return namesFoodOf(FILLING_GROUPS, [noun], index);
}

/** Joins the fillings that are listed before a dish to its phrase: "a chicken, leek and ham pie". */
export function mergeFillings(phrases: readonly Phrase[], index: FoodIndex): Phrase[] {
  const mergedPhrases: Phrase[] = [];
  for (const phrase of phrases) {
    let dish = phrase;
    let isListOpen = endsFillingList(phrase, index);
    for (let previous = mergedPhrases.at(-1); previous; previous = mergedPhrases.at(-1)) {
      if (!isListOpen || !isFilling(previous, index)) break;
      mergedPhrases.pop();
      dish = { ...previous, words: [...previous.words, ...dish.words] };
      isListOpen = previous.link === 'comma' && isBare(previous.quantity);
    }
    mergedPhrases.push(dish);
  }
  return mergedPhrases;
}
