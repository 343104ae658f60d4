import { describe, expect, it } from 'vitest';

import { buildMonthlyReport, type MonthlyReportInput } from './monthlyReport';
import {
  buildDoseLog,
  buildMeasurement,
  buildMedication,
  buildProfile,
  buildSymptomLog,
} from '../../test/recordBuilders';

function buildReport(overrides: Partial<MonthlyReportInput>) {
  return buildMonthlyReport({
    month: '2026-07',
    today: '2027-01-11',
    profile: buildProfile(),
    proteinTargetG: 90,
    medications: [buildMedication()],
    doses: [],
    measurements: [],
    proteinEntries: [],
    symptomLogs: [],
    ...overrides,
  });
}

describe('buildMonthlyReport', () => {
  it('covers 29 days of a leap February', () => {
    const report = buildReport({ month: '2024-02' });

    expect(report.period).toEqual({ startDate: '2024-02-01', endDate: '2024-02-29' });
  });

  it('ends the current month today', () => {
    expect(buildReport({ month: '2027-01' }).period.endDate).toBe('2027-01-11');
  });

  it('selects doses by local date, not by UTC date', () => {
    const dose = buildDoseLog({
      takenAtMs: Date.parse('2026-08-01T03:30Z'),
      localDate: '2026-07-31',
    });

    expect(buildReport({ doses: [dose] }).doses).toEqual([dose]);
  });

  it('averages protein over the dates that have a meal', () => {
    const proteinEntries = [
      { localDate: '2026-07-10', proteinG: 60 },
      { localDate: '2026-07-10', proteinG: 40 },
      { localDate: '2026-07-20', proteinG: 50 },
      { localDate: '2026-08-01', proteinG: 500 },
    ];

    expect(buildReport({ proteinEntries }).protein).toMatchObject({
      meanG: 75,
      targetMetDayCount: 1,
    });
  });

  it('counts an early symptom from the last dose of the previous month', () => {
    const report = buildReport({
      doses: [buildDoseLog({ localDate: '2026-06-29' })],
      symptomLogs: [buildSymptomLog({ localDate: '2026-07-01' })],
    });

    expect(report.overallPattern.logCounts).toEqual([0, 0, 1, 0, 0, 0, 0]);
  });

  it('separates the change in the month from the change since the first weigh-in', () => {
    const report = buildReport({
      measurements: [
        buildMeasurement({ localDate: '2026-01-05', value: 100 }),
        buildMeasurement({ localDate: '2026-07-02', value: 92 }),
        buildMeasurement({ localDate: '2026-07-30', value: 90 }),
        buildMeasurement({ localDate: '2026-09-01', value: 85 }),
      ],
    });

    expect([report.weightChange?.changeKg, report.weightSummary?.changeKg]).toEqual([-2, -10]);
  });

  it('names the medication of that month, not the current one', () => {
    const medications = [
      buildMedication({ endDate: '2026-09-01' }),
      buildMedication({ id: 'later', name: 'Wegovy', startDate: '2026-09-01', createdAtMs: 1 }),
    ];

    expect(buildReport({ medications }).medications).toMatchObject([{ name: 'Mounjaro' }]);
  });
});
