import { getPcmLevel } from '@evenweek/domain';

import { createSilence } from './syntheticSpeech';
import type { SpeechEngines } from '../../src/voice/engines/types';

export const FAKE_WORD_MS = 300;

export interface FakeEngines extends SpeechEngines {
  /** What the recogniser makes of the current segment. */
  heardSpeech: { text: string; confidence: number };
  heldRecognizerCount: number;
}

/** Returns audio that the fake detector classifies as speech. */
export function createLoudAudio(durationMs: number, level = 0.2): Int16Array {
  return createSilence(durationMs).fill(level * 32_768);
}

/** Any sound is speech, recognition is scripted, and each synthesised word is FAKE_WORD_MS of silence. */
export function createFakeEngines(): FakeEngines {
  const engines: FakeEngines = {
    heardSpeech: { text: '', confidence: 1 },
    heldRecognizerCount: 0,
    createSpeechDetector: () => async (frames) =>
      frames.map((frame) => (getPcmLevel(frame) > 0 ? 1 : 0)),
    async acquireRecognizer() {
      engines.heldRecognizerCount += 1;
      return {
        acceptAudio: async () => engines.heardSpeech.text,
        async finishSegment() {
          const { text, confidence } = engines.heardSpeech;
          const words = (text.match(/\S+/g) ?? []).map((word, index) => ({
            text: word,
            confidence,
            startMs: index,
            endMs: index + 1,
          }));
          return { generalWords: words, domainWords: words };
        },
        limitMemory: async () => undefined,
        async release() {
          engines.heldRecognizerCount -= 1;
        },
      };
    },
    async synthesizeSpeech({ text }) {
      const words = text
        .split(' ')
        .map((word, index) => ({ text: word, startMs: index * FAKE_WORD_MS }));
      return { words, samples: createSilence(words.length * FAKE_WORD_MS) };
    },
    close: async () => undefined,
  };
  return engines;
}
