import { clipDoseSteps, listDoseSteps, type DoseStep, type WeightChange } from './doseSteps';
import { getReportPeriod, type ReportMonth } from './reportMonths';
import {
  computeSeriesMean,
  computeTrend,
  createDailySeries,
  isInPeriod,
  type DatedValue,
  type DatePeriod,
} from './series';
import { summarizeWeight, type WeightSummary } from './weightSummary';
import { findCurrentMedication } from '../dose/doseSummary';
import type {
  DoseLog,
  Measurement,
  MeasurementType,
  Medication,
  Profile,
  SymptomLog,
} from '../records';
import {
  computeSymptomPattern,
  countSymptoms,
  createSymptomAxis,
  type SymptomAxis,
  type SymptomCount,
  type SymptomPattern,
} from '../symptoms';
import type { LocalDate } from '../time';

/** Each list can extend beyond the month and can be in any order. */
export interface MonthlyReportInput {
  month: ReportMonth;
  today: LocalDate;
  profile: Profile;
  proteinTargetG: number;
  medications: readonly Medication[];
  /** Includes the last dose before the month. */
  doses: readonly DoseLog[];
  /** Includes the member's first weigh-in. */
  measurements: readonly Measurement[];
  /** One entry per meal, or per date. */
  proteinEntries: readonly { localDate: LocalDate; proteinG: number }[];
  symptomLogs: readonly SymptomLog[];
}

export interface MonthlyReport {
  month: ReportMonth;
  period: DatePeriod;
  today: LocalDate;
  profile: Profile;
  /** The medications of the month's doses; without doses, the one in use then. */
  medications: Medication[];
  doses: DoseLog[];
  doseSteps: DoseStep[];
  series: Record<MeasurementType, DatedValue[]>;
  weightTrend: DatedValue[];
  /** From the month's first weigh-in to its last. */
  weightChange: WeightChange | null;
  /** From the member's first weigh-in to the month's last. */
  weightSummary: WeightSummary | null;
  protein: {
    /** Omits the dates without a meal: nothing logged is not the same as nothing eaten. */
    days: DatedValue[];
    meanG: number | null;
    targetG: number;
    targetMetDayCount: number;
  };
  symptomLogs: SymptomLog[];
  symptomAxis: SymptomAxis;
  overallPattern: SymptomPattern;
  symptoms: (SymptomCount & { pattern: SymptomPattern })[];
}

function selectInPeriod<Entry extends { localDate: LocalDate }>(
  entries: readonly Entry[],
  period: DatePeriod,
): Entry[] {
  return entries.filter((entry) => isInPeriod(entry.localDate, period));
}

function summarizeProtein(input: MonthlyReportInput, period: DatePeriod): MonthlyReport['protein'] {
  const totalsByDate = new Map<LocalDate, number>();
  for (const { localDate, proteinG } of selectInPeriod(input.proteinEntries, period)) {
    totalsByDate.set(localDate, (totalsByDate.get(localDate) ?? 0) + proteinG);
  }
  const days = [...totalsByDate]
    .map(([localDate, value]) => ({ localDate, value }))
    .sort((first, second) => first.localDate.localeCompare(second.localDate));
  return {
    days,
    meanG: computeSeriesMean(days),
    targetG: input.proteinTargetG,
    targetMetDayCount: days.filter((day) => Math.round(day.value) >= input.proteinTargetG).length,
  };
}

/** Returns the medications of `doses` in order of first use, or else the one in use in `period`. */
function listReportMedications(
  medications: readonly Medication[],
  doses: readonly DoseLog[],
  period: DatePeriod,
): Medication[] {
  if (doses.length > 0) {
    const usedIds = [...new Set(doses.map((dose) => dose.medicationId))];
    return usedIds.flatMap((usedId) => medications.filter(({ id }) => id === usedId));
  }
  const medication = findCurrentMedication(
    medications.filter(
      ({ startDate, endDate }) =>
        startDate <= period.endDate && (endDate === null || endDate >= period.startDate),
    ),
  );
  return medication ? [medication] : [];
}

export function buildMonthlyReport(input: MonthlyReportInput): MonthlyReport {
  const { month, today, profile } = input;
  const period = getReportPeriod(month, today);
  const getSeries = (type: MeasurementType): DatedValue[] =>
    createDailySeries(
      input.measurements.filter(
        (entry) => entry.type === type && entry.localDate <= period.endDate,
      ),
    );

  const dosesToDate = input.doses
    .filter((dose) => dose.localDate <= period.endDate)
    .sort((first, second) => first.takenAtMs - second.takenAtMs);
  const doses = selectInPeriod(dosesToDate, period);
  const medications = listReportMedications(input.medications, doses, period);

  const weightsToDate = getSeries('weight_kg');
  const weights = selectInPeriod(weightsToDate, period);
  const monthSummary = weights.length > 1 ? summarizeWeight(weights, profile) : null;

  const symptomLogs = selectInPeriod(input.symptomLogs, period).sort(
    (first, second) => first.atMs - second.atMs,
  );
  const symptomAxis = createSymptomAxis({
    medication: medications.at(-1) ?? null,
    medications: input.medications,
    doses: dosesToDate,
    period,
  });

  return {
    month,
    period,
    today,
    profile,
    medications,
    doses,
    doseSteps: clipDoseSteps(listDoseSteps(dosesToDate, input.medications, period.endDate), period),
    series: {
      weight_kg: weights,
      waist_cm: selectInPeriod(getSeries('waist_cm'), period),
      strength_kg: selectInPeriod(getSeries('strength_kg'), period),
      steps: selectInPeriod(getSeries('steps'), period),
    },
    weightTrend: computeTrend(weights),
    weightChange: monthSummary && {
      start: monthSummary.first,
      end: monthSummary.latest,
      changeKg: monthSummary.changeKg,
    },
    weightSummary: weights.length > 0 ? summarizeWeight(weightsToDate, profile) : null,
    protein: summarizeProtein(input, period),
    symptomLogs,
    symptomAxis,
    overallPattern: computeSymptomPattern(symptomAxis, symptomLogs, null),
    symptoms: countSymptoms(symptomLogs).map((count) => ({
      ...count,
      pattern: computeSymptomPattern(symptomAxis, symptomLogs, count.symptom),
    })),
  };
}
