import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { formatWords, type Transcript } from './transcript';
import { UtteranceListener } from './utteranceListener';
import { createFakeEngines, createLoudAudio } from '../../../test/voice/fakeEngines';
import { createSilence } from '../../../test/voice/syntheticSpeech';
import { FRAME_MS, type Recognizer } from '../engines/types';
import { DEFAULT_CALL_LIMITS } from '../limits';

const DECODING_MS = 2000;
const END_SILENCE_MS = 160;
const SPEECH_FRAME = createLoudAudio(FRAME_MS);
const SILENT_FRAME = createSilence(FRAME_MS);

/** Each segment takes DECODING_MS to decode, and is the word "part". */
function createSlowRecognizer(): Recognizer {
  const words = [{ text: 'part', confidence: 1, startMs: 0, endMs: 1 }];
  const recognition = { generalWords: words, domainWords: words };
  return {
    acceptAudio: async () => '',
    finishSegment: () => new Promise((resolve) => setTimeout(resolve, DECODING_MS, recognition)),
    limitMemory: async () => undefined,
    release: async () => undefined,
  };
}

function startListener() {
  const utteranceTexts: string[] = [];
  const onResume = vi.fn();
  const listener = new UtteranceListener(
    createFakeEngines().createSpeechDetector(),
    createSlowRecognizer(),
    DEFAULT_CALL_LIMITS.maxUtteranceMs,
    {
      isPlaybackAudible: () => false,
      onSpeechStart: vi.fn(),
      onProgress: vi.fn(),
      onPause: () => END_SILENCE_MS,
      onResume,
      onEnd: ({ words }: Transcript) => utteranceTexts.push(formatWords(words)),
      onTooLong: vi.fn(),
      onError: (error) => expect.unreachable(String(error)),
    },
  );
  async function streamAudio(frame: Int16Array, durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
      listener.acceptAudio(frame);
      await vi.advanceTimersByTimeAsync(FRAME_MS);
    }
  }
  return { streamAudio, utteranceTexts, onResume };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('UtteranceListener with a slow recognizer', () => {
  it('detects new speech while the previous segment is being decoded', async () => {
    const { streamAudio, onResume } = startListener();
    await streamAudio(SPEECH_FRAME, 500);
    await streamAudio(SILENT_FRAME, 400);

    await streamAudio(SPEECH_FRAME, FRAME_MS);

    expect(onResume).toHaveBeenCalledOnce();
  });

  it('joins speech that resumed during decoding to the same utterance', async () => {
    const { streamAudio, utteranceTexts } = startListener();
    await streamAudio(SPEECH_FRAME, 500);
    await streamAudio(SILENT_FRAME, 400);

    await streamAudio(SPEECH_FRAME, 500);
    await streamAudio(SILENT_FRAME, 2 * DECODING_MS);

    expect(utteranceTexts).toEqual(['part part']);
  });
});
