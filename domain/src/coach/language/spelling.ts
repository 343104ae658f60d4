import { isCommonWord } from './dictionary';
import { listBaseForms, listInflections, listIrregularForms } from './wordForms';

export interface Vocabulary {
  /** The words that the patterns name. */
  words: ReadonlySet<string>;
  /** Those words with their inflections, by length. */
  spellingsByLength: readonly (readonly string[] | undefined)[];
}

const MINIMUM_LENGTH_FOR_ONE_EDIT = 4;
const MINIMUM_LENGTH_FOR_TWO_EDITS = 6;

/** Collects the words of `patternLists`, which are the targets of spelling correction. */
export function createVocabulary(patternLists: readonly string[]): Vocabulary {
  const words = new Set(
    patternLists
      .join(' ')
      .replace(/@\w+/g, '')
      .match(/[a-z][a-z0-9]*/g),
  );
  const spellingsByLength: string[][] = [];
  for (const spelling of new Set([...[...words].flatMap(listInflections), ...listIrregularForms()]))
    (spellingsByLength[spelling.length] ??= []).push(spelling);
  return { words, spellingsByLength };
}

export function isKnownWord(word: string, vocabulary: Vocabulary): boolean {
  return isCommonWord(word) || listBaseForms(word).some((form) => vocabulary.words.has(form));
}

/** Returns whether at most `editCount` insertions, deletions, substitutions or swaps turn `first` into `second`. */
function isWithinEdits(first: string, second: string, editCount: number): boolean {
  if (first === second) return true;
  if (editCount === 0 || Math.abs(first.length - second.length) > editCount) return false;
  let index = 0;
  while (first[index] === second[index]) index += 1;
  const isRestWithinEdits = (firstOffset: number, secondOffset: number): boolean =>
    isWithinEdits(
      first.slice(index + firstOffset),
      second.slice(index + secondOffset),
      editCount - 1,
    );
  const isSwap = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    isRestWithinEdits(1, 1) ||
    isRestWithinEdits(1, 0) ||
    isRestWithinEdits(0, 1) ||
    (isSwap && isRestWithinEdits(2, 2))
  );
}

function findSpellings(word: string, vocabulary: Vocabulary, editCount: number): string[] {
  const ending = word.slice(-3);
  return vocabulary.spellingsByLength
    .slice(Math.max(0, word.length - editCount), word.length + editCount + 1)
    .flatMap(
      (spellings) =>
        spellings?.filter(
          (spelling) =>
            (spelling[0] === word[0] || (editCount === 1 && spelling.endsWith(ending))) &&
            isWithinEdits(word, spelling, editCount),
        ) ?? [],
    )
    .filter((spelling) => vocabulary.words.has(spelling) || isCommonWord(spelling));
}

/** Returns every spelling one edit from `word`. All are kept, so an ambiguous typo still matches a red flag. */
export function findCloseSpellings(word: string, vocabulary: Vocabulary): string[] {
  if (word.length >= MINIMUM_LENGTH_FOR_ONE_EDIT) return findSpellings(word, vocabulary, 1);
  // Nearly every three-letter word is one substitution from another, so only a dropped letter counts.
  if (word.length < 3) return [];
  return findSpellings(word, vocabulary, 1).filter((spelling) => spelling.length > word.length);
}

export function findDistantSpellings(word: string, vocabulary: Vocabulary): string[] {
  return word.length >= MINIMUM_LENGTH_FOR_TWO_EDITS ? findSpellings(word, vocabulary, 2) : [];
}

/** Splits "chestpain" into two words of `vocabulary`, or returns null. */
export function splitJoinedWords(word: string, vocabulary: Vocabulary): string[] | null {
  for (let index = 2; index <= word.length - 2; index += 1) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (
      parts.every(
        (part) =>
          isCommonWord(part) && listBaseForms(part).some((form) => vocabulary.words.has(form)),
      )
    )
      return parts;
  }
  return null;
}
