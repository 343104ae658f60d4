import { findCurrentMedication, matchDoseToSchedule } from '../dose';
import type { DoseLog, Medication } from '../records';
import type { ImportContext } from './importTypes';
import { selectRecordData, type TypedRecord } from './typedRecord';

/** Returns a string that is equal for two medications with the same ingredient and route. */
export function getMedicineKey({ ingredient, name, route }: Medication): string {
  return `${ingredient === 'other' ? name.toLowerCase() : ingredient} ${route}`;
}

function moveDose(dose: DoseLog, medication: Medication, timeZone: string): DoseLog {
  const movedDose = { ...dose, medicationId: medication.id };
  if (dose.source !== 'import' || medication.frequency !== 'weekly') return movedDose;
  // Another tracker's dose has no scheduled date, so it fills the nearest one. Otherwise a shot
  // that was taken a day early would be shown as still due.
  const match = matchDoseToSchedule(medication, [], dose.takenAtMs, timeZone);
  return { ...movedDose, scheduledDate: match.alternativeDate ?? match.scheduledDate };
}

function endMedication(medication: Medication, doses: readonly DoseLog[]): Medication {
  const endDate = doses
    .filter(({ medicationId }) => medicationId === medication.id)
    .reduce((date, { localDate }) => (localDate > date ? localDate : date), medication.startDate);
  return { ...medication, endDate };
}

/**
 * Keeps the member's current medication current. An ongoing medication in the file is merged into it
 * if it is the same medicine, and otherwise ends on the date of its last dose.
 */
export function linkMedications(
  records: readonly TypedRecord[],
  { existingRecords, timeZone }: ImportContext,
): readonly TypedRecord[] {
  const existingMedications = selectRecordData(existingRecords, 'medication');
  const current = findCurrentMedication(existingMedications);
  if (!current) return records;
  const isOngoing = (medication: Medication): boolean =>
    medication.endDate === null && !existingMedications.some(({ id }) => id === medication.id);
  const mergedIds = new Set(
    selectRecordData(records, 'medication')
      .filter(isOngoing)
      .filter((medication) => getMedicineKey(medication) === getMedicineKey(current))
      .map(({ id }) => id),
  );
  const doses = selectRecordData(records, 'doseLog');

  return records.flatMap((record): TypedRecord[] => {
    const { type, data } = record;
    if (type === 'medication' && mergedIds.has(data.id)) return [];
    if (type === 'medication' && isOngoing(data))
      return [{ type, data: endMedication(data, doses) }];
    if (type === 'doseLog' && mergedIds.has(data.medicationId))
      return [{ type, data: moveDose(data, current, timeZone) }];
    if (type === 'titrationStep' && mergedIds.has(data.medicationId))
      return [{ type, data: { ...data, medicationId: current.id } }];
    return [record];
  });
}
