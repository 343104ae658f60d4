import {
  ALLERGEN_SOURCES,
  ALLERGEN_TERMS,
  DISLIKE_EXEMPTIONS,
  FOOD_GROUPS,
  GENERIC_WORDS,
  OTHER_FOOD_WORDS,
  SYNONYMS,
} from './foodVocabulary';
import { isWithinEdits } from '../text/isWithinEdits';

const MIN_LENGTH_FOR_SUBSTITUTION = 4;
const MIN_LENGTH_FOR_FIRST_LETTER_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

const FOOD_NAMES = [
  ...Object.keys(ALLERGEN_TERMS),
  ...Object.values(ALLERGEN_SOURCES),
  ...Object.entries(FOOD_GROUPS),
  ...Object.entries(DISLIKE_EXEMPTIONS),
  ...SYNONYMS,
  ...OTHER_FOOD_WORDS,
].flat(2);

/** Includes whole names, so that "treenut" is one edit from "tree nut". */
const KNOWN_SPELLINGS = new Set([
  ...FOOD_NAMES.flatMap((name) => [name, ...name.split(' ')]),
  ...GENERIC_WORDS,
]);

function isOneEditAway(word: string, spelling: string): boolean {
  // Nearly every three-letter word is one substitution from a food, so only a dropped letter counts.
  if (word.length < MIN_LENGTH_FOR_SUBSTITUTION && spelling.length <= word.length) return false;
  if (word.length < MIN_LENGTH_FOR_FIRST_LETTER_EDIT && spelling[0] !== word[0]) return false;
  return isWithinEdits(word, spelling, 1);
}

function isTwoEditsAway(word: string, spelling: string): boolean {
  return (
    spelling.length >= MIN_LENGTH_FOR_TWO_EDITS &&
    spelling[0] === word[0] &&
    isWithinEdits(word, spelling, 2)
  );
}

/** Returns the known spellings nearest to `word`, or `word` itself if it is known or none is near. */
function findNearestSpellings(word: string): string[] {
  if (KNOWN_SPELLINGS.has(word)) return [word];
  for (const isNear of [isOneEditAway, isTwoEditsAway]) {
    const spellings = [...KNOWN_SPELLINGS].filter((spelling) => isNear(word, spelling));
    if (spellings.length > 0) return spellings;
  }
  return [word];
}

/** Returns the corrections of a normalised `phrase`: none without a typo, and several for an ambiguous one. */
export function listSpellingCorrections(phrase: string): string[] {
  const spellingsByWord = phrase.split(' ').map(findNearestSpellings);
  const correctionCount = Math.max(...spellingsByWord.map((spellings) => spellings.length));
  return Array.from({ length: correctionCount }, (_, index) =>
    spellingsByWord.map((spellings) => spellings[index] ?? spellings[0]).join(' '),
  ).filter((correction) => correction !== phrase);
}
