import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildDoseLog, buildMedication } from '../../test/recordBuilders';
import type { DoseHistory } from '../dose';
import type { DoseLog } from '../records';
import { DAY_MS, HOUR_MS } from '../time';
import { evaluateLevelCurve } from './levelCurve';
import { buildLevelModel, getCurrentLevel, type LevelModel, type LevelView } from './levelModel';
import { sampleLevelSeries } from './levelSamples';

const SEED = { seed: 20270111 };
const MONDAY_MS = Date.parse('2027-01-11T09:00Z');

function buildHistory(overrides: Partial<DoseHistory> = {}): DoseHistory {
  return {
    medications: [buildMedication()],
    titrationSteps: [],
    doses: [buildDoseLog()],
    ...overrides,
  };
}

function buildWeeklyDoses(count: number): DoseLog[] {
  return Array.from({ length: count }, (_, index) =>
    buildDoseLog({ takenAtMs: MONDAY_MS - index * 7 * DAY_MS }),
  );
}

function listProjectedDoses(model: LevelModel): [string, number][] {
  return model.series
    .flatMap(({ doses }) => doses)
    .filter(({ id }) => id === null)
    .map(({ localDate, doseMg }) => [localDate, doseMg]);
}

describe('series', () => {
  it('keeps two ingredients apart across a switch', () => {
    const history = buildHistory({
      medications: [
        buildMedication({
          id: 'old',
          ingredient: 'semaglutide',
          halfLifeHours: 168,
          endDate: '2027-01-11',
        }),
        buildMedication({ createdAtMs: 1 }),
      ],
      doses: [
        buildDoseLog({ medicationId: 'old', takenAtMs: MONDAY_MS - 7 * DAY_MS, doseMg: 1 }),
        buildDoseLog(),
      ],
    });
    const atMs = MONDAY_MS + 7 * DAY_MS;

    const { series } = buildLevelModel(history, atMs, 'UTC');

    expect(series.map(({ curve }) => evaluateLevelCurve(curve, atMs))).toEqual([
      expect.closeTo(0.25, 3),
      expect.closeTo(1.895, 3),
    ]);
  });

  it.each([
    { difference: 'brand', first: {}, second: { name: 'Zepbound' }, seriesCount: 1 },
    { difference: 'route', first: {}, second: { route: 'tablet' }, seriesCount: 2 },
    {
      difference: 'unlisted medicine',
      first: { ingredient: 'other' },
      second: { ingredient: 'other', name: 'Trial' },
      seriesCount: 2,
    },
  ] as const)(
    'has $seriesCount after a switch of $difference',
    ({ first, second, seriesCount }) => {
      const medications = [
        buildMedication({ ...first, endDate: '2027-01-11' }),
        buildMedication({ ...second, id: 'new', createdAtMs: 1 }),
      ];

      const model = buildLevelModel(buildHistory({ medications }), MONDAY_MS, 'UTC');

      expect(model.series).toHaveLength(seriesCount);
    },
  );
});

describe('the projection', () => {
  it('repeats the last amount on the next shot day', () => {
    const model = buildLevelModel(buildHistory(), MONDAY_MS, 'UTC');

    expect(listProjectedDoses(model)).toEqual([['2027-01-18', 5]]);
  });

  it.each([
    { startDate: '2027-01-18', expectedMg: 7.5 },
    { startDate: '2027-01-11', expectedMg: 5 },
  ])(
    'assumes $expectedMg mg when a 7.5 mg step starts on $startDate',
    ({ startDate, expectedMg }) => {
      const titrationSteps = [{ id: 'step', medicationId: 'medication', doseMg: 7.5, startDate }];

      const model = buildLevelModel(buildHistory({ titrationSteps }), MONDAY_MS, 'UTC');

      expect(listProjectedDoses(model)).toEqual([['2027-01-18', expectedMg]]);
    },
  );

  it('does not assume an overdue dose', () => {
    const model = buildLevelModel(buildHistory(), MONDAY_MS + 8 * DAY_MS, 'UTC');

    expect(listProjectedDoses(model)).toEqual([['2027-01-25', 5]]);
  });

  it('assumes nothing while paused', () => {
    const medications = [buildMedication({ pausedDate: '2027-01-11' })];

    expect(
      listProjectedDoses(buildLevelModel(buildHistory({ medications }), MONDAY_MS, 'UTC')),
    ).toEqual([]);
  });
});

describe('getCurrentLevel', () => {
  const steadyHistory = buildHistory({ doses: buildWeeklyDoses(30) });

  it('is null until a dose is logged', () => {
    expect(getCurrentLevel(buildHistory({ doses: [] }), MONDAY_MS, 'UTC')).toBeNull();
  });

  it('is half the peak one half-life after a steady dose', () => {
    const level = getCurrentLevel(steadyHistory, MONDAY_MS + 120 * HOUR_MS, 'UTC');

    expect(level).toMatchObject({ percent: 50, trend: 'falling' });
  });

  it('omits a dose that is due today and unlogged after its time', () => {
    const level = getCurrentLevel(steadyHistory, MONDAY_MS + 7 * DAY_MS + HOUR_MS, 'UTC');

    expect(level?.percent).toBe(38);
  });

  it('falls to zero after stopping', () => {
    const medications = [buildMedication({ endDate: '2027-01-12' })];

    const level = getCurrentLevel(
      { ...steadyHistory, medications },
      MONDAY_MS + 60 * DAY_MS,
      'UTC',
    );

    expect(level?.percent).toBe(0);
  });

  it('follows the previous medicine until the new one has a log', () => {
    const medications = [
      buildMedication({ endDate: '2027-01-12' }),
      buildMedication({ id: 'new', name: 'Wegovy', ingredient: 'semaglutide', createdAtMs: 1 }),
    ];

    const level = getCurrentLevel(buildHistory({ medications }), MONDAY_MS + DAY_MS, 'UTC');

    expect(level?.medication.name).toBe('Mounjaro');
  });
});

describe.each<LevelView>(['standard', 'absorption'])('samples of the %s view', (view) => {
  const dosesArbitrary = fc.uniqueArray(
    fc
      .tuple(fc.integer({ min: 0, max: 90 * DAY_MS }), fc.constantFrom(0.25, 2.5, 15))
      .map(([ageMs, doseMg]) => buildDoseLog({ takenAtMs: MONDAY_MS - ageMs, doseMg })),
    { minLength: 1, selector: ({ takenAtMs }) => takenAtMs },
  );

  function sampleLevels(doses: DoseLog[], sampleCount = 20): number[] {
    const model = buildLevelModel(buildHistory({ doses }), MONDAY_MS, 'UTC', view);
    return model.series
      .flatMap((series) =>
        sampleLevelSeries(series, MONDAY_MS - 91 * DAY_MS, model.endMs, sampleCount),
      )
      .map(({ level }) => level);
  }

  it('peak at exactly 1, however few are requested', () => {
    fc.assert(
      fc.property(dosesArbitrary, fc.integer({ min: 1, max: 50 }), (doses, sampleCount) => {
        expect(Math.max(...sampleLevels(doses, sampleCount))).toBeCloseTo(1, 9);
      }),
      SEED,
    );
  });

  it('are never negative', () => {
    fc.assert(
      fc.property(dosesArbitrary, (doses) => Math.min(...sampleLevels(doses)) >= 0),
      SEED,
    );
  });

  it('do not depend on the order of doses', () => {
    fc.assert(
      fc.property(dosesArbitrary, (doses) => {
        expect(sampleLevels([...doses].reverse())).toEqual(sampleLevels(doses));
      }),
      SEED,
    );
  });

  it('count doses before the window', () => {
    const model = buildLevelModel(buildHistory(), MONDAY_MS, 'UTC', view);

    const [firstPoint] = model.series.flatMap((series) =>
      sampleLevelSeries(series, MONDAY_MS + DAY_MS, MONDAY_MS + 2 * DAY_MS),
    );

    expect(firstPoint?.level).toBeGreaterThan(0.5);
  });
});
