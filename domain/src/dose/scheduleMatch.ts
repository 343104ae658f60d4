import type { DoseLog } from '../records';
import {
  addDaysToDate,
  DAY_MS,
  getInstantMs,
  getLocalDate,
  HOUR_MS,
  type LocalDate,
} from '../time';
import {
  findScheduledDateFrom,
  getIntervalDays,
  type Schedule,
  type ScheduledDoseLog,
} from './schedule';

/** A daily dose this close to its scheduled time belongs to that day. */
const DAILY_TOLERANCE_MS = 6 * HOUR_MS;

export interface ScheduleMatch<Dose> {
  /** The scheduled dose that the new log fills. */
  scheduledDate: LocalDate;
  /** Set when the log could instead be early for this later date; the member chooses. */
  alternativeDate: LocalDate | null;
  /** The existing log that the new one appears to repeat; the member confirms. */
  duplicateOf: Dose | null;
}

/** True when `dose`, on `schedule`, appears to repeat `other`, which may be of another medication. */
export function isRepeatedDose(schedule: Schedule, dose: DoseLog, other: DoseLog): boolean {
  if (schedule.frequency !== 'daily') return Math.abs(dose.takenAtMs - other.takenAtMs) < DAY_MS;
  return dose.medicationId === other.medicationId
    ? dose.scheduledDate === other.scheduledDate
    : dose.localDate === other.localDate;
}

/** Returns the scheduled dates on either side of `atMs`. */
function findAdjacentDates(
  schedule: Schedule,
  atMs: number,
  timeZone: string,
): { previousDate: LocalDate; nextDate: LocalDate } {
  const intervalDays = getIntervalDays(schedule);
  const date = findScheduledDateFrom(schedule, getLocalDate(atMs, timeZone));
  return getInstantMs(date, schedule.doseTime, timeZone) <= atMs
    ? { previousDate: date, nextDate: addDaysToDate(date, intervalDays) }
    : { previousDate: addDaysToDate(date, -intervalDays), nextDate: date };
}

/** Determines which scheduled dose a log at `takenAtMs` fills, given the medication's other `doses`. */
export function matchDoseToSchedule<Dose extends ScheduledDoseLog>(
  schedule: Schedule,
  doses: readonly Dose[],
  takenAtMs: number,
  timeZone: string,
): ScheduleMatch<Dose> {
  const localDate = getLocalDate(takenAtMs, timeZone);
  const isDaily = schedule.frequency === 'daily';
  const findDoseFor = (date: LocalDate): Dose | null =>
    doses.find((dose) => dose.scheduledDate === date) ?? null;
  const createMatch = (
    scheduledDate: LocalDate,
    alternativeDate: LocalDate | null = null,
  ): ScheduleMatch<Dose> => ({
    scheduledDate,
    alternativeDate,
    duplicateOf: isDaily ? findDoseFor(scheduledDate) : null,
  });

  if (!isDaily) {
    const duplicateOf = doses.find((dose) => Math.abs(dose.takenAtMs - takenAtMs) < DAY_MS);
    if (duplicateOf)
      return { scheduledDate: duplicateOf.scheduledDate, alternativeDate: null, duplicateOf };
    if (
      schedule.frequency === 'interval' ||
      findScheduledDateFrom(schedule, localDate) === localDate
    )
      return createMatch(localDate);
  }

  const { previousDate, nextDate } = findAdjacentDates(schedule, takenAtMs, timeZone);
  const sincePreviousMs = takenAtMs - getInstantMs(previousDate, schedule.doseTime, timeZone);
  const untilNextMs = getInstantMs(nextDate, schedule.doseTime, timeZone) - takenAtMs;
  const isNearerNext = untilNextMs < sincePreviousMs;

  if (previousDate < schedule.scheduleStartDate) {
    // The previous date was never due, so the log is not late for it. A weekly log fills the first
    // due date only when that is nearer: otherwise it would leave a gap of up to 13 days.
    if (isDaily && localDate >= schedule.scheduleStartDate) return createMatch(nextDate);
    if (!isDaily && !findDoseFor(previousDate))
      return createMatch(
        isNearerNext && nextDate >= schedule.scheduleStartDate ? nextDate : localDate,
      );
  }
  if (findDoseFor(previousDate)) {
    const isRepeat =
      isDaily && (localDate === previousDate || sincePreviousMs < DAILY_TOLERANCE_MS);
    return createMatch(isRepeat ? previousDate : nextDate);
  }
  if (
    isDaily &&
    localDate === nextDate &&
    (untilNextMs < DAILY_TOLERANCE_MS || findDoseFor(nextDate))
  )
    return createMatch(nextDate);
  const couldBeEarly = isNearerNext && localDate !== previousDate && !findDoseFor(nextDate);
  return createMatch(previousDate, couldBeEarly ? nextDate : null);
}
