import {
  createSave,
  getLaterDate,
  parseNumber,
  RANGES,
  type LocalDate,
  type Medication,
  type RecordWrite,
} from '@evenweek/domain';

import { getErrorMessage, getErrors, type FormResult } from '@/features/forms/formResult';
import { createMedication, type MedicationSetup } from '@/features/medication/createMedication';
import { parseSchedule, type ScheduleValues } from '@/features/medication/medicineForm';

import { createEndWrites } from './medicationActions';

export interface RegimenValues extends ScheduleValues {
  amount: string;
  startDate: LocalDate;
}
export type Regimen = Pick<MedicationSetup, 'schedule' | 'doseMg' | 'startDate'>;

export function parseRegimen(values: RegimenValues): FormResult<RegimenValues, Regimen> {
  const schedule = parseSchedule(values);
  const dose = parseNumber(values.amount, RANGES.doseMg);
  if (!schedule.isValid || !dose.isValid)
    return { isValid: false, errors: { ...getErrors(schedule), amount: getErrorMessage(dose) } };
  return {
    isValid: true,
    value: { schedule: schedule.value, doseMg: dose.value, startDate: values.startDate },
  };
}

/** Nothing before `today` becomes due, even when the start is back-dated. */
export function createSwitchedMedication(setup: MedicationSetup, today: LocalDate): Medication {
  return { ...createMedication(setup), scheduleStartDate: getLaterDate(setup.startDate, today) };
}

/** Ends every active medication and starts the new one. */
export function createSwitchWrites(
  medications: readonly Medication[],
  setup: MedicationSetup,
  today: LocalDate,
): RecordWrite[] {
  return [
    ...createEndWrites(medications, setup.startDate < today ? setup.startDate : today),
    createSave('medication', createSwitchedMedication(setup, today)),
  ];
}
