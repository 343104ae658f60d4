import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeTrend, createDailySeries, findNearestPoint, sampleSeries } from './series';
import { addDaysToDate } from '../time';

function createSeries(dayOffsets: number[], getValue: (day: number) => number) {
  return dayOffsets.map((day) => ({
    localDate: addDaysToDate('2026-01-01', day),
    value: getValue(day),
  }));
}

const SIXTY_DAYS = Array.from({ length: 60 }, (_, day) => day);

describe('createDailySeries', () => {
  it('keeps the last entry of a date', () => {
    const series = createDailySeries([
      { localDate: '2026-08-26', createdAtMs: 2, value: 88 },
      { localDate: '2026-08-26', createdAtMs: 1, value: 98 },
    ]);

    expect(series).toEqual([{ localDate: '2026-08-26', value: 88 }]);
  });

  it('orders a back-dated entry by its date', () => {
    const series = createDailySeries([
      { localDate: '2026-08-26', createdAtMs: 1, value: 88 },
      { localDate: '2026-08-01', createdAtMs: 2, value: 90 },
    ]);

    expect(series.map((point) => point.value)).toEqual([90, 88]);
  });
});

describe('computeTrend', () => {
  it('does not lag behind a steady loss', () => {
    const trend = computeTrend(createSeries(SIXTY_DAYS, (day) => 100 - 0.1 * day));

    expect(trend.at(-1)?.value).toBeCloseTo(94.1, 1);
  });

  it('removes a weekly fluctuation', () => {
    const series = createSeries(SIXTY_DAYS, (day) => 90 + Math.sin((2 * Math.PI * day) / 7));

    const deviations = computeTrend(series).map((point) => Math.abs(point.value - 90));

    expect(Math.max(...deviations.slice(14, -14))).toBeLessThan(0.05);
  });

  it('passes through weigh-ins that are months apart', () => {
    const series = createSeries([0, 60, 200], (day) => 100 - day / 10);

    expect(computeTrend(series)).toEqual(series);
  });

  it('is constant for a constant weight on any dates', () => {
    const dayOffsets = fc.uniqueArray(fc.nat(400), { minLength: 1 });
    const property = fc.property(dayOffsets, (days) => {
      const series = createSeries(
        days.sort((first, second) => first - second),
        () => 80,
      );

      return computeTrend(series).every((point) => Math.abs(point.value - 80) < 1e-6);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('findNearestPoint', () => {
  it.each([
    ['2025-06-01', 0],
    ['2026-01-06', 0],
    ['2026-01-07', 10],
    ['2026-06-01', 10],
  ])('resolves %s to the point of day %i', (date, expectedDay) => {
    const series = createSeries([0, 10], (day) => day);

    expect(findNearestPoint(series, date)?.value).toBe(expectedDay);
  });
});

describe('sampleSeries', () => {
  it('keeps both ends and spaces the rest evenly', () => {
    expect(sampleSeries([0, 1, 2, 3, 4, 5, 6, 7, 8], 3)).toEqual([0, 4, 8]);
  });
});
