import { SOUND_ALIKE_NAMES } from '../../../content/voice/domainPhrases';
import type { Recognition, RecognizedWord } from '../engines/types';
import { UNKNOWN_WORD } from '../engines/voskDecoder';

export interface Transcript {
  words: RecognizedWord[];
  /** The rejected reading of each uncertain span, which safety triage also checks. */
  alternativeWords: RecognizedWord[];
}

export const EMPTY_TRANSCRIPT: Transcript = { words: [], alternativeWords: [] };

const UNSURE_CONFIDENCE = 0.8;
const CERTAIN_CONFIDENCE = 0.95;
/** Below this mean confidence, about half of the words are wrong. */
const MIN_CLEAR_CONFIDENCE = 0.87;
/** A clear utterance may have this many unsure words, and one more for every ten words. */
const MAX_UNSURE_WORD_COUNT = 2;

function getMeanConfidence(words: readonly RecognizedWord[]): number {
  return words.reduce((sum, word) => sum + word.confidence, 0) / Math.max(1, words.length);
}

function isCertain(words: readonly RecognizedWord[]): boolean {
  return getMeanConfidence(words) >= CERTAIN_CONFIDENCE;
}

export function formatWords(words: readonly RecognizedWord[]): string {
  const text = words
    .map((word) => word.text)
    .filter((word) => word !== UNKNOWN_WORD)
    .join(' ');
  return SOUND_ALIKE_NAMES.reduce((result, [pattern, name]) => result.replace(pattern, name), text);
}

/** Divides both readings at the words on which they agree in text and time. */
function alignReadings({ generalWords, domainWords }: Recognition): Recognition[] {
  const spans: Recognition[] = [];
  let generalStart = 0;
  let domainStart = 0;
  for (const [generalIndex, word] of generalWords.entries()) {
    const domainIndex = domainWords.findIndex(
      (other, index) =>
        index >= domainStart &&
        other.text === word.text &&
        other.startMs < word.endMs &&
        word.startMs < other.endMs,
    );
    const domainWord = domainWords[domainIndex];
    if (!domainWord) continue;
    const agreedWords = [{ ...word, confidence: Math.max(word.confidence, domainWord.confidence) }];
    spans.push(
      {
        generalWords: generalWords.slice(generalStart, generalIndex),
        domainWords: domainWords.slice(domainStart, domainIndex),
      },
      { generalWords: agreedWords, domainWords: agreedWords },
    );
    generalStart = generalIndex + 1;
    domainStart = domainIndex + 1;
  }
  spans.push({
    generalWords: generalWords.slice(generalStart),
    domainWords: domainWords.slice(domainStart),
  });
  return spans;
}

function chooseLikelierWords({ generalWords, domainWords }: Recognition): RecognizedWord[] {
  const isDomainLikelier =
    generalWords.length > 0 &&
    getMeanConfidence(domainWords) > getMeanConfidence(generalWords) &&
    domainWords.every((word) => word.text !== UNKNOWN_WORD);
  return isDomainLikelier ? domainWords : generalWords;
}

/** The domain decoder forces any speech into its vocabulary, so only a certain reading challenges a certain one. */
function chooseAlternativeWords(span: Recognition): RecognizedWord[] {
  const { generalWords, domainWords } = span;
  if (chooseLikelierWords(span) === domainWords) return generalWords;
  return isCertain(generalWords) && !isCertain(domainWords) ? generalWords : domainWords;
}

export function createTranscript(recognition: Recognition): Transcript {
  const spans = alignReadings(recognition);
  return {
    words: spans.flatMap(chooseLikelierWords),
    alternativeWords: spans.flatMap(chooseAlternativeWords),
  };
}

export function joinTranscripts(first: Transcript, second: Transcript): Transcript {
  return {
    words: [...first.words, ...second.words],
    alternativeWords: [...first.alternativeWords, ...second.alternativeWords],
  };
}

export function isGarbled(words: readonly RecognizedWord[]): boolean {
  const unsureWordCount = words.filter((word) => word.confidence < UNSURE_CONFIDENCE).length;
  return (
    getMeanConfidence(words) < MIN_CLEAR_CONFIDENCE ||
    unsureWordCount > MAX_UNSURE_WORD_COUNT + words.length / 10
  );
}

/** Adds the capitals that the recogniser omits. */
export function capitalizeTranscript(text: string): string {
  return text.replace(/^\w|\bi\b/g, (letter) => letter.toUpperCase());
}
