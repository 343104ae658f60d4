import { createWordSet, splitWords } from './words';

/** The detector reports silence about 60 ms late, which adds to each of these. */
export const END_OF_TURN_SILENCE_MS = {
  completeQuestion: 160,
  statement: 420,
  fragment: 800,
  unfinished: 1150,
} as const;

/** Words that almost never end a sentence. */
const CONTINUATION_WORDS = createWordSet(`
  and but or because if while since until unless than whether
  a an the my your our their some any every another
  of to at from into about with without during for
  i i'm i've i'd we we're what's when's how is are am was were should could would can does been
  um uh er very really quite such also just
`);
/** Words that end some questions ("what should I have") and interrupt others. */
const AMBIGUOUS_WORDS = createWordSet('have in on after before when what where which that so be');
const QUESTION_OPENERS = createWordSet(`
  what what's when when's where where's why how how's which who
  is are am was were do does did can could should shall will would have has
  tell give suggest
`);
const LEAD_IN_WORDS = createWordSet('hi hey hello nora so and but okay ok well um uh please');
const SHORT_ANSWER = /^(yes|yeah|yep|no|nope|sure|okay|thanks|thank you|hello|hi|bye|goodbye)\b/;
const MIN_QUESTION_WORD_COUNT = 4;
const MIN_STATEMENT_WORD_COUNT = 3;

/** A question that follows a statement: "we're having Thai, what should I get". */
function hasTrailingQuestion(words: readonly string[]): boolean {
  return /\b(what|how|when|why|should i|can i|do i|is (it|that|this))( \S+){1,}$/.test(
    words.join(' '),
  );
}

/** Returns how much silence ends a turn whose transcript so far is `text`. */
export function getEndOfTurnSilenceMs(text: string): number {
  const words = splitWords(text);
  const lastWord = words.at(-1) ?? '';
  if (CONTINUATION_WORDS.has(lastWord)) return END_OF_TURN_SILENCE_MS.unfinished;
  if (words.length < MIN_STATEMENT_WORD_COUNT) {
    return SHORT_ANSWER.test(words.join(' '))
      ? END_OF_TURN_SILENCE_MS.statement
      : END_OF_TURN_SILENCE_MS.fragment;
  }
  const firstWord = words.find((word) => !LEAD_IN_WORDS.has(word)) ?? '';
  const isCompleteQuestion =
    words.length >= MIN_QUESTION_WORD_COUNT &&
    !AMBIGUOUS_WORDS.has(lastWord) &&
    (QUESTION_OPENERS.has(firstWord) || hasTrailingQuestion(words));
  return isCompleteQuestion
    ? END_OF_TURN_SILENCE_MS.completeQuestion
    : END_OF_TURN_SILENCE_MS.statement;
}
