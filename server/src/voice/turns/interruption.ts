import { createWordSet, splitWords } from './words';

/** Hesitations, and the short words that the recogniser makes of a cough or a hum. */
const NOISE_WORDS = createWordSet(`
  mm mmm hmm hm mhm um uh er ah oh ooh huh ha eh ahem
  a the and an am him i it in on of to up
`);
const BACKCHANNEL_WORDS = createWordSet('yeah yes yep ok okay right sure see good great cool wow');
const STOP_WORDS = createWordSet('stop wait help no sorry nora actually hold hang');
const STOP_REQUEST = /^((nora|please|okay|no) )*((stop|wait|hold on|hang on)( |$))+(please|nora)?$/;
const ECHO_WORD_RATIO = 0.7;
const MIN_INTERRUPTION_WORD_COUNT = 2;

export interface PlaybackContext {
  /** The words that Nora was saying when the speech began. */
  recentText: string;
  /** True when a single word counts: she has just asked a question, or barely begun her reply. */
  isAwaitingAnswer: boolean;
}

export function hasRealWords(text: string): boolean {
  return splitWords(text).some((word) => !NOISE_WORDS.has(word));
}

/** Returns whether `text` only asks Nora to be quiet, and so needs no reply. */
export function isStopRequest(text: string): boolean {
  return STOP_REQUEST.test(splitWords(text).join(' '));
}

/** Returns whether `text`, heard during playback, is the member taking the turn. */
export function isInterruption(text: string, context: PlaybackContext): boolean {
  const realWords = splitWords(text).filter((word) => !NOISE_WORDS.has(word));
  const playedWords = new Set(splitWords(context.recentText));
  const echoWordCount = realWords.filter((word) => playedWords.has(word)).length;
  if (echoWordCount >= realWords.length * ECHO_WORD_RATIO) return false;
  if (context.isAwaitingAnswer) return true;
  const newWords = realWords.filter(
    (word) => !playedWords.has(word) && !BACKCHANNEL_WORDS.has(word),
  );
  return (
    newWords.length >= MIN_INTERRUPTION_WORD_COUNT || newWords.some((word) => STOP_WORDS.has(word))
  );
}
