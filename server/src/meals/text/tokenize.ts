import type { PortionSize, PortionUnit } from '../../../content/foods/foodRow';
import {
  ARTICLES,
  CONNECTORS,
  FILLER_WORDS,
  IGNORED_UNITS,
  INVARIANT_PLURALS,
  IRREGULAR_PLURALS,
  MEASURE_UNITS,
  MULTIPLIER_WORDS,
  NUMBER_WORDS,
  SIZE_WORDS,
  SYNONYMS,
  UNIT_WORDS,
} from '../../../content/foods/vocabulary';

export type Link = keyof typeof CONNECTORS | 'comma';

type Meaning =
  | { kind: 'word' }
  | { kind: 'article' }
  | { kind: 'number'; value: number }
  | { kind: 'multiplier'; value: number }
  | { kind: 'measure'; grams: number }
  | { kind: 'ignoredUnit' }
  | { kind: 'unit'; unit: PortionUnit }
  | { kind: 'size'; size: PortionSize }
  | { kind: 'connector'; link: Link };

interface Spelling {
  /** The normalised form: lower case, singular, and the same for all synonyms. */
  term: string;
  /** The form that the member typed. */
  text: string;
}

export type Token = Meaning & Spelling;

/** A code such as "V8", a fraction, a numeral, a fraction sign, a word, a separator or an emoji. */
const TOKEN_PATTERN =
  /\b[a-wA-W]\d{1,2}\b|\d+\/[1-9]\d*|(?:\d+(?:[.,]\d+)*|(?<![\p{L}.])\.\d+)%?|[¼-¾⅐-⅞]|\p{L}[\p{L}\p{M}'’]*|[,.;:!?&+/\n—]|\p{Extended_Pictographic}/gu;
const MAX_ENTRY_WORD_COUNT = 3;

function normalizeWord(text: string): string {
  const word = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '');
  if (INVARIANT_PLURALS.includes(word) || word.length < 4) return word;
  if (Object.hasOwn(IRREGULAR_PLURALS, word)) return IRREGULAR_PLURALS[word] ?? word;
  // "-ie" and "-che" lose their "e" in both numbers, so that "cookies" and "berries" need one rule.
  return word
    .replace(/(?<=..)ies?$/, 'y')
    .replace(/(ch)es?$|(o|sh|x|ss)es$/, '$1$2')
    .replace(/([^su])s$/, '$1');
}

function splitText(text: string): Spelling[] {
  return (text.match(TOKEN_PATTERN) ?? []).map((part) => ({
    text: part,
    term: normalizeWord(part),
  }));
}

function joinTerms(spellings: readonly Spelling[]): string {
  return spellings.map(({ term }) => term).join(' ');
}

function createLexicon(): Map<string, Meaning & { term?: string }> {
  const lexicon = new Map<string, Meaning & { term?: string }>();
  function addEntries(spellings: string, meaning: Meaning & { term?: string }): void {
    for (const spelling of spellings.split(','))
      lexicon.set(joinTerms(splitText(spelling.trim())), meaning);
  }
  for (const [term, spellings] of Object.entries(SYNONYMS))
    addEntries(spellings, { kind: 'word', term: normalizeWord(term) });
  for (const [value, spellings] of NUMBER_WORDS) addEntries(spellings, { kind: 'number', value });
  for (const [value, spellings] of MULTIPLIER_WORDS)
    addEntries(spellings, { kind: 'multiplier', value });
  for (const [grams, spellings] of MEASURE_UNITS) addEntries(spellings, { kind: 'measure', grams });
  for (const [unit, spellings] of Object.entries(UNIT_WORDS))
    addEntries(spellings, { kind: 'unit', unit: unit as PortionUnit });
  for (const [size, spellings] of Object.entries(SIZE_WORDS))
    addEntries(spellings, { kind: 'size', size: size as PortionSize });
  for (const [link, spellings] of Object.entries(CONNECTORS))
    addEntries(spellings, { kind: 'connector', link: link as Link });
  addEntries(ARTICLES, { kind: 'article' });
  addEntries(IGNORED_UNITS, { kind: 'ignoredUnit' });
  for (const mark of ',/') lexicon.set(mark, { kind: 'connector', link: 'comma' });
  for (const mark of '.;:!?\n—') lexicon.set(mark, { kind: 'connector', link: 'separate' });
  return lexicon;
}

const LEXICON = createLexicon();
const MULTIWORD_START_TERMS = new Set(
  [...LEXICON.keys()].filter((entry) => entry.includes(' ')).map((entry) => entry.split(' ')[0]),
);
const FILLER_TERMS = new Set(FILLER_WORDS.map(normalizeWord));

/** Returns the value of "2", "1.5", "1,5", "1,000", "3/4" or "½", and NaN for anything else. */
function parseNumeral(text: string): number {
  const [numerator = '', denominator = '1'] = text.normalize('NFKC').split(/[/⁄]/);
  if (!/^[\d.,]+$/.test(numerator)) return Number.NaN;
  const isGrouped = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(numerator);
  return Number(numerator.replaceAll(',', isGrouped ? '' : '.')) / Number(denominator);
}

/** Returns the longest lexicon entry that starts `spellings`, and the number of spellings it covers. */
function readToken(spellings: readonly Spelling[]): [token: Token, length: number] {
  const candidate = {
    term: joinTerms(spellings),
    text: spellings.map(({ text }) => text).join(' '),
  };
  const meaning = LEXICON.get(candidate.term);
  if (meaning) return [{ ...candidate, ...meaning }, spellings.length];
  if (spellings.length > 1) return readToken(spellings.slice(0, -1));
  const value = parseNumeral(candidate.text);
  if (Number.isNaN(value)) return [{ ...candidate, kind: 'word' }, 1];
  return [{ ...candidate, kind: 'number', value }, 1];
}

export function tokenize(text: string): Token[] {
  const spellings = splitText(text);
  const tokens: Token[] = [];
  for (let index = 0; index < spellings.length;) {
    const wordCount = MULTIWORD_START_TERMS.has(spellings[index]?.term) ? MAX_ENTRY_WORD_COUNT : 1;
    const [token, length] = readToken(spellings.slice(index, index + wordCount));
    tokens.push(token);
    index += length;
  }
  return tokens;
}

/** Returns the terms of a food name or word list, without its connectors and articles. */
export function selectNameTerms(tokens: readonly Token[]): string[] {
  return tokens
    .filter(({ kind, term }) => kind !== 'connector' && kind !== 'article' && term !== 'of')
    .map(({ term }) => term);
}

export function listTerms(text: string): string[] {
  return selectNameTerms(tokenize(text));
}

export function isFiller(term: string): boolean {
  return FILLER_TERMS.has(term);
}

/** Returns whether `token` can identify a food by itself. */
export function isContentWord(token: Token): boolean {
  return token.kind === 'word' && !isFiller(token.term);
}
