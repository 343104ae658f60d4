import { describe, expect, it } from 'vitest';

import { buildDoseLog, buildMedication } from '../../test/recordBuilders';
import { getLocalTime } from '../time';
import { getDaysSinceShot, getNextDose, listUpcomingDoseDates } from './schedule';

const MONDAY_MS = Date.parse('2027-01-11T09:00Z');

describe('getNextDose', () => {
  it('keeps the local time across a daylight saving change', () => {
    const medication = buildMedication({ doseTime: '20:00' });
    const dose = buildDoseLog({ takenAtMs: Date.parse('2026-03-23T19:00Z') });

    const nextDose = getNextDose(medication, [dose], dose.takenAtMs, 'Europe/Stockholm');

    expect(nextDose?.atMs).toBe(Date.parse('2026-03-30T18:00Z'));
  });

  it('keeps a late-evening dose on its weekday when clocks go forward', () => {
    const medication = buildMedication({ doseTime: '23:30' });
    const takenAtMs = Date.parse('2027-03-08T23:30-05:00');
    const dose = buildDoseLog({ takenAtMs, localDate: '2027-03-08' });

    const nextDose = getNextDose(medication, [dose], takenAtMs, 'America/New_York');

    expect(nextDose).toMatchObject({
      date: '2027-03-15',
      atMs: Date.parse('2027-03-15T23:30-04:00'),
    });
  });

  it('moves a dose time that daylight saving skips forward by an hour', () => {
    const medication = buildMedication({
      frequency: 'daily',
      doseTime: '02:30',
      scheduleStartDate: '2024-03-31',
    });

    const nextDose = getNextDose(medication, [], Date.parse('2024-03-30T12:00Z'), 'Europe/Berlin');

    expect(getLocalTime(nextDose?.atMs ?? 0, 'Europe/Berlin')).toBe('03:30');
  });

  it('counts an interval from the day the dose was taken', () => {
    const medication = buildMedication({ frequency: 'interval', intervalDays: 3 });
    const dose = buildDoseLog({ takenAtMs: MONDAY_MS, scheduledDate: '2027-01-10' });

    expect(getNextDose(medication, [dose], MONDAY_MS, 'UTC')?.date).toBe('2027-01-14');
  });

  it('has nothing due before the medicine starts', () => {
    const medication = buildMedication({
      startDate: '2027-01-18',
      scheduleStartDate: '2027-01-18',
    });

    const nextDose = getNextDose(medication, [], MONDAY_MS, 'UTC');

    expect(nextDose).toMatchObject({ state: 'upcoming', date: '2027-01-18', daysUntil: 7 });
  });

  it('reports a dose three weeks overdue as overdue', () => {
    const dose = buildDoseLog({ takenAtMs: Date.parse('2026-12-14T09:00Z') });

    const nextDose = getNextDose(buildMedication(), [dose], MONDAY_MS, 'UTC');

    expect(nextDose).toMatchObject({ state: 'overdue', date: '2026-12-21', daysUntil: -21 });
  });

  it('skips the scheduled date that an early dose filled', () => {
    const takenAtMs = Date.parse('2027-01-09T09:00Z');
    const dose = buildDoseLog({ takenAtMs, scheduledDate: '2027-01-11' });

    expect(getNextDose(buildMedication(), [dose], takenAtMs, 'UTC')?.date).toBe('2027-01-18');
  });

  it.each([{ pausedDate: '2027-01-05' }, { endDate: '2027-01-05' }])(
    'is null with %o',
    (fields) => {
      expect(getNextDose(buildMedication(fields), [], MONDAY_MS, 'UTC')).toBeNull();
    },
  );
});

describe('listUpcomingDoseDates', () => {
  it('omits overdue dates', () => {
    const medication = buildMedication();
    const nextDose = { state: 'overdue', date: '2027-01-04', atMs: 0, daysUntil: -8 } as const;

    const dates = listUpcomingDoseDates(medication, nextDose, '2027-01-12', '2027-01-19');

    expect(dates).toEqual(['2027-01-18']);
  });
});

describe('getDaysSinceShot', () => {
  it('counts calendar days from the latest dose on or before the date', () => {
    const doses = ['2027-01-04', '2027-01-18', '2027-01-11'].map((localDate) => ({ localDate }));

    expect(getDaysSinceShot(doses, '2027-01-13')).toBe(2);
  });

  it('is null before the first dose', () => {
    expect(getDaysSinceShot([{ localDate: '2027-01-11' }], '2027-01-10')).toBeNull();
  });
});
