import { rewriteWord } from './rewrites';
import {
  findCloseSpellings,
  findDistantSpellings,
  isKnownWord,
  splitJoinedWords,
  type Vocabulary,
} from './spelling';
import { listBaseForms } from './wordForms';

export interface Token {
  word: string;
  /** The word, its base forms, its possible corrections, and `@number` or `@unknown` where they apply. */
  forms: readonly string[];
  sentenceIndex: number;
}

const SENTENCE_END = /[!?;\n]+|\.(?!\d)|(?<=[a-z]{2})\.(?=\d)/;
const WORD = /\d*\.\d+|\d+|[a-z]+(?:\d[a-z]\b|\d*)/g;
const NUMBER_WORDS =
  /^(one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|fifteen|twenty|thirty|forty|fifty|sixty|hundred)$/;

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200f'’‘`´]/g, '')
    .replace(/\ba ?(&|and|n) ?e\b/g, 'emergency room')
    .replace(/\bside[ -]?[ae]f+ects?\b/g, 'side effects')
    .replace(/\bloos(e|ing) (weight|muscle|hair|more|any|my|fat)\b/g, 'los$1 $2')
    .replace(/(\d) ?y\/?o\b/g, '$1 year old')
    .replace(/\b(5|10) ?k\b/g, 'run')
    .replace(/\bglp[ -]?1s?\b/g, 'glp')
    .replace(/\b2(day|nite|moro)\b/g, (_, ending: string) =>
      ending === 'day' ? 'today' : `to${ending}`,
    )
    .replace(/(\d),(\d{3})\b/g, '$1$2')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/(^|\s)\.(\d)/g, (_, space: string, digit: string) => `${space}0.${digit}`)
    .replace(/([a-z])0([a-z])/g, '$1o$2')
    .replace(/[&+]/g, ' and ');
}

/** Shortens "sooo" and "helllp" to a known word, where there is one. */
function collapseRepeatedLetters(word: string, vocabulary: Vocabulary): string {
  const doubledWord = word.replace(/([a-z])\1{2,}/g, '$1$1');
  if (doubledWord === word || isKnownWord(doubledWord, vocabulary)) return doubledWord;
  return word.replace(/([a-z])\1{2,}/g, '$1');
}

function createTokens(word: string, sentenceIndex: number, vocabulary: Vocabulary): Token[] {
  const createToken = (forms: string[]): Token[] => [{ word, forms, sentenceIndex }];
  if (/^[\d.]/.test(word) || NUMBER_WORDS.test(word)) return createToken([word, '@number']);
  if (word.length < 3 || isKnownWord(word, vocabulary)) return createToken(listBaseForms(word));
  const closeSpellings = findCloseSpellings(word, vocabulary);
  if (closeSpellings.length > 0)
    return createToken([word, ...closeSpellings.flatMap(listBaseForms)]);
  const joinedWords = splitJoinedWords(word, vocabulary);
  if (joinedWords)
    return joinedWords.flatMap((part) => createTokens(part, sentenceIndex, vocabulary));
  const distantForms = findDistantSpellings(word, vocabulary).flatMap(listBaseForms);
  return createToken([word, '@unknown', ...distantForms]);
}

/** Splits `text` into canonical words, correcting unknown ones against `vocabulary`. */
export function tokenizeText(text: string, vocabulary: Vocabulary): Token[] {
  return normalizeText(text)
    .split(SENTENCE_END)
    .flatMap((sentence, sentenceIndex) =>
      (sentence.match(WORD) ?? [])
        .flatMap((word) => rewriteWord(collapseRepeatedLetters(word, vocabulary)))
        .flatMap((word) => createTokens(word, sentenceIndex, vocabulary)),
    );
}
