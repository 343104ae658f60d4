/** Call audio is mono, 16-bit PCM at this rate in both directions. */
export const VOICE_SAMPLE_RATE = 16_000;

const INT16_SCALE = 32_768;

export function getPcmDurationMs(samples: Int16Array): number {
  return (samples.length * 1000) / VOICE_SAMPLE_RATE;
}

export function getSampleCount(durationMs: number): number {
  return Math.round((durationMs * VOICE_SAMPLE_RATE) / 1000);
}

/** Returns the root mean square of `samples`, from 0 to 1. */
export function getPcmLevel(samples: Int16Array): number {
  if (samples.length === 0) return 0;
  const squareSum = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(squareSum / samples.length) / INT16_SCALE;
}

export function concatenatePcm(chunks: readonly Int16Array[]): Int16Array {
  const samples = new Int16Array(chunks.reduce((count, chunk) => count + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

/**
 * Returns a function that converts consecutive chunks of one stream from `sourceRate` to
 * VOICE_SAMPLE_RATE. Each output sample is the area-weighted mean of the input that it covers,
 * which attenuates the frequencies that would alias.
 */
export function createResampler(sourceRate: number): (samples: Int16Array) => Int16Array {
  // One input sample spans VOICE_SAMPLE_RATE units and one output sample spans sourceRate units.
  let filledUnits = 0;
  let weightedSum = 0;
  return (samples) => {
    if (sourceRate === VOICE_SAMPLE_RATE) return samples;
    const output: number[] = [];
    for (const sample of samples) {
      let remainingUnits = VOICE_SAMPLE_RATE;
      while (remainingUnits > 0) {
        const units = Math.min(remainingUnits, sourceRate - filledUnits);
        weightedSum += sample * units;
        filledUnits += units;
        remainingUnits -= units;
        if (filledUnits === sourceRate) {
          output.push(Math.round(weightedSum / sourceRate));
          filledUnits = 0;
          weightedSum = 0;
        }
      }
    }
    return Int16Array.from(output);
  };
}
