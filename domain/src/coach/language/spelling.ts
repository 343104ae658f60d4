import { isCommonWord } from './dictionary';
import { listBaseForms, listInflections, listIrregularForms } from './wordForms';
import { isWithinEdits } from '../../text/isWithinEdits';

export interface Vocabulary {
  /** The words that the patterns name. */
  words: ReadonlySet<string>;
  /** Those words with their inflections, indexed by first letter and by last three letters. */
  spellingsByAffix: ReadonlyMap<string, readonly string[]>;
}

const MINIMUM_LENGTH_FOR_ONE_EDIT = 4;
const MINIMUM_LENGTH_FOR_TWO_EDITS = 6;

/** A typo leaves the first letter or the ending of a word intact. */
function listAffixes(word: string): [prefix: string, suffix: string] {
  return [word.slice(0, 1), `-${word.slice(-3)}`];
}

/** Collects the words of `patternLists`, which are the targets of spelling correction. */
export function createVocabulary(patternLists: readonly string[]): Vocabulary {
  const words = new Set(
    patternLists
      .join(' ')
      .replace(/@\w+/g, '')
      .match(/[a-z][a-z0-9]*/g),
  );
  const spellingsByAffix = new Map<string, string[]>();
  for (const spelling of new Set([
    ...[...words].flatMap(listInflections),
    ...listIrregularForms(),
  ])) {
    for (const affix of listAffixes(spelling)) {
      const spellings = spellingsByAffix.get(affix);
      if (spellings) spellings.push(spelling);
      else spellingsByAffix.set(affix, [spelling]);
    }
  }
  return { words, spellingsByAffix };
}

export function isKnownWord(word: string, vocabulary: Vocabulary): boolean {
  return isCommonWord(word) || listBaseForms(word).some((form) => vocabulary.words.has(form));
}

function findSpellings(word: string, vocabulary: Vocabulary, editCount: number): string[] {
  const [prefix, suffix] = listAffixes(word);
  return (editCount === 1 ? [prefix, suffix] : [prefix])
    .flatMap(
      (affix) =>
        vocabulary.spellingsByAffix
          .get(affix)
          ?.filter((spelling) => isWithinEdits(word, spelling, editCount)) ?? [],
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
  if (word.length < MINIMUM_LENGTH_FOR_TWO_EDITS) return [];
  // Two free edits turn a short name into almost anything, so there they may only reorder letters.
  const spellings = findSpellings(word, vocabulary, 2);
  if (word.length > MINIMUM_LENGTH_FOR_TWO_EDITS) return spellings;
  return spellings.filter((spelling) => [...spelling].sort().join() === [...word].sort().join());
}

/** Splits "chestpain" into two words of `vocabulary`, or returns null. */
export function splitJoinedWords(word: string, vocabulary: Vocabulary): string[] | null {
  for (let index = 2; index <= word.length - 2; index += 1) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (
      parts.every(
        (part) =>
          listBaseForms(part).some((form) => vocabulary.words.has(form)) && isCommonWord(part),
      )
    )
      return parts;
  }
  return null;
}
