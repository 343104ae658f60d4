import type { DoseLog, Medication, TitrationStep } from '../records';
import { getLocalDate, type LocalDate } from '../time';
import { getDaysSinceShot, getNextDose, type NextDose } from './schedule';
import { getNextSite, type InjectionSite } from './sites';

export interface DoseHistory {
  medications: readonly Medication[];
  titrationSteps: readonly TitrationStep[];
  /** Logs of all medications, in any order. The summary needs only the most recent ones. */
  doses: readonly DoseLog[];
}

export interface DoseSummary {
  medication: Medication;
  /** The latest dose of any medication. */
  lastDose: DoseLog | null;
  daysSinceShot: number | null;
  nextDose: NextDose | null;
  /** Null for tablets. */
  nextSite: InjectionSite | null;
  /** The last amount logged for the current medication, or its initial amount. */
  currentDoseMg: number;
  /** The titration step in effect today, when its amount differs from `currentDoseMg`. */
  differingStep: TitrationStep | null;
}

/** Returns the newest medication that has not ended, or else the newest of all. */
export function findCurrentMedication(medications: readonly Medication[]): Medication | null {
  const newestFirst = [...medications].sort(
    (first, second) => second.createdAtMs - first.createdAtMs,
  );
  return newestFirst.find((medication) => medication.endDate === null) ?? newestFirst[0] ?? null;
}

export function findStepOnDate(
  steps: readonly TitrationStep[],
  date: LocalDate,
): TitrationStep | null {
  const startedSteps = steps.filter((step) => step.startDate <= date);
  return (
    startedSteps.sort((first, second) => second.startDate.localeCompare(first.startDate))[0] ?? null
  );
}

/** Summarises where the member is in their dose cycle. Returns null when there is no medication. */
export function summarizeDoses(
  history: DoseHistory,
  nowMs: number,
  timeZone: string,
): DoseSummary | null {
  const medication = findCurrentMedication(history.medications);
  if (!medication) return null;
  const today = getLocalDate(nowMs, timeZone);
  const newestFirst = [...history.doses].sort(
    (first, second) => second.takenAtMs - first.takenAtMs,
  );
  const medicationDoses = newestFirst.filter((dose) => dose.medicationId === medication.id);
  const currentDoseMg = medicationDoses[0]?.doseMg ?? medication.initialDoseMg;
  const step = findStepOnDate(
    history.titrationSteps.filter(({ medicationId }) => medicationId === medication.id),
    today,
  );
  const lastSite = newestFirst.find((dose) => dose.site !== null)?.site ?? null;
  return {
    medication,
    lastDose: newestFirst[0] ?? null,
    daysSinceShot: getDaysSinceShot(newestFirst, today),
    nextDose: getNextDose(medication, medicationDoses, nowMs, timeZone),
    nextSite: medication.route === 'injection' ? getNextSite(lastSite) : null,
    currentDoseMg,
    differingStep: step && step.doseMg !== currentDoseMg ? step : null,
  };
}
