import { describe, expect, it } from 'vitest';

import { buildDoseLog, buildMedication } from '../../test/recordBuilders';
import type { DoseLog } from '../records';
import { getNextDose } from './schedule';
import { changeSchedule, getDefaultScheduleStart } from './scheduleChange';

const medication = buildMedication();
const mondayDose = buildDoseLog();
/** Taken on Saturday 9 January for Monday 11. */
const earlyDose = buildDoseLog({
  takenAtMs: Date.parse('2027-01-09T09:00Z'),
  scheduledDate: '2027-01-11',
});

function getNextDateAfterMove(
  shotWeekday: number,
  dose: DoseLog,
  today: string,
  chosenStartDate?: string,
): string | undefined {
  const recurrence = { ...medication, shotWeekday };
  const startDate = chosenStartDate ?? getDefaultScheduleStart(medication, recurrence, dose, today);
  const change = changeSchedule(medication, [dose], recurrence, startDate);
  return getNextDose(change.medication, change.doses, Date.parse(today), 'UTC')?.date;
}

describe('moving a Monday shot day', () => {
  it('does not make a dose due the day after the last one', () => {
    expect(getNextDateAfterMove(2, mondayDose, '2027-01-11')).toBe('2027-01-19');
  });

  it('takes a new day that is half an interval after the last dose', () => {
    expect(getNextDateAfterMove(5, mondayDose, '2027-01-11')).toBe('2027-01-15');
  });

  it('counts from the day on which an early dose was taken', () => {
    expect(getNextDateAfterMove(3, earlyDose, '2027-01-10')).toBe('2027-01-13');
  });

  it('follows a chosen start date before the date that an early dose filled', () => {
    expect(getNextDateAfterMove(0, earlyDose, '2027-01-10', '2027-01-10')).toBe('2027-01-10');
  });

  it('leaves nothing overdue after missed weeks', () => {
    expect(getNextDateAfterMove(4, mondayDose, '2027-02-09')).toBe('2027-02-11');
  });

  it('keeps the record of an early dose whose date has passed', () => {
    const recurrence = { ...medication, shotWeekday: 5 };

    const change = changeSchedule(medication, [earlyDose], recurrence, '2027-01-13');

    expect(change.doses).toEqual([earlyDose]);
  });
});

describe('changing only the time', () => {
  it('does not restart the schedule', () => {
    const recurrence = { ...medication, doseTime: '20:00' };

    const change = changeSchedule(medication, [], recurrence, '2027-01-13');

    expect(change.medication).toEqual(recurrence);
  });
});
