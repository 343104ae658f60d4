import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { countSymptoms } from './symptomCounts';
import type { Symptom } from './symptomNames';
import { computeSymptomPattern, createSymptomAxis, describeSymptomFinding } from './symptomPattern';
import { isUrgentSymptomLog } from './urgentSymptoms';
import { buildMedication } from '../../test/recordBuilders';
import { addDaysToDate } from '../time';

const WEEKLY = buildMedication();
const DAILY = buildMedication({ id: 'daily', frequency: 'daily' });

function getDate(day: number) {
  return addDaysToDate('2026-03-02', day);
}

function listDays(count: number, stride = 1, firstDay = 0) {
  return Array.from({ length: count }, (_, index) => firstDay + index * stride);
}

function createLogs(days: number[], symptom: Symptom = 'nausea') {
  return days.map((day) => ({ symptom, severity: 1, localDate: getDate(day) }));
}

function createAxis(
  doseDays: number[],
  dayCount: number,
  medication = WEEKLY,
  doseMedication = medication,
) {
  return createSymptomAxis({
    medication,
    medications: [WEEKLY, DAILY],
    doses: doseDays.map((day) => ({ medicationId: doseMedication.id, localDate: getDate(day) })),
    period: { startDate: getDate(0), endDate: getDate(dayCount - 1) },
  });
}

const TWELVE_WEEKS = createAxis(listDays(12, 7), 84);

function describeNausea(days: number[], axis = TWELVE_WEEKS) {
  return describeSymptomFinding(computeSymptomPattern(axis, createLogs(days), 'nausea'));
}

/** Returns the share of 2,000 simulated members with a finding, given the chance of nausea by day since shot. */
function measureFindingRate(probabilities: number[]) {
  const draw = fc.noBias(fc.nat(999));
  const members = fc.sample(fc.array(draw, { minLength: 84, maxLength: 84 }), {
    numRuns: 2000,
    seed: 1,
  });
  const findings = members.filter((draws) =>
    describeNausea(
      listDays(84).filter((day) => (draws[day] ?? 0) < 1000 * (probabilities[day % 7] ?? 0)),
    ),
  );
  return findings.length / members.length;
}

describe('the pattern by day since shot', () => {
  it('counts all symptoms together', () => {
    const logs = [...createLogs([1, 8]), ...createLogs([3], 'reflux')];

    expect(computeSymptomPattern(TWELVE_WEEKS, logs, null).logCounts).toEqual([
      0, 2, 0, 1, 0, 0, 0,
    ]);
  });

  it('counts one symptom alone', () => {
    const logs = [...createLogs([1, 8]), ...createLogs([3], 'reflux')];

    expect(computeSymptomPattern(TWELVE_WEEKS, logs, 'reflux').logCounts).toEqual([
      0, 0, 0, 1, 0, 0, 0,
    ]);
  });

  it('counts from the latest dose when a dose is off schedule', () => {
    const pattern = computeSymptomPattern(createAxis([0, 5], 14), createLogs([8]), null);

    expect(pattern.logCounts).toEqual([0, 0, 0, 1, 0, 0, 0]);
  });

  it('reports logs before the first shot and after day 6 separately', () => {
    const pattern = computeSymptomPattern(createAxis([2], 14), createLogs([0, 9]), null);

    expect(pattern).toMatchObject({ logCounts: [0, 0, 0, 0, 0, 0, 0], unplacedLogCount: 2 });
  });

  it('excludes the dates of an earlier daily medicine', () => {
    const axis = createAxis(listDays(7), 7, WEEKLY, DAILY);

    expect(computeSymptomPattern(axis, createLogs([1, 2]), null).unplacedLogCount).toBe(2);
  });

  it('has one bar per day of an interval schedule', () => {
    expect(
      createAxis([0], 14, buildMedication({ frequency: 'interval', intervalDays: 5 })).barCount,
    ).toBe(5);
  });
});

describe('the finding by day since shot', () => {
  it('names a day that recurs', () => {
    expect(describeNausea(listDays(5, 7, 1))).toBe('Nausea is most common on day 1');
  });

  it('names two adjacent days that tie', () => {
    expect(describeNausea([1, 2, 8, 9, 15, 16])).toBe('Nausea is most common on days 1 and 2');
  });

  it('is absent below five symptom days', () => {
    expect(describeNausea(listDays(4, 7, 1))).toBeNull();
  });

  it('is absent for many logs on one date', () => {
    expect(describeNausea(new Array(20).fill(1))).toBeNull();
  });

  it('is absent for a symptom that occurs every day', () => {
    expect(describeNausea(listDays(80))).toBeNull();
  });

  it.each([0.1, 0.3, 0.6])(
    'appears for under 1 in 20 members with a flat daily chance of %d',
    (probability) => {
      expect(measureFindingRate(new Array(7).fill(probability))).toBeLessThan(0.05);
    },
  );

  it('appears for over 80% of members with a real peak', () => {
    expect(measureFindingRate([0.2, 0.7, 0.3, 0.1, 0.1, 0.1, 0.1])).toBeGreaterThan(0.8);
  });
});

describe('the trend for a daily medicine', () => {
  const axis = createAxis(listDays(28), 28, DAILY);

  it('counts logs by date', () => {
    const { logCounts } = computeSymptomPattern(axis, createLogs([0, 2, 2]), null);

    expect(logCounts).toEqual([1, 0, 2, ...new Array(25).fill(0)]);
  });

  it('compares the last two weeks with the two before', () => {
    expect(describeNausea([...listDays(9), 20], axis)).toBe(
      'Nausea on 1 of the last 14 days, down from 9',
    );
  });

  it('has no finding for a small difference', () => {
    expect(describeNausea([1, 2, 3, 4, 20, 21], axis)).toBeNull();
  });

  it('has no finding when treatment began within the period', () => {
    expect(
      describeNausea(listDays(10, 1, 15), createAxis(listDays(14, 1, 14), 28, DAILY)),
    ).toBeNull();
  });
});

describe('countSymptoms', () => {
  it('counts logs, dates and severities, most frequent first', () => {
    const logs = [
      ...createLogs([1]),
      ...createLogs([2], 'reflux'),
      { symptom: 'reflux' as const, severity: 3, localDate: getDate(2) },
    ];

    expect(countSymptoms(logs)).toEqual([
      { symptom: 'reflux', logCount: 2, dayCount: 1, severityCounts: [1, 0, 1] },
      { symptom: 'nausea', logCount: 1, dayCount: 1, severityCounts: [1, 0, 0] },
    ]);
  });
});

describe('isUrgentSymptomLog', () => {
  it.each([
    ['abdominal_pain', 3, true],
    ['vomiting', 3, true],
    ['vomiting', 2, false],
    ['hair_shedding', 3, false],
  ] as const)('for %s of severity %i is %s', (symptom, severity, expected) => {
    expect(isUrgentSymptomLog({ symptom, severity })).toBe(expected);
  });
});
