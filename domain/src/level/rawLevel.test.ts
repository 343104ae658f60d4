import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS } from '../time';
import { computeRawLevel } from './rawLevel';

const SEED = { seed: 20270111 };
const instantArbitrary = fc.integer({ min: 0, max: 200 * DAY_MS });
const inputArbitrary = fc.record({
  doses: fc.array(
    fc.record({
      takenAtMs: instantArbitrary,
      doseMg: fc.double({ min: 0.01, max: 100, noNaN: true }),
    }),
  ),
  halfLifeHours: fc.integer({ min: 1, max: 1000 }),
  atMs: instantArbitrary,
});

describe('computeRawLevel', () => {
  it.each([
    { halfLifeHours: 168, intervalHours: 168, peak: 2, trough: 1 },
    { halfLifeHours: 120, intervalHours: 168, peak: 1.61, trough: 0.61 },
    { halfLifeHours: 13, intervalHours: 24, peak: 1.385, trough: 0.385 },
  ])(
    'settles between $trough and $peak doses with a half-life of $halfLifeHours h',
    ({ halfLifeHours, intervalHours, peak, trough }) => {
      const doses = Array.from({ length: 60 }, (_, index) => ({
        takenAtMs: -index * intervalHours * HOUR_MS,
        doseMg: 1,
      }));

      const levels = [0, -1].map((atMs) => computeRawLevel({ doses, halfLifeHours, atMs }));

      expect(levels).toEqual([expect.closeTo(peak, 3), expect.closeTo(trough, 3)]);
    },
  );

  it('is zero before the first dose', () => {
    const doses = [{ takenAtMs: 1, doseMg: 5 }];

    expect(computeRawLevel({ doses, halfLifeHours: 120, atMs: 0 })).toBe(0);
  });

  it.each([0, -1, Number.NaN])('rejects a half-life of %d', (halfLifeHours) => {
    expect(() => computeRawLevel({ doses: [], halfLifeHours, atMs: 0 })).toThrow(/halfLifeHours/);
  });

  it('is never negative', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => computeRawLevel(input) >= 0),
      SEED,
    );
  });

  it('does not depend on the order of doses', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const doses = [...input.doses].sort((first, second) => first.takenAtMs - second.takenAtMs);

        expect(computeRawLevel({ ...input, doses })).toBeCloseTo(computeRawLevel(input), 9);
      }),
      SEED,
    );
  });

  it('only falls between doses', () => {
    fc.assert(
      fc.property(inputArbitrary, instantArbitrary, (input, elapsedMs) => {
        const doses = input.doses.filter(({ takenAtMs }) => takenAtMs <= input.atMs);

        const laterLevel = computeRawLevel({ ...input, doses, atMs: input.atMs + elapsedMs });

        expect(laterLevel).toBeLessThanOrEqual(computeRawLevel(input));
      }),
      SEED,
    );
  });
});
