/**
 * A pattern list is a comma-separated string of patterns. A pattern is a sequence of slots:
 *
 *   vomit        that word, an inflection of it, or a misspelling
 *   a|b|c_d      any of the alternatives; `_` joins the words of one alternative
 *   @pain        any pattern of that concept in the lexicon
 *   my?          an optional slot
 *   *            any one word
 *   ..  ...      up to 4, or up to 14, other words of the same sentence
 *   !a|b         a position at which none of the alternatives follows
 *   ^  $         the start or the end of a sentence
 *
 * `first & second` requires both sequences anywhere in the message, and `first & ~second` forbids the second.
 */
export type PatternList = string;

export type Slot =
  | { kind: 'words'; alternatives: Alternatives; isOptional: boolean }
  | { kind: 'not'; alternatives: Alternatives }
  | { kind: 'gap'; minimumLength: number; maximumLength: number }
  | { kind: 'start' | 'end' };

export type Sequence = readonly Slot[];

export interface Alternatives {
  words: ReadonlySet<string>;
  conceptNames: readonly string[];
  sequences: readonly Sequence[];
}

export interface Pattern {
  required: readonly Sequence[];
  forbidden: readonly Sequence[];
}

const FIXED_SLOTS = new Map<string, Slot>([
  ['*', { kind: 'gap', minimumLength: 1, maximumLength: 1 }],
  ['*?', { kind: 'gap', minimumLength: 0, maximumLength: 1 }],
  ['..', { kind: 'gap', minimumLength: 0, maximumLength: 4 }],
  ['...', { kind: 'gap', minimumLength: 0, maximumLength: 14 }],
  ['^', { kind: 'start' }],
  ['$', { kind: 'end' }],
]);

/** Tokens carry these as forms; they are not in the lexicon. */
const TOKEN_CLASSES = ['@number', '@unknown'];

function groupAlternatives(sources: readonly string[]): Alternatives {
  const isWord = (source: string): boolean =>
    /^([a-z0-9]+|\d+\.\d+)$/.test(source) || TOKEN_CLASSES.includes(source);
  const isConcept = (source: string): boolean => /^@[a-zA-Z]+$/.test(source) && !isWord(source);
  return {
    words: new Set(sources.filter(isWord)),
    conceptNames: sources.filter(isConcept).map((source) => source.slice(1)),
    sequences: sources.filter((source) => !isWord(source) && !isConcept(source)).map(parseSequence),
  };
}

function parseSlot(source: string): Slot {
  const fixedSlot = FIXED_SLOTS.get(source);
  if (fixedSlot) return fixedSlot;
  if (!/^!?[\w@|$^*]+\??$/.test(source)) throw new Error(`Invalid pattern slot "${source}"`);
  const sources = source.replace(/^!|\?$/g, '').split('|');
  const alternatives = groupAlternatives(sources.map((text) => text.replaceAll('_', ' ')));
  if (source.startsWith('!')) return { kind: 'not', alternatives };
  return { kind: 'words', alternatives, isOptional: source.endsWith('?') };
}

function parseSequence(source: string): Sequence {
  return source.trim().split(/\s+/).map(parseSlot);
}

function splitPatternList(patternList: PatternList): string[] {
  return patternList
    .split(',')
    .map((source) => source.trim())
    .filter(Boolean);
}

/** Parses the pattern list of a concept, which cannot use `&`. */
export function parseConcept(patternList: PatternList): Alternatives {
  return groupAlternatives(splitPatternList(patternList));
}

export function parsePatterns(patternList: PatternList): Pattern[] {
  return splitPatternList(patternList).map((source) => {
    const parts = source.split('&').map((part) => part.trim());
    return {
      required: parts.filter((part) => !part.startsWith('~')).map(parseSequence),
      forbidden: parts
        .filter((part) => part.startsWith('~'))
        .map((part) => parseSequence(part.slice(1))),
    };
  });
}
