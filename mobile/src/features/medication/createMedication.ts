import { DEFAULT_HALF_LIFE_HOURS, type LocalDate, type Medication } from '@evenweek/domain';

import type { Medicine, ScheduleSettings } from './medicineForm';

export interface MedicationSetup {
  id: string;
  medicine: Medicine;
  schedule: ScheduleSettings;
  doseMg: number;
  startDate: LocalDate;
  nowMs: number;
}

export function createMedication({
  id,
  medicine,
  schedule,
  doseMg,
  startDate,
  nowMs,
}: MedicationSetup): Medication {
  return {
    id,
    ...medicine,
    ...schedule,
    halfLifeHours: DEFAULT_HALF_LIFE_HOURS[medicine.ingredient],
    initialDoseMg: doseMg,
    startDate,
    scheduleStartDate: startDate,
    pausedDate: null,
    endDate: null,
    createdAtMs: nowMs,
  };
}
