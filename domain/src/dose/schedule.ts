import type { DoseLog, Medication } from '../records';
import {
  addDaysToDate,
  countDaysBetween,
  getInstantMs,
  getLocalDate,
  getWeekday,
  type LocalDate,
} from '../time';

export type Schedule = Pick<
  Medication,
  | 'frequency'
  | 'shotWeekday'
  | 'intervalDays'
  | 'doseTime'
  | 'scheduleStartDate'
  | 'pausedDate'
  | 'endDate'
>;
export type ScheduledDoseLog = Pick<DoseLog, 'takenAtMs' | 'localDate' | 'scheduledDate'>;

export interface NextDose {
  state: 'upcoming' | 'dueToday' | 'overdue';
  date: LocalDate;
  atMs: number;
  /** Negative when overdue. */
  daysUntil: number;
}

export function getIntervalDays(schedule: Pick<Schedule, 'frequency' | 'intervalDays'>): number {
  if (schedule.frequency === 'interval') return schedule.intervalDays;
  return schedule.frequency === 'weekly' ? 7 : 1;
}

/** Returns the first date on or after `date` that a weekly or daily schedule contains. */
export function findScheduledDateFrom(schedule: Schedule, date: LocalDate): LocalDate {
  if (schedule.frequency !== 'weekly') return date;
  return addDaysToDate(date, (schedule.shotWeekday - getWeekday(date) + 7) % 7);
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

function getNextDoseDate(schedule: Schedule, doses: readonly ScheduledDoseLog[]): LocalDate {
  if (doses.length === 0) return findScheduledDateFrom(schedule, schedule.scheduleStartDate);
  const earliestDate =
    schedule.frequency === 'interval'
      ? addDaysToDate(
          doses.map((dose) => dose.localDate).reduce(getLaterDate),
          schedule.intervalDays,
        )
      : addDaysToDate(doses.map((dose) => dose.scheduledDate).reduce(getLaterDate), 1);
  return findScheduledDateFrom(schedule, getLaterDate(earliestDate, schedule.scheduleStartDate));
}

/**
 * Returns the first scheduled dose after the last one filled, or null for a paused or ended
 * medication. `doses` are that medication's logs, in any order; the latest few are sufficient.
 */
export function getNextDose(
  schedule: Schedule,
  doses: readonly ScheduledDoseLog[],
  nowMs: number,
  timeZone: string,
): NextDose | null {
  if (schedule.pausedDate !== null || schedule.endDate !== null) return null;
  const date = getNextDoseDate(schedule, doses);
  const daysUntil = countDaysBetween(getLocalDate(nowMs, timeZone), date);
  const atMs = getInstantMs(date, schedule.doseTime, timeZone);
  if (daysUntil === 0) return { state: 'dueToday', date, atMs, daysUntil };
  return { state: daysUntil > 0 ? 'upcoming' : 'overdue', date, atMs, daysUntil };
}

/** Returns the scheduled dates from `today` to `lastDate` that are still unfilled. Overdue dates are omitted. */
export function listUpcomingDoseDates(
  schedule: Schedule,
  nextDose: NextDose | null,
  today: LocalDate,
  lastDate: LocalDate,
): LocalDate[] {
  const dates: LocalDate[] = [];
  if (nextDose === null) return dates;
  for (
    let date = nextDose.date;
    date <= lastDate;
    date = addDaysToDate(date, getIntervalDays(schedule))
  ) {
    if (date >= today) dates.push(date);
  }
  return dates;
}

/** Returns the calendar days from the latest dose on or before `date`, or null if there is none. */
export function getDaysSinceShot(
  doses: readonly Pick<DoseLog, 'localDate'>[],
  date: LocalDate,
): number | null {
  const earlierDates = doses.map((dose) => dose.localDate).filter((doseDate) => doseDate <= date);
  return earlierDates.length === 0
    ? null
    : countDaysBetween(earlierDates.reduce(getLaterDate), date);
}
