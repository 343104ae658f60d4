import { sumBy } from '@evenweek/domain';

import { hasAmount, type Phrase } from './splitPhrases';
import { isContentWord, isFiller, type Token } from './tokenize';
import { QUALIFIER_SUFFIXES, UNCOOKED_TERMS } from '../../../content/foods/vocabulary';
import { isLiquid, type FoodName } from '../foods/food';
import { mayNameFood, type FoodIndex } from '../foods/foodIndex';

/** Consecutive phrases that describe one food, or one phrase that describes none. */
export interface Match {
  phrases: Phrase[];
  name: FoodName | null;
  score: number;
}

const MAX_JOINED_PHRASE_COUNT = 7;

// A term of the matched name scores 1.
const SCORES = {
  /** Charged per food, so that one dish beats its parts as separate items. */
  item: -0.3,
  /** The name lacks the last food noun of its phrase: "chocolate" for "chocolate cake". */
  missedHead: -1.2,
  /** Prefers the specific food in "tuna fish". */
  classNoun: 0.95,
  /** Separates "chicken salad" from "salad with chicken". */
  missedConnector: -0.1,
  /** A qualifier follows the noun, which separates "milk chocolate" from "chocolate milk". */
  reordered: -0.8,
  /** A phrase with no food in it joins a dish only when that links the dish to more of its parts. */
  remark: -0.01,
  /** Breaks the tie between "protein shake" and "chocolate shake" in "chocolate protein shake". */
  adjacentQualifier: 0.05,
  /** A part of the dish that is named in the head phrase. */
  part: 0.2,
  /** A part of the dish that is named in another phrase. */
  joinedPart: 0.95,
  /** A term that only describes preparation, such as "fried", counts for less than a noun. */
  fillerTerm: 0.7,
  rareDescriptor: 0.9,
  /** "Raw" or "dry", which outweighs the penalty of a form that is seldom eaten. */
  stateDescriptor: 0.5,
  commonDescriptor: 0.25,
  fillerDescriptor: 0.04,
  absentDescriptor: -0.03,
};

function isFoodWord(token: Token, index: FoodIndex): boolean {
  return isContentWord(token) && index.everydayNamesByHeadTerm.has(token.term);
}

function isIncludedPart(term: string, name: FoodName, index: FoodIndex): boolean {
  return index.includedPartsByGroup.get(name.food.group)?.has(term) ?? false;
}

function isClassNoun(term: string, name: FoodName, index: FoodIndex): boolean {
  return index.classNounsByGroup.get(name.food.group)?.has(term) ?? false;
}

export function isFlavour(term: string, name: FoodName, index: FoodIndex): boolean {
  return index.flavoursByGroup.get(name.food.group)?.has(term) ?? false;
}

/** Returns whether the figures of the food of `name` already account for `term`. */
export function isIncluded(term: string, name: FoodName, index: FoodIndex): boolean {
  return (
    name.terms.includes(term) ||
    name.descriptors.includes(term) ||
    isIncludedPart(term, name, index) ||
    isClassNoun(term, name, index)
  );
}

function scoreDescriptor(descriptor: string, terms: Set<string>, index: FoodIndex): number {
  if (!terms.has(descriptor)) return SCORES.absentDescriptor;
  if (UNCOOKED_TERMS.includes(descriptor)) return SCORES.stateDescriptor;
  if (isFiller(descriptor)) return SCORES.fillerDescriptor;
  return index.everydayTermCounts.has(descriptor) ? SCORES.commonDescriptor : SCORES.rareDescriptor;
}

function getHeadNoun(phrase: Phrase, index: FoodIndex): string | undefined {
  return phrase.words.findLast((token) => isFoodWord(token, index))?.term;
}

function scoreHeadPhrase(phrase: Phrase, name: FoodName, index: FoodIndex): number {
  const terms = phrase.words.map(({ term }) => term);
  const headNoun = getHeadNoun(phrase, index);
  const followingTerms = terms.slice(terms.lastIndexOf(name.headTerm) + 1);
  const isQualifier = QUALIFIER_SUFFIXES.includes(followingTerms[0] ?? '') && !isLiquid(name.food);
  const classNouns = followingTerms.filter(
    (term) => !name.terms.includes(term) && isClassNoun(term, name, index),
  );
  const hasHeadNoun =
    headNoun === undefined ||
    classNouns.includes(headNoun) ||
    name.terms.includes(headNoun) ||
    name.descriptors.includes(headNoun) ||
    (name.terms.length > 1 && isFlavour(headNoun, name, index));
  const hasAdjacentQualifier = name.terms.includes(terms[terms.indexOf(name.headTerm) - 1] ?? '');
  const isReordered =
    !name.hasConnector &&
    name.terms.some((term) => terms.indexOf(term) > terms.lastIndexOf(name.headTerm));
  // "A cup of peanut butter" is not a peanut butter cup.
  if (isReordered && name.headTerm === 'cup') return -Infinity;
  const lacksConnector = name.hasConnector && name.terms.every((term) => terms.includes(term));
  const partCount = terms.filter(
    (term) =>
      !name.terms.includes(term) && !classNouns.includes(term) && isIncludedPart(term, name, index),
  ).length;
  return (
    partCount * SCORES.part +
    (hasAdjacentQualifier ? SCORES.adjacentQualifier : 0) +
    (hasHeadNoun && !isQualifier ? 0 : SCORES.missedHead) +
    classNouns.length * SCORES.classNoun +
    (lacksConnector ? SCORES.missedConnector : 0) +
    (isReordered ? SCORES.reordered : 0)
  );
}

/**
 * Scores a phrase beside the head phrase, and adds its terms to `seenTerms`. Returns -Infinity when
 * the phrase cannot be part of the food.
 */
function scoreJoinedPhrase(
  phrase: Phrase,
  isAfterHead: boolean,
  name: FoodName,
  seenTerms: Set<string>,
  index: FoodIndex,
): number {
  const newWords = phrase.words.filter(
    ({ term }) => name.terms.includes(term) && !seenTerms.has(term),
  );
  const foodWords = phrase.words.filter((token) => isFoodWord(token, index));
  for (const { term } of newWords) seenTerms.add(term);
  // A phrase with no food may still qualify the one before it: "chicken thigh, no skin".
  if (isAfterHead && foodWords.length === 0) return SCORES.remark;

  const isDish = index.includedPartsByGroup.has(name.food.group);
  const isIngredient = isAfterHead && phrase.link === 'ingredient';
  const isPartOfDish = isDish && (isIngredient || (isAfterHead && phrase.link === 'with'));
  const isCovered = foodWords.every(({ term }) => isIncluded(term, name, index));
  const isAllowed = isPartOfDish || (newWords.length > 0 && (name.hasConnector || isIngredient));
  if (!isAllowed || !(isCovered || (isDish && isIngredient))) return -Infinity;

  const partWords = phrase.words.filter(
    (token) =>
      isContentWord(token) && index.everydayTermCounts.has(token.term) && !newWords.includes(token),
  );
  return partWords.length * SCORES.joinedPart;
}

function scoreName(
  phrases: Phrase[],
  terms: Set<string>,
  name: FoodName,
  index: FoodIndex,
): number {
  const headPhrase = phrases.find(({ words }) => words.some(({ term }) => term === name.headTerm));
  if (!headPhrase) return -Infinity;
  const headNoun = getHeadNoun(headPhrase, index) ?? '';
  const canSpanPhrases =
    name.hasConnector || headNoun === name.headTerm || isClassNoun(headNoun, name, index);
  if (phrases.length > 1 && !canSpanPhrases) return -Infinity;

  const headIndex = phrases.indexOf(headPhrase);
  const seenTerms = new Set(headPhrase.words.map(({ term }) => term));
  const phraseScores = phrases.map((phrase, phraseIndex) =>
    phrase === headPhrase
      ? scoreHeadPhrase(phrase, name, index)
      : scoreJoinedPhrase(phrase, phraseIndex > headIndex, name, seenTerms, index),
  );
  return (
    SCORES.item -
    name.penalty +
    sumBy(name.terms, (term) => (isFiller(term) ? SCORES.fillerTerm : 1)) +
    sumBy(name.descriptors, (descriptor) => scoreDescriptor(descriptor, terms, index)) +
    sumBy(phraseScores, (score) => score)
  );
}

function findBestName(
  phrases: Phrase[],
  namesByHeadTerm: Map<string, FoodName[]>,
  index: FoodIndex,
): Match {
  const terms = new Set(phrases.flatMap(({ words }) => words.map(({ term }) => term)));
  let bestMatch: Match = { phrases, name: null, score: -Infinity };
  for (const headTerm of terms) {
    for (const name of namesByHeadTerm.get(headTerm) ?? []) {
      if (!name.terms.every((term) => terms.has(term))) continue;
      const score = scoreName(phrases, terms, name, index);
      if (score > bestMatch.score) bestMatch = { phrases, name, score };
    }
  }
  return bestMatch;
}

/** Returns the everyday food that best explains all of `phrases` together. */
export function findEverydayMatch(phrases: Phrase[], index: FoodIndex): Match {
  return findBestName(phrases, index.everydayNamesByHeadTerm, index);
}

/** USDA capitalises brands, some of which are ordinary words: "gentle" is not GENTLE infant formula. */
function isMistakenForBrand({ words }: Phrase, { food, headTerm }: FoodName): boolean {
  const isTypedInLowerCase = words.every(({ text }) => text === text.toLowerCase());
  return isTypedInLowerCase && food.name.includes(headTerm.toUpperCase());
}

/** Prefers a USDA food only when it explains a word that no everyday food has: "chicken gizzard". */
function findPhraseMatch(phrase: Phrase, index: FoodIndex): Match {
  const everydayMatch = findEverydayMatch([phrase], index);
  const contentTerms = phrase.words.filter(isContentWord).map(({ term }) => term);
  const rareTerms = contentTerms.filter((term) => !index.everydayTermCounts.has(term));
  if (rareTerms.length === 0) return everydayMatch;

  const usdaMatch = findBestName([phrase], index.usdaNamesByHeadTerm, index);
  const { name } = usdaMatch;
  if (!name) return everydayMatch;
  const isExplained = (term: string): boolean => isIncluded(term, name, index);
  // With no amount, a partial match is more often an idiom than a food.
  const isPlausible =
    everydayMatch.name !== null ||
    hasAmount(phrase.quantity) ||
    (contentTerms.every(isExplained) && !isMistakenForBrand(phrase, name));
  const isBetter =
    usdaMatch.score > everydayMatch.score && rareTerms.some(isExplained) && isPlausible;
  return isBetter ? usdaMatch : everydayMatch;
}

function isExcluded({ link }: Phrase): boolean {
  return link === 'without' || link === 'alternative';
}

/** "A side salad" is never the salad in a burger. */
function isSideDish({ words }: Phrase): boolean {
  return words.some(({ term }) => term === 'side');
}

function canJoinPrevious(phrase: Phrase, index: FoodIndex): boolean {
  const { link, quantity } = phrase;
  if (hasAmount(quantity) || isSideDish(phrase)) return false;
  if (link === 'separate' || link === 'remark')
    return !phrase.words.some((token) => mayNameFood(token, index));
  return link === 'with' || link === 'ingredient' || !quantity.hasArticle;
}

function matchSinglePhrase(phrase: Phrase, index: FoodIndex): Match {
  const match = isExcluded(phrase) ? null : findPhraseMatch(phrase, index);
  return match?.name ? match : { phrases: [phrase], name: null, score: 0 };
}

/**
 * Partitions `phrases` into the runs with the highest total score, by dynamic programming. This is
 * what makes "mac and cheese" one food and "eggs and toast" two.
 */
export function matchFoods(phrases: Phrase[], index: FoodIndex): Match[] {
  // partitions[n] is the best partition of the first n phrases.
  const partitions = [{ matches: [] as Match[], score: 0 }];
  phrases.forEach((phrase, lastIndex) => {
    const candidates = [matchSinglePhrase(phrase, index)];
    for (let length = 2; length <= Math.min(MAX_JOINED_PHRASE_COUNT, lastIndex + 1); length += 1) {
      const run = phrases.slice(lastIndex + 1 - length, lastIndex + 1);
      if (!run.slice(1).every((next) => canJoinPrevious(next, index)) || run.some(isExcluded))
        break;
      candidates.push(findEverydayMatch(run, index));
    }
    const extendedPartitions = candidates.map((match) => {
      const previous = partitions[lastIndex + 1 - match.phrases.length];
      return {
        matches: [...(previous?.matches ?? []), match],
        score: (previous?.score ?? 0) + match.score,
      };
    });
    partitions.push(
      extendedPartitions.reduce((best, next) => (next.score > best.score ? next : best)),
    );
  });
  return partitions.at(-1)?.matches ?? [];
}
