import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sumBy } from '../quantities';
import { DAY_MS, HOUR_MS } from '../time';
import { getTimeToPeakHours } from './absorption';
import { buildLevelCurve, evaluateLevelCurve, findPeakLevelMg, findPeakTimeMs } from './levelCurve';
import { computeRawLevel } from './rawLevel';

const SEED = { seed: 20270111 };
const END_MS = 60 * DAY_MS;
const dosesArbitrary = fc
  .array(
    fc.record({
      takenAtMs: fc.integer({ min: 0, max: 50 * 24 }).map((hourCount) => hourCount * HOUR_MS),
      doseMg: fc.constantFrom(0.25, 1, 2.4, 15),
      halfLifeHours: fc.constantFrom(48, 120, 168, 1000),
    }),
    { minLength: 1 },
  )
  .map((doses) => doses.sort((first, second) => first.takenAtMs - second.takenAtMs));

describe('a level curve', () => {
  it('equals the formula, with each dose keeping its own half-life', () => {
    fc.assert(
      fc.property(dosesArbitrary, fc.integer({ min: 0, max: END_MS }), (doses, atMs) => {
        const expectedMg = sumBy(doses, (dose) =>
          computeRawLevel({ ...dose, doses: [dose], atMs }),
        );

        expect(evaluateLevelCurve(buildLevelCurve(doses, null), atMs)).toBeCloseTo(expectedMg, 9);
      }),
      SEED,
    );
  });

  it('never exceeds its peak with absorption', () => {
    fc.assert(
      fc.property(dosesArbitrary, fc.constantFrom(1, 24, 48), (doses, timeToPeakHours) => {
        const curve = buildLevelCurve(doses, timeToPeakHours);

        const hourlyLevelsMg = Array.from({ length: END_MS / HOUR_MS }, (_, hour) =>
          evaluateLevelCurve(curve, hour * HOUR_MS),
        );

        expect(Math.max(...hourlyLevelsMg)).toBeLessThanOrEqual(
          findPeakLevelMg(curve, END_MS) + 1e-9,
        );
      }),
      SEED,
    );
  });
});

describe('a single dose with absorption', () => {
  it.each([
    { halfLifeHours: 168, timeToPeakHours: 36 },
    { halfLifeHours: 168, timeToPeakHours: 1 },
    { halfLifeHours: 13, timeToPeakHours: 11 },
  ])(
    'peaks after $timeToPeakHours h with a half-life of $halfLifeHours h',
    ({ halfLifeHours, timeToPeakHours }) => {
      const curve = buildLevelCurve([{ takenAtMs: 0, doseMg: 1, halfLifeHours }], timeToPeakHours);

      expect(findPeakTimeMs(curve, 0, END_MS) / HOUR_MS).toBeCloseTo(timeToPeakHours, 4);
    },
  );

  it('starts from zero', () => {
    const curve = buildLevelCurve([{ takenAtMs: 0, doseMg: 1, halfLifeHours: 168 }], 36);

    expect(evaluateLevelCurve(curve, 0)).toBe(0);
  });
});

describe('getTimeToPeakHours', () => {
  it('is null for an ingredient without a verified figure', () => {
    expect(
      getTimeToPeakHours({ ingredient: 'orforglipron', route: 'tablet', halfLifeHours: 58 }),
    ).toBeNull();
  });

  it('is null when the half-life is shorter than the time to peak', () => {
    expect(
      getTimeToPeakHours({ ingredient: 'tirzepatide', route: 'injection', halfLifeHours: 2 }),
    ).toBeNull();
  });
});
