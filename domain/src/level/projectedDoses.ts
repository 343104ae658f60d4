import { findStepOnDate, getNextDose, listUpcomingDoseDates, type DoseHistory } from '../dose';
import type { DoseLog, Medication } from '../records';
import { addDaysToDate, getInstantMs, getLocalDate, MINUTE_MS, type LocalDate } from '../time';

export const PROJECTION_DAY_COUNT = 7;

export interface ProjectedDose {
  takenAtMs: number;
  localDate: LocalDate;
  doseMg: number;
}

function findLatestDose(doses: readonly DoseLog[]): DoseLog | undefined {
  return doses.reduce<DoseLog | undefined>(
    (latest, dose) => (latest && latest.takenAtMs > dose.takenAtMs ? latest : dose),
    undefined,
  );
}

/**
 * Returns the scheduled doses of today and the next 7 days, without overdue ones. Each repeats the
 * last amount logged, unless one of the member's titration steps begins after that log.
 */
export function listProjectedDoses(
  medication: Medication,
  history: DoseHistory,
  nowMs: number,
  timeZone: string,
): ProjectedDose[] {
  const doses = history.doses.filter(({ medicationId }) => medicationId === medication.id);
  const lastDose = findLatestDose(doses);
  const pendingSteps = history.titrationSteps.filter(
    ({ medicationId, startDate }) =>
      medicationId === medication.id &&
      (lastDose ? startDate > lastDose.localDate : startDate >= medication.scheduleStartDate),
  );
  const today = getLocalDate(nowMs, timeZone);
  const nextDose = getNextDose(medication, doses, nowMs, timeZone);
  const lastDate = addDaysToDate(today, PROJECTION_DAY_COUNT);
  return listUpcomingDoseDates(medication, nextDose, today, lastDate).map((localDate) => ({
    localDate,
    // Today's unlogged dose stays in the future after its time passes, so the current level omits it.
    takenAtMs: Math.max(getInstantMs(localDate, medication.doseTime, timeZone), nowMs + MINUTE_MS),
    doseMg:
      findStepOnDate(pendingSteps, localDate)?.doseMg ??
      lastDose?.doseMg ??
      medication.initialDoseMg,
  }));
}
