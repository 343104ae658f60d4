import { distance } from 'fastest-levenshtein';

import { isContentWord, tokenize, type Token } from './tokenize';
import { SYNONYMS, UNIT_WORDS } from '../../../content/foods/vocabulary';
import type { FoodIndex } from '../foods/foodIndex';

const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

/** Spellings that tokenising replaces, and so are not among the terms of the food index. */
const OTHER_SPELLINGS = [...Object.values(SYNONYMS), ...Object.values(UNIT_WORDS)]
  .flatMap((spellings) => spellings.split(', '))
  .filter((spelling) => !spelling.includes(' '));

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Levenshtein distance, except that swapping two letters is one edit. */
function countEdits(typedWord: string, word: string): number {
  const editCount = distance(typedWord, word);
  return editCount === 2 && sortLetters(typedWord) === sortLetters(word) ? 1 : editCount;
}

function findNearestWord(typedWord: string, index: FoodIndex): string | undefined {
  const maximumEditCount = typedWord.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const getUseCount = (word: string): number => index.everydayTermCounts.get(word) ?? 0;
  const [nearest] = [...index.everydayTermCounts.keys(), ...OTHER_SPELLINGS]
    .filter((word) => word[0] === typedWord[0])
    .filter((word) => Math.abs(word.length - typedWord.length) <= maximumEditCount)
    .map((word) => ({ word, editCount: countEdits(typedWord, word) }))
    .filter(({ editCount }) => editCount <= maximumEditCount)
    .sort(
      (first, second) =>
        first.editCount - second.editCount || getUseCount(second.word) - getUseCount(first.word),
    );
  return nearest?.word;
}

/** Returns `token` as the nearest everyday food word when it is neither a food term nor English. */
export function correctSpelling(token: Token, index: FoodIndex): Token {
  const isKnown =
    index.knownTerms.has(token.term) || index.knownTerms.has(token.text.toLowerCase());
  if (isKnown || !isContentWord(token) || token.text.length < MIN_CORRECTED_LENGTH) return token;
  const [correctedToken] = tokenize(findNearestWord(token.term, index) ?? '');
  return correctedToken ? { ...correctedToken, text: token.text } : token;
}
