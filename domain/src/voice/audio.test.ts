import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { concatenatePcm, createResampler, getPcmLevel } from './audio';

function createTone(frequency: number, sampleRate: number): Int16Array {
  return Int16Array.from(
    { length: sampleRate },
    (_, index) => 16_384 * Math.sin((2 * Math.PI * frequency * index) / sampleRate),
  );
}

describe('createResampler', () => {
  it.each([8000, 44_100, 48_000])(
    'converts one second at %i Hz to 16000 samples of the same level',
    (sampleRate) => {
      const tone = createTone(440, sampleRate);

      const samples = createResampler(sampleRate)(tone);

      expect(samples).toHaveLength(16_000);
      expect(getPcmLevel(samples)).toBeCloseTo(getPcmLevel(tone), 2);
    },
  );

  it('attenuates a frequency that would alias', () => {
    const tone = createTone(15_000, 48_000);

    expect(getPcmLevel(createResampler(48_000)(tone))).toBeLessThan(getPcmLevel(tone) / 10);
  });

  it('gives the same output wherever the stream is divided', () => {
    fc.assert(
      fc.property(fc.int16Array({ maxLength: 200 }), fc.nat(200), (samples, splitIndex) => {
        const resample = createResampler(44_100);
        const chunks = [samples.subarray(0, splitIndex), samples.subarray(splitIndex)];

        expect(concatenatePcm(chunks.map(resample))).toEqual(createResampler(44_100)(samples));
      }),
      { seed: 1 },
    );
  });
});
