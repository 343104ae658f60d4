import { describe, expect, it } from 'vitest';

import { buildDoseLog, buildMedication } from '../../test/recordBuilders';
import type { DoseLog, Medication } from '../records';
import { matchDoseToSchedule } from './scheduleMatch';

function buildDoseAt(dateTime: string): DoseLog {
  return buildDoseLog({ takenAtMs: Date.parse(`${dateTime}Z`) });
}

function matchDoseAt(dateTime: string, medication: Medication, doses: DoseLog[] = []) {
  return matchDoseToSchedule(medication, doses, Date.parse(`${dateTime}Z`), 'UTC');
}

describe('a weekly Monday schedule', () => {
  const medication = buildMedication();
  const previousDose = buildDoseAt('2027-01-04T09:00');

  it('fills today with a dose taken before its time on shot day', () => {
    const match = matchDoseAt('2027-01-11T06:00', medication);

    expect(match).toEqual({
      scheduledDate: '2027-01-11',
      alternativeDate: null,
      duplicateOf: null,
    });
  });

  it('fills the unlogged Monday with a dose taken on Wednesday', () => {
    const match = matchDoseAt('2027-01-13T09:00', medication, [previousDose]);

    expect(match).toMatchObject({ scheduledDate: '2027-01-11', alternativeDate: null });
  });

  it('offers both Mondays when a dose on Saturday could be late or early', () => {
    const match = matchDoseAt('2027-01-16T09:00', medication, [previousDose]);

    expect(match).toMatchObject({ scheduledDate: '2027-01-11', alternativeDate: '2027-01-18' });
  });

  it('fills the next Monday when the previous one is logged', () => {
    const match = matchDoseAt('2027-01-09T09:00', medication, [previousDose]);

    expect(match).toMatchObject({ scheduledDate: '2027-01-11', alternativeDate: null });
  });

  it('reports a second log within 24 hours as a duplicate', () => {
    expect(matchDoseAt('2027-01-05T08:59', medication, [previousDose]).duplicateOf).toBe(
      previousDose,
    );
  });

  it('reports no duplicate after 24 hours', () => {
    expect(matchDoseAt('2027-01-05T09:00', medication, [previousDose]).duplicateOf).toBeNull();
  });

  it('is not late for a Monday before the schedule started', () => {
    const newMedication = buildMedication({ scheduleStartDate: '2027-01-12' });

    expect(matchDoseAt('2027-01-12T10:00', newMedication).scheduledDate).toBe('2027-01-12');
  });

  it('asks nothing about a dose back-dated to weeks before the schedule started', () => {
    const newMedication = buildMedication({ scheduleStartDate: '2027-01-12' });

    const match = matchDoseAt('2026-12-19T10:00', newMedication);

    expect(match).toMatchObject({ scheduledDate: '2026-12-19', alternativeDate: null });
  });

  it('fills the first Monday with a dose from the day before the schedule started', () => {
    const newMedication = buildMedication({ scheduleStartDate: '2027-01-10' });

    expect(matchDoseAt('2027-01-09T10:00', newMedication).scheduledDate).toBe('2027-01-11');
  });

  it('fills the first Monday, without a question, with a first log on Saturday', () => {
    const newMedication = buildMedication({ scheduleStartDate: '2027-01-12' });

    const match = matchDoseAt('2027-01-16T10:00', newMedication);

    expect(match).toMatchObject({ scheduledDate: '2027-01-18', alternativeDate: null });
  });
});

describe('a daily schedule', () => {
  const morning = buildMedication({ frequency: 'daily' });
  const night = buildMedication({ frequency: 'daily', doseTime: '23:30' });

  it('fills Monday with a dose due Monday 23:30 and logged Tuesday 00:15', () => {
    expect(matchDoseAt('2027-01-12T00:15', night).scheduledDate).toBe('2027-01-11');
  });

  it('accepts Tuesday night after Monday was logged past midnight', () => {
    const mondayDose = { ...buildDoseAt('2027-01-12T00:15'), scheduledDate: '2027-01-11' };

    const match = matchDoseAt('2027-01-12T23:30', night, [mondayDose]);

    expect(match).toMatchObject({ scheduledDate: '2027-01-12', duplicateOf: null });
  });

  it('accepts the next day less than 24 hours later', () => {
    const match = matchDoseAt('2027-01-12T07:00', morning, [buildDoseAt('2027-01-11T09:00')]);

    expect(match).toMatchObject({ scheduledDate: '2027-01-12', duplicateOf: null });
  });

  it('reports a second log for the same scheduled day as a duplicate', () => {
    const dose = buildDoseAt('2027-01-11T09:00');

    expect(matchDoseAt('2027-01-11T22:00', morning, [dose]).duplicateOf).toBe(dose);
  });

  it('fills today, not the missed yesterday, shortly before the dose time', () => {
    expect(matchDoseAt('2027-01-12T07:00', morning).scheduledDate).toBe('2027-01-12');
  });

  it('fills the first day with a log hours before its time', () => {
    const newMedication = { ...night, scheduleStartDate: '2027-01-12' };

    expect(matchDoseAt('2027-01-12T08:00', newMedication).scheduledDate).toBe('2027-01-12');
  });
});

describe('an interval schedule', () => {
  it('fills the day on which the dose is taken', () => {
    const medication = buildMedication({ frequency: 'interval', intervalDays: 3 });

    const match = matchDoseAt('2027-01-11T09:00', medication, [buildDoseAt('2027-01-07T09:00')]);

    expect(match).toMatchObject({ scheduledDate: '2027-01-11', alternativeDate: null });
  });
});
