import { getSampleCount } from '@evenweek/domain';

import type { FliteRequest, FliteResponse } from './flite.worker';
import { createSpokenTokens, joinSpokenTokens, type SpokenToken } from './spokenText';
import type { SynthesizedSpeech, SynthesizeSpeech } from './types';
import { decodeWav } from './wav';
import type { WorkerPool } from './workerPool';

const PAUSE_PHONE = 'pau';
const LEADING_SILENCE_MS = 10;

/** Returns the start time of each phone that is not a pause. */
function parsePhoneStartsMs(phoneTimes: string): number[] {
  const startsMs: number[] = [];
  let previousEndMs = 0;
  for (const [, phone, endSeconds] of phoneTimes.matchAll(/(\w+):([\d.]+)/g)) {
    if (phone !== PAUSE_PHONE) startsMs.push(previousEndMs);
    previousEndMs = Math.round(Number(endSeconds) * 1000);
  }
  return startsMs;
}

/** Falls back to letter counts when Flite paused inside a word, as it does in a long number. */
function countPhonesPerToken(tokens: readonly SpokenToken[], wordPhones: string): number[] {
  const phoneCounts = wordPhones
    .split(PAUSE_PHONE)
    .map((phones) => phones.match(/\S+/g)?.length ?? 0)
    .filter((phoneCount) => phoneCount > 0);
  if (phoneCounts.length !== tokens.filter((token) => token.spokenText !== '').length)
    return tokens.map((token) => token.spokenText.length);
  return tokens.map((token) => (token.spokenText === '' ? 0 : (phoneCounts.shift() ?? 0)));
}

function alignSpeech(tokens: readonly SpokenToken[], response: FliteResponse): SynthesizedSpeech {
  const phoneStartsMs = parsePhoneStartsMs(response.phoneTimes);
  const phoneCounts = countPhonesPerToken(tokens, response.wordPhones);
  // The ratio is 1 unless a word is pronounced differently alone and in its sentence.
  const phoneRatio = phoneStartsMs.length / phoneCounts.reduce((sum, count) => sum + count, 0);
  const trimmedMs = Math.max(0, (phoneStartsMs[0] ?? 0) - LEADING_SILENCE_MS);
  let precedingPhoneCount = 0;
  const words = tokens.map((token, tokenIndex) => {
    const phoneIndex = Math.round(precedingPhoneCount * phoneRatio);
    precedingPhoneCount += phoneCounts[tokenIndex] ?? 0;
    const startMs = phoneStartsMs[phoneIndex] ?? phoneStartsMs.at(-1) ?? 0;
    return { text: token.displayText, startMs: startMs - trimmedMs };
  });
  return { samples: decodeWav(response.wav).subarray(getSampleCount(trimmedMs)), words };
}

export function createFliteSynthesizer(
  pool: WorkerPool<FliteRequest, FliteResponse>,
  voice = 'slt',
): SynthesizeSpeech {
  return async ({ text, deadlineMs, signal }) => {
    const tokens = createSpokenTokens(text);
    const words = tokens.map((token) => token.spokenText).filter((word) => word !== '');
    const request = { voice, text: joinSpokenTokens(tokens), words };
    return alignSpeech(tokens, await pool.run(request, deadlineMs, signal));
  };
}
