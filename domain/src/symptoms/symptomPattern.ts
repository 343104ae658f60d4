import { findSymptomChange, findSymptomPeak, type SymptomFinding } from './symptomFindings';
import { SYMPTOM_LABELS, type Symptom } from './symptomNames';
import { getIntervalDays } from '../dose/schedule';
import { countPeriodDays, isInPeriod, type DatePeriod } from '../progress/series';
import { sumBy } from '../quantities';
import type { DoseLog, Medication, SymptomLog } from '../records';
import { countDaysBetween, listDates, type LocalDate } from '../time';

/** Maps each date of a period to the bar that counts it. Shared by the patterns of all symptoms. */
export interface SymptomAxis {
  kind: 'daySinceShot' | 'date';
  period: DatePeriod;
  barCount: number;
  /** Omits the dates that no bar covers. */
  barIndexByDate: ReadonlyMap<LocalDate, number>;
  /** Whether treatment had begun by the start of `period`. */
  hasFullHistory: boolean;
}

export interface SymptomPattern {
  /** Null for all symptoms together. */
  symptom: Symptom | null;
  logCounts: number[];
  /** Logs in the period that no bar covers: before the first shot, or after a missed one. */
  unplacedLogCount: number;
  finding: SymptomFinding | null;
}

export interface SymptomAxisInput {
  /** The medication whose schedule selects the kind of axis. */
  medication: Medication | null;
  medications: readonly Medication[];
  /** The doses in `period` and the last one before it, oldest first. */
  doses: readonly Pick<DoseLog, 'medicationId' | 'localDate'>[];
  period: DatePeriod;
}

const DEFAULT_BAR_COUNT = 7;
const MAX_BAR_COUNT = 14;

export function createSymptomAxis(input: SymptomAxisInput): SymptomAxis {
  const { medication, medications, doses, period } = input;
  const dates = listDates(period.startDate, countPeriodDays(period));
  const dosesByDate = new Map(doses.map((dose) => [dose.localDate, dose]));
  let lastDose = doses.filter((dose) => dose.localDate <= period.startDate).at(-1);
  const hasFullHistory = lastDose !== undefined;

  if (medication?.frequency === 'daily') {
    const barIndexByDate = new Map(dates.map((date, index) => [date, index]));
    return { kind: 'date', period, barCount: dates.length, barIndexByDate, hasFullHistory };
  }

  const barCount = medication
    ? Math.min(getIntervalDays(medication), MAX_BAR_COUNT)
    : DEFAULT_BAR_COUNT;
  // Every date on an earlier daily medicine is day 0, which would inflate that bar.
  const dailyIds = medications.filter(({ frequency }) => frequency === 'daily').map(({ id }) => id);
  const barIndexByDate = new Map<LocalDate, number>();
  for (const date of dates) {
    lastDose = dosesByDate.get(date) ?? lastDose;
    if (!lastDose || dailyIds.includes(lastDose.medicationId)) continue;
    const daysSinceShot = countDaysBetween(lastDose.localDate, date);
    if (daysSinceShot < barCount) barIndexByDate.set(date, daysSinceShot);
  }
  return { kind: 'daySinceShot', period, barCount, barIndexByDate, hasFullHistory };
}

function countDatesPerBar(axis: SymptomAxis, dates: Iterable<LocalDate>): number[] {
  const counts = new Array<number>(axis.barCount).fill(0);
  for (const date of dates) {
    const barIndex = axis.barIndexByDate.get(date);
    if (barIndex !== undefined) counts[barIndex] = (counts[barIndex] ?? 0) + 1;
  }
  return counts;
}

function findFinding(
  axis: SymptomAxis,
  logDates: readonly LocalDate[],
  logCounts: readonly number[],
): SymptomFinding | null {
  if (axis.kind === 'date') return axis.hasFullHistory ? findSymptomChange(logCounts) : null;
  const symptomDayCounts = countDatesPerBar(axis, new Set(logDates));
  const observedDayCounts = countDatesPerBar(axis, axis.barIndexByDate.keys());
  return findSymptomPeak(
    logCounts.map((logCount, index) => ({
      logCount,
      symptomDayCount: symptomDayCounts[index] ?? 0,
      observedDayCount: observedDayCounts[index] ?? 0,
    })),
  );
}

/** Counts the `logs` of `symptom`, or of all symptoms when it is null, along `axis`. */
export function computeSymptomPattern(
  axis: SymptomAxis,
  logs: readonly Pick<SymptomLog, 'symptom' | 'localDate'>[],
  symptom: Symptom | null,
): SymptomPattern {
  const logDates = logs
    .filter((log) => symptom === null || log.symptom === symptom)
    .map((log) => log.localDate)
    .filter((date) => isInPeriod(date, axis.period));
  const logCounts = countDatesPerBar(axis, logDates);
  return {
    symptom,
    logCounts,
    unplacedLogCount: logDates.length - sumBy(logCounts, (count) => count),
    finding: findFinding(axis, logDates, logCounts),
  };
}

/** Returns the finding of `pattern` as one line for the member, or null if it has none. */
export function describeSymptomFinding({ symptom, finding }: SymptomPattern): string | null {
  if (!finding) return null;
  const subject = symptom ? SYMPTOM_LABELS[symptom] : 'Symptoms';
  if (finding.kind === 'change') {
    const { recentDayCount, earlierDayCount, spanDays } = finding;
    const direction = recentDayCount < earlierDayCount ? 'down' : 'up';
    return `${subject} on ${recentDayCount} of the last ${spanDays} days, ${direction} from ${earlierDayCount}`;
  }
  const { firstDay, lastDay } = finding;
  const days = firstDay === lastDay ? `day ${firstDay}` : `days ${firstDay} and ${lastDay}`;
  return `${subject} ${symptom ? 'is' : 'are'} most common on ${days}`;
}
