import { getPcmDurationMs, getSampleCount, type TimedWord } from '@evenweek/domain';

import { createSpokenTokens, joinSpokenTokens, type SpokenToken } from './spokenText';
import type { RecognizedWord, SynthesizeSpeech } from './types';
import type { VoskModel } from './voskModel';
import { decodeWav } from './wav';

export interface RemoteSynthesisSettings {
  /** The full address of an OpenAI-compatible /v1/audio/speech route. */
  url: string;
  model: string;
  voice: string;
  apiKey: string | undefined;
}

const REQUEST_TIMEOUT_MS = 5000;
const AUDIBLE_AMPLITUDE = 300;
const LEADING_SILENCE_MS = 30;
/** How many recognised words may be skipped to find a token: a number is spoken as several. */
const MAX_SKIPPED_WORD_COUNT = 6;

function trimLeadingSilence(samples: Int16Array): Int16Array {
  const firstAudibleIndex = samples.findIndex((sample) => Math.abs(sample) > AUDIBLE_AMPLITUDE);
  return samples.subarray(Math.max(0, firstAudibleIndex - getSampleCount(LEADING_SILENCE_MS)));
}

/** Returns the recognised word that starts each token, or undefined where there is none. */
export function matchTokens(
  tokens: readonly SpokenToken[],
  recognizedWords: readonly RecognizedWord[],
): (RecognizedWord | undefined)[] {
  let nextIndex = 0;
  return tokens.map((token) => {
    const [firstWord] = token.spokenText.toLowerCase().split(' ');
    const offset = recognizedWords
      .slice(nextIndex, nextIndex + MAX_SKIPPED_WORD_COUNT)
      .findIndex((word) => word.text === firstWord);
    if (offset === -1) return undefined;
    nextIndex += offset + 1;
    return recognizedWords[nextIndex - 1];
  });
}

/** Tokens that were not recognised share the time between their neighbours by letter count. */
function assignWordTimes(
  tokens: readonly SpokenToken[],
  recognizedWords: readonly RecognizedWord[],
  durationMs: number,
): TimedWord[] {
  const matches = matchTokens(tokens, recognizedWords);
  let previousEndMs = 0;
  return tokens.map((token, index) => {
    const match = matches[index];
    const startMs = match?.startMs ?? previousEndMs;
    if (match) {
      previousEndMs = match.endMs;
    } else {
      const nextMatchIndex = matches.findIndex((word, wordIndex) => word && wordIndex > index);
      const gapTokens = tokens.slice(index, nextMatchIndex === -1 ? undefined : nextMatchIndex);
      const gapLetterCount = gapTokens.reduce((sum, { spokenText }) => sum + spokenText.length, 0);
      const gapMs = (matches[nextMatchIndex]?.startMs ?? durationMs) - startMs;
      previousEndMs += Math.round((gapMs * token.spokenText.length) / Math.max(1, gapLetterCount));
    }
    return { text: token.displayText, startMs };
  });
}

/** Without `voskModel`, word times are estimated from letter counts. */
export function createRemoteSynthesizer(
  { url, model, voice, apiKey }: RemoteSynthesisSettings,
  voskModel: VoskModel | null,
): SynthesizeSpeech {
  return async ({ text, signal }) => {
    const tokens = createSpokenTokens(text);
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({
        model,
        voice,
        input: joinSpokenTokens(tokens),
        response_format: 'wav',
      }),
      signal: AbortSignal.any([signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
    });
    if (!response.ok) throw new Error(`SPEECH_SYNTHESIS_URL answered with ${response.status}`);
    const samples = trimLeadingSilence(decodeWav(new Uint8Array(await response.arrayBuffer())));
    const transcript = tokens.map((token) => token.spokenText.toLowerCase()).join(' ');
    const recognizedWords = (await voskModel?.alignWords(samples, transcript)) ?? [];
    return { samples, words: assignWordTimes(tokens, recognizedWords, getPcmDurationMs(samples)) };
  };
}
