import type { DoseLog, Medication } from '../records';
import { addDaysToDate, type LocalDate } from '../time';
import { getIntervalDays, getLaterDate, type Schedule } from './schedule';

type Recurrence = Pick<Schedule, 'frequency' | 'shotWeekday' | 'intervalDays' | 'doseTime'>;

export interface ScheduleChange {
  medication: Medication;
  /** All of the medication's logs. Those that did not change keep their identity. */
  doses: DoseLog[];
}

export function hasDifferentDays(medication: Medication, recurrence: Recurrence): boolean {
  if (recurrence.frequency !== medication.frequency) return true;
  if (recurrence.frequency === 'weekly') return recurrence.shotWeekday !== medication.shotWeekday;
  return recurrence.frequency === 'interval' && recurrence.intervalDays !== medication.intervalDays;
}

/**
 * Returns the date on which new days start unless the member chooses another. It is at least half
 * an interval after `lastDose`, so that moving Monday to Tuesday does not make a dose due a day later.
 */
export function getDefaultScheduleStart(
  medication: Medication,
  recurrence: Recurrence,
  lastDose: Pick<DoseLog, 'localDate'> | undefined,
  today: LocalDate,
): LocalDate {
  const earliestDate = getLaterDate(today, medication.startDate);
  if (!lastDose) return earliestDate;
  const halfIntervalDays = Math.ceil(getIntervalDays(recurrence) / 2);
  return getLaterDate(earliestDate, addDaysToDate(lastDose.localDate, halfIntervalDays));
}

/**
 * Applies `recurrence`. New days restart the schedule on `startDate`, and an early dose stops filling
 * a date from then on. A new time changes nothing else.
 */
export function changeSchedule(
  medication: Medication,
  doses: readonly DoseLog[],
  recurrence: Recurrence,
  startDate: LocalDate,
): ScheduleChange {
  if (!hasDifferentDays(medication, recurrence))
    return { medication: { ...medication, ...recurrence }, doses: [...doses] };
  return {
    medication: { ...medication, ...recurrence, scheduleStartDate: startDate },
    doses: doses.map((dose) =>
      dose.scheduledDate > dose.localDate && dose.scheduledDate >= startDate
        ? { ...dose, scheduledDate: dose.localDate }
        : dose,
    ),
  };
}
