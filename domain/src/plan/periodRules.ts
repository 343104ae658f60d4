import { addDaysToDate, countDaysBetween, type LocalDate } from '../time';
import { ASSUMED_PERIOD_DAY_COUNT, type Period } from './cyclePhase';

export const MAX_PERIOD_DAY_COUNT = 21;

export type PeriodError =
  'startInFuture' | 'endInFuture' | 'endBeforeStart' | 'tooLong' | 'overlapsAnother';

function getLastDate({ periodStart, periodEnd }: Period): LocalDate {
  return periodEnd ?? addDaysToDate(periodStart, ASSUMED_PERIOD_DAY_COUNT - 1);
}

/** Returns why `period` cannot be saved beside `otherPeriods`, or null if it can. */
export function findPeriodError(
  period: Period,
  otherPeriods: readonly Period[],
  today: LocalDate,
): PeriodError | null {
  const { periodStart, periodEnd } = period;
  if (periodStart > today) return 'startInFuture';
  if (periodEnd !== null) {
    if (periodEnd > today) return 'endInFuture';
    if (periodEnd < periodStart) return 'endBeforeStart';
    if (countDaysBetween(periodStart, periodEnd) >= MAX_PERIOD_DAY_COUNT) return 'tooLong';
  }
  const isOverlapping = otherPeriods.some(
    (other) => other.periodStart <= getLastDate(period) && periodStart <= getLastDate(other),
  );
  return isOverlapping ? 'overlapsAnother' : null;
}
