import type { DoseLog, Medication } from '../records';
import { countDaysBetween, getWeekday, MINUTE_MS } from '../time';

/** A picker's time can be slightly ahead of the clock that validates it. */
const FUTURE_TOLERANCE_MS = MINUTE_MS;
/** The first GLP-1 medicine was approved in 2005. */
export const EARLIEST_DOSE_DATE = '2005-01-01';

/** Returns the message to show beside the date field, or null when `takenAtMs` is acceptable. */
export function validateDoseTime(takenAtMs: number, nowMs: number): string | null {
  if (takenAtMs > nowMs + FUTURE_TOLERANCE_MS) {
    return 'That’s in the future. Log a dose once you’ve taken it.';
  }
  return takenAtMs >= Date.parse(EARLIEST_DOSE_DATE) ? null : 'Choose a date in 2005 or later.';
}

/** Returns the days from the scheduled date to the log's date; negative for an early dose. */
export function countDaysLate(dose: Pick<DoseLog, 'localDate' | 'scheduledDate'>): number {
  return countDaysBetween(dose.scheduledDate, dose.localDate);
}

/** True when `dose` is the latest log of an active weekly medication and is not on its shot day. */
export function canMoveShotDay(
  medication: Medication,
  dose: DoseLog,
  medicationDoses: readonly DoseLog[],
): boolean {
  return (
    medication.frequency === 'weekly' &&
    medication.pausedDate === null &&
    medication.endDate === null &&
    getWeekday(dose.localDate) !== medication.shotWeekday &&
    medicationDoses.every((other) => other.id === dose.id || other.takenAtMs < dose.takenAtMs)
  );
}
