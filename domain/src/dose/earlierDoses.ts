import type { DoseLog, Medication, TitrationStep } from '../records';
import { addDaysToDate, countDaysBetween, type LocalDate } from '../time';
import { findStepOnDate } from './doseSummary';
import { findScheduledDateFrom, getIntervalDays } from './schedule';

export interface EarlierDose {
  localDate: LocalDate;
  doseMg: number;
}

/**
 * Returns the doses that the schedule implies from the medication's start date until its first log,
 * newest first. Each takes the amount of the step in effect, or the initial amount without one.
 * `steps` and `doses` are those of `medication`.
 */
export function listEarlierDoses(
  medication: Medication,
  steps: readonly TitrationStep[],
  doses: readonly Pick<DoseLog, 'localDate' | 'scheduledDate'>[],
  today: LocalDate,
): EarlierDose[] {
  const intervalDays = getIntervalDays(medication);
  const loggedDates = doses.flatMap(({ localDate, scheduledDate }) => [localDate, scheduledDate]);
  const firstDueDate = medication.scheduleStartDate < today ? medication.scheduleStartDate : today;
  const boundaryDate = loggedDates.sort()[0] ?? firstDueDate;
  const earlierDoses: EarlierDose[] = [];
  let localDate = addDaysToDate(findScheduledDateFrom(medication, boundaryDate), -intervalDays);
  // A first log less than half an interval after a scheduled date is that date's dose.
  if (doses.length > 0 && countDaysBetween(localDate, boundaryDate) < intervalDays / 2) {
    localDate = addDaysToDate(localDate, -intervalDays);
  }
  while (localDate >= medication.startDate) {
    const doseMg = findStepOnDate(steps, localDate)?.doseMg ?? medication.initialDoseMg;
    earlierDoses.push({ localDate, doseMg });
    localDate = addDaysToDate(localDate, -intervalDays);
  }
  return earlierDoses;
}
