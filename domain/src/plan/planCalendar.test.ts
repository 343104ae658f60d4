import { describe, expect, test } from 'vitest';

import { getCycleStatus } from './cyclePhase';
import { findPeriodError } from './periodRules';
import { buildPlanCalendar, type PlanCalendarInput } from './planCalendar';
import {
  buildDoseLog,
  buildMedication,
  buildProfile,
  buildSymptomLog,
} from '../../test/recordBuilders';

const MONDAY = '2027-01-11';

function buildCalendar(overrides: Partial<PlanCalendarInput>) {
  return buildPlanCalendar({
    today: MONDAY,
    profile: buildProfile(),
    medications: [buildMedication()],
    doses: [],
    symptomLogs: [],
    periods: [],
    ...overrides,
  });
}

function listTags(overrides: Partial<PlanCalendarInput>): string {
  return buildCalendar(overrides)
    .map(({ tag }) => tag)
    .join(' ');
}

describe('tags', () => {
  test('a shot today gives two gentle, three standard and two full days', () => {
    expect(listTags({ doses: [buildDoseLog({ localDate: MONDAY })] })).toBe(
      'gentle gentle standard standard standard full full',
    );
  });

  test('later days assume the scheduled shot', () => {
    const tags = listTags({
      medications: [buildMedication({ shotWeekday: 4 })],
      doses: [buildDoseLog({ localDate: '2027-01-07' })],
    });

    expect(tags).toBe('standard full full gentle gentle standard standard');
  });

  test('a shot that is due today counts for today only once it is logged', () => {
    expect(listTags({ doses: [buildDoseLog({ localDate: '2027-01-04' })] })).toMatch(
      /^full gentle/,
    );
  });

  test('today is standard when no dose has been logged', () => {
    expect(listTags({})).toMatch(/^standard/);
  });

  test('a paused medicine assumes no shot', () => {
    const tags = listTags({
      medications: [buildMedication({ pausedDate: MONDAY })],
      doses: [buildDoseLog({ localDate: '2027-01-04' })],
    });

    expect(tags).toBe('full full full full full full full');
  });

  test.each([
    [['2027-01-05', '2027-01-09', MONDAY], 'gentle'],
    [['2027-01-04', '2027-01-09', MONDAY], 'standard'],
  ])('a daily medicine with nausea on %j is %s', (dates, expectedTag) => {
    const calendar = buildCalendar({
      medications: [buildMedication({ frequency: 'daily' })],
      doses: [buildDoseLog({ localDate: MONDAY })],
      symptomLogs: dates.map((localDate) => buildSymptomLog({ localDate })),
    });

    expect(calendar[0]?.tag).toBe(expectedTag);
  });

  test('pregnancy has no gentle days', () => {
    const profile = buildProfile({ isPregnantOrBreastfeeding: true });

    expect(listTags({ profile, doses: [buildDoseLog({ localDate: MONDAY })] })).not.toContain(
      'gentle',
    );
  });
});

describe('cycle', () => {
  const periods = [{ periodStart: '2027-01-01', periodEnd: null }];

  test.each([
    ['2026-12-31', 'unknown'],
    ['2027-01-05', 'period'],
    ['2027-01-06', 'follicular'],
    ['2027-01-14', 'follicular'],
    ['2027-01-15', 'luteal'],
    ['2027-02-14', 'luteal'],
    ['2027-02-15', 'unknown'],
  ])('after a period from 1 January, %s is %s', (date, expectedPhase) => {
    expect(getCycleStatus(periods, date).phase).toBe(expectedPhase);
  });

  test('the days from cycle day 15 are luteal', () => {
    const calendar = buildCalendar({ periods, profile: buildProfile({ cycleTracking: true }) });

    expect(calendar.findIndex(({ isLuteal }) => isLuteal)).toBe(4);
  });

  test('periods change nothing without the opt-in', () => {
    expect(buildCalendar({ periods }).some(({ isLuteal }) => isLuteal)).toBe(false);
  });

  test.each([
    ['2027-01-12', null, 'startInFuture'],
    ['2027-01-10', '2027-01-12', 'endInFuture'],
    ['2027-01-10', '2027-01-09', 'endBeforeStart'],
    ['2026-11-01', '2026-11-22', 'tooLong'],
    ['2027-01-05', null, 'overlapsAnother'],
    ['2026-12-04', '2026-12-08', null],
  ])('a period from %s to %s gives the error %s', (periodStart, periodEnd, expectedError) => {
    expect(findPeriodError({ periodStart, periodEnd }, periods, MONDAY)).toBe(expectedError);
  });
});
