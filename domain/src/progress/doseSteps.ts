import { findNearestPoint, isInPeriod, type DatedValue, type DatePeriod } from './series';
import { getIntervalDays } from '../dose/schedule';
import type { DoseLog, Medication } from '../records';
import { addDaysToDate, countDaysBetween, type LocalDate } from '../time';

/** A run of logged doses of one medication and amount. It ends on the date that the next begins. */
export interface DoseStep extends DatePeriod {
  medicationId: string;
  medicationName: string;
  doseMg: number;
  doseCount: number;
}

export interface WeightChange {
  start: DatedValue;
  end: DatedValue;
  /** Negative for a loss. */
  changeKg: number;
}

export type StepDose = Pick<DoseLog, 'medicationId' | 'doseMg' | 'localDate'>;

interface DoseRun {
  medication: Medication;
  doseMg: number;
  doseCount: number;
  startDate: LocalDate;
  lastDoseDate: LocalDate;
}

/** A dose that is overdue by more than this many days is a break in treatment, and ends its step. */
const MAX_OVERDUE_DAYS = 21;
/** A weigh-in this many days outside a period can still stand for its start or end. */
const WEIGH_IN_TOLERANCE_DAYS = 7;

function isBreakBefore(date: LocalDate, { medication, lastDoseDate }: DoseRun): boolean {
  return countDaysBetween(lastDoseDate, date) > getIntervalDays(medication) + MAX_OVERDUE_DAYS;
}

function listDoseRuns(doses: readonly StepDose[], medications: readonly Medication[]): DoseRun[] {
  const runs: DoseRun[] = [];
  for (const { medicationId, doseMg, localDate } of doses) {
    const run = runs.at(-1);
    const isSameAmount = run?.medication.id === medicationId && run.doseMg === doseMg;
    if (isSameAmount && !isBreakBefore(localDate, run)) {
      run.doseCount += 1;
      run.lastDoseDate = localDate;
      continue;
    }
    // A dose can be pulled one sync page before its medication.
    const medication = medications.find(({ id }) => id === medicationId);
    if (!medication) continue;
    runs.push({ medication, doseMg, doseCount: 1, startDate: localDate, lastDoseDate: localDate });
  }
  return runs;
}

/**
 * Derives the dose steps from what was taken, not from the titration plan, which may never have
 * been followed. `doses` are oldest first and none is after `lastDate`.
 */
export function listDoseSteps(
  doses: readonly StepDose[],
  medications: readonly Medication[],
  lastDate: LocalDate,
): DoseStep[] {
  return listDoseRuns(doses, medications).map((run, index, runs) => {
    const nextStartDate = runs[index + 1]?.startDate ?? lastDate;
    return {
      medicationId: run.medication.id,
      medicationName: run.medication.name,
      doseMg: run.doseMg,
      doseCount: run.doseCount,
      startDate: run.startDate,
      endDate: isBreakBefore(nextStartDate, run)
        ? addDaysToDate(run.lastDoseDate, getIntervalDays(run.medication))
        : nextStartDate,
    };
  });
}

/** Returns the steps that overlap `period`, with their dates limited to it. */
export function clipDoseSteps(steps: readonly DoseStep[], period: DatePeriod): DoseStep[] {
  return steps
    .filter((step) => step.endDate > period.startDate && step.startDate <= period.endDate)
    .map((step) => ({
      ...step,
      startDate: step.startDate > period.startDate ? step.startDate : period.startDate,
      endDate: step.endDate < period.endDate ? step.endDate : period.endDate,
    }));
}

/** On the date of a change, returns the new step. */
export function findDoseStepOnDate(steps: readonly DoseStep[], date: LocalDate): DoseStep | null {
  return steps.filter((step) => isInPeriod(date, step)).at(-1) ?? null;
}

/**
 * Compares the weigh-ins nearest to the two ends of `period`; null unless there are two. `weights`
 * is a daily series, and needs to hold only the neighbours of those two dates.
 */
export function computeWeightChange(
  weights: readonly DatedValue[],
  period: DatePeriod,
): WeightChange | null {
  const tolerancePeriod = {
    startDate: addDaysToDate(period.startDate, -WEIGH_IN_TOLERANCE_DAYS),
    endDate: addDaysToDate(period.endDate, WEIGH_IN_TOLERANCE_DAYS),
  };
  const candidates = weights.filter(({ localDate }) => isInPeriod(localDate, tolerancePeriod));
  const start = findNearestPoint(candidates, period.startDate);
  const end = findNearestPoint(candidates, period.endDate);
  if (!start || !end || start === end) return null;
  return { start, end, changeKg: end.value - start.value };
}
