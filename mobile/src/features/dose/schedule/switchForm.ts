import {
  createSave,
  parseNumber,
  RANGES,
  type LocalDate,
  type Medication,
  type RecordWrite,
} from '@evenweek/domain';

import { getErrorMessage, getErrors, type FormResult } from '@/features/forms/formResult';
import { createMedication, type MedicationSetup } from '@/features/medication/createMedication';
import { parseSchedule, type ScheduleValues } from '@/features/medication/medicineForm';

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

/** Ends every active medication and starts the new one. Nothing before `today` becomes due. */
export function createSwitchWrites(
  medications: readonly Medication[],
  setup: MedicationSetup,
  today: LocalDate,
): RecordWrite[] {
  const isBackDated = setup.startDate < today;
  const endDate = isBackDated ? setup.startDate : today;
  return [
    ...medications
      .filter((medication) => medication.endDate === null)
      .map((medication) => createSave('medication', { ...medication, endDate })),
    createSave('medication', {
      ...createMedication(setup),
      scheduleStartDate: isBackDated ? today : setup.startDate,
    }),
  ];
}
