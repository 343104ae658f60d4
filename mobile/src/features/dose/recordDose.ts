import {
  canMoveShotDay,
  createSave,
  findCurrentMedication,
  getLocalDate,
  getNextSite,
  isRepeatedDose,
  matchDoseToSchedule,
  type DoseHistory,
  type DoseLog,
  type DoseSource,
  type InjectionSite,
  type LocalDate,
  type Medication,
  type RecordWrite,
} from '@evenweek/domain';

import { readRevisions } from '@/db/recordRows';
import type { Store } from '@/db/store';

import { filterByMedication, readDoseHistory } from './queries';

export interface DoseRequest {
  id: string;
  takenAtMs: number;
  source: DoseSource;
  /** Defaults to the current medication. */
  medicationId?: string;
  /** Defaults to the medication's current amount. */
  doseMg?: number;
  /** Defaults to the next site in the rotation. Ignored for tablets. */
  site?: InjectionSite | null;
  note?: string | null;
  /** Replaces the log with this `id`. */
  isEdit?: boolean;
  isDuplicateConfirmed?: boolean;
  /** Reports a dose that could be late or early, instead of recording it as late. */
  canAskScheduledDate?: boolean;
  /** The member's answer to that question. */
  scheduledDate?: LocalDate;
}

export type DoseQuestion =
  | { status: 'duplicate'; medication: Medication; duplicateOf: DoseLog }
  | {
      status: 'ambiguous';
      medication: Medication;
      lateForDate: LocalDate;
      earlyForDate: LocalDate;
    };

interface ResolvedDose {
  status: 'saved';
  medication: Medication;
  dose: DoseLog;
  canMoveShotDay: boolean;
}

export type SavedDose = ResolvedDose & { undoWrites: RecordWrite[] };
type UnsavedDose = DoseQuestion | { status: 'alreadyRecorded' } | { status: 'noMedication' };
export type RecordDoseResult = SavedDose | UnsavedDose;

function resolveSite(request: DoseRequest, { doses }: DoseHistory): InjectionSite | null {
  if (request.site !== undefined) return request.site;
  const previousDose = doses.find(
    ({ site, takenAtMs }) => site !== null && takenAtMs <= request.takenAtMs,
  );
  return getNextSite(previousDose?.site ?? null);
}

function resolveDose(
  request: DoseRequest,
  history: DoseHistory,
  timeZone: string,
): ResolvedDose | UnsavedDose {
  const { id, takenAtMs, medicationId } = request;
  const medication = medicationId
    ? history.medications.find((entry) => entry.id === medicationId)
    : findCurrentMedication(history.medications);
  if (!medication) return { status: 'noMedication' };
  const medicationDoses = filterByMedication(history.doses, medication.id);
  const otherDoses = medicationDoses.filter((dose) => dose.id !== id);
  const match = matchDoseToSchedule(medication, otherDoses, takenAtMs, timeZone);

  // An edit that keeps the time also keeps its dates, even if the zone or schedule has since changed.
  const unmovedDose = medicationDoses.find(
    (dose) => dose.id === id && dose.takenAtMs === takenAtMs,
  );
  const dose: DoseLog = {
    id,
    medicationId: medication.id,
    takenAtMs,
    localDate: unmovedDose?.localDate ?? getLocalDate(takenAtMs, timeZone),
    scheduledDate: request.scheduledDate ?? unmovedDose?.scheduledDate ?? match.scheduledDate,
    doseMg: request.doseMg ?? otherDoses[0]?.doseMg ?? medication.initialDoseMg,
    site: medication.route === 'injection' ? resolveSite(request, history) : null,
    note: request.note ?? null,
    source: request.source,
  };
  if (unmovedDose) return { status: 'saved', medication, dose, canMoveShotDay: false };

  // After a switch, the log that this one repeats can belong to the previous medicine.
  const duplicateOf =
    match.duplicateOf ??
    history.doses.find((other) => other.id !== id && isRepeatedDose(medication, dose, other));
  if (duplicateOf && !request.isDuplicateConfirmed)
    return { status: 'duplicate', medication, duplicateOf };
  if (match.alternativeDate && request.canAskScheduledDate && !request.scheduledDate) {
    return {
      status: 'ambiguous',
      medication,
      lateForDate: match.scheduledDate,
      earlyForDate: match.alternativeDate,
    };
  }
  return {
    status: 'saved',
    medication,
    dose,
    canMoveShotDay: canMoveShotDay(medication, dose, otherDoses),
  };
}

/**
 * Records a dose, for every entry point. Only the status `saved` writes anything. A repeated `id`
 * is `alreadyRecorded`, even after the log was deleted, so that a replayed request cannot restore it.
 */
export async function recordDose(
  store: Store,
  request: DoseRequest,
  timeZone: string,
): Promise<RecordDoseResult> {
  const outcome: { result: ResolvedDose | UnsavedDose } = { result: { status: 'alreadyRecorded' } };
  const undoWrites = await store.writeRecords(async (transaction) => {
    const revisions = await readRevisions(transaction, [{ type: 'doseLog', id: request.id }]);
    if (revisions.size > 0 && !request.isEdit) return [];
    outcome.result = resolveDose(request, await readDoseHistory(transaction), timeZone);
    return outcome.result.status === 'saved' ? [createSave('doseLog', outcome.result.dose)] : [];
  });
  return outcome.result.status === 'saved' ? { ...outcome.result, undoWrites } : outcome.result;
}
