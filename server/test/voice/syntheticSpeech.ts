import { getPcmLevel, getSampleCount } from '@evenweek/domain';

import type { FliteRequest, FliteResponse } from '../../src/voice/engines/flite.worker';
import { createFliteSynthesizer } from '../../src/voice/engines/fliteSynthesizer';
import type { SynthesizedSpeech } from '../../src/voice/engines/types';
import { WorkerPool } from '../../src/voice/engines/workerPool';

const AUDIBLE_AMPLITUDE = 330;

export interface SpeechSource {
  /** `voice` is one of Flite's: rms, awb, slt or kal16. */
  synthesize: (text: string, voice?: string) => Promise<SynthesizedSpeech>;
  close: () => Promise<void>;
}

/** Synthesises a member's speech, so that no recording needs to be committed. */
export function createSpeechSource(): SpeechSource {
  const pool = new WorkerPool<FliteRequest, FliteResponse>('flite', 1);
  const { signal } = new AbortController();
  return {
    synthesize: (text, voice = 'rms') =>
      createFliteSynthesizer(pool, voice)({ text, deadlineMs: 0, signal }),
    close: () => pool.close(),
  };
}

export function createSilence(durationMs: number): Int16Array {
  return new Int16Array(getSampleCount(durationMs));
}

/** Removes the samples below -40 dBFS from both ends. */
export function trimSilence(samples: Int16Array): Int16Array {
  const isAudible = (sample: number): boolean => Math.abs(sample) > AUDIBLE_AMPLITUDE;
  return samples.subarray(samples.findIndex(isAudible), samples.findLastIndex(isAudible) + 1);
}

export function clampSample(sample: number): number {
  return Math.max(-32_768, Math.min(32_767, Math.round(sample)));
}

export function scaleToLevel(samples: Int16Array, level: number): Int16Array {
  const gain = level / getPcmLevel(samples);
  return samples.map((sample) => clampSample(sample * gain));
}

/** Returns seeded pink noise (Paul Kellet's three-pole filter) at the RMS `level`. */
export function createNoise(durationMs: number, level: number): Int16Array {
  let [seed, low, middle, high] = [1, 0, 0, 0];
  const noise = createSilence(durationMs).map(() => {
    seed = (seed * 48_271) % 2_147_483_647;
    const white = seed / 2_147_483_647 - 0.5;
    low = 0.99765 * low + white * 0.099046;
    middle = 0.963 * middle + white * 0.2965164;
    high = 0.57 * high + white * 1.0526913;
    return (low + middle + high + white * 0.1848) * 4000;
  });
  return scaleToLevel(noise, level);
}
