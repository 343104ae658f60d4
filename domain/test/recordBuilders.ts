import {
  getLocalDate,
  type DoseLog,
  type MealLog,
  type Measurement,
  type Medication,
  type Profile,
  type SymptomLog,
  type WaterLog,
} from '../src';

// Builders of valid records for tests in every package. Local dates default to the UTC date.

const DEFAULT_AT_MS = Date.parse('2027-01-11T09:00Z');
let recordCount = 0;

function createId(prefix: string): string {
  recordCount += 1;
  return `${prefix}-${recordCount}`;
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'profile',
    sex: 'female',
    birthYear: 1982,
    heightCm: 168,
    goalWeightKg: 75,
    cycleTracking: false,
    isPregnantOrBreastfeeding: false,
    hasProteinLimit: false,
    hasFluidLimit: false,
    weightUnit: 'kg',
    lengthUnit: 'cm',
    volumeUnit: 'ml',
    timeZone: 'UTC',
    region: 'GB',
    disclaimerAcceptedAtMs: DEFAULT_AT_MS,
    ...overrides,
  };
}

/** Mounjaro 5 mg, weekly on Monday at 09:00. */
export function buildMedication(overrides: Partial<Medication> = {}): Medication {
  return {
    id: 'medication',
    productId: 'mounjaro',
    name: 'Mounjaro',
    ingredient: 'tirzepatide',
    route: 'injection',
    halfLifeHours: 120,
    initialDoseMg: 5,
    frequency: 'weekly',
    shotWeekday: 1,
    intervalDays: 7,
    doseTime: '09:00',
    startDate: '2026-01-05',
    scheduleStartDate: '2026-01-05',
    pausedDate: null,
    endDate: null,
    createdAtMs: 0,
    ...overrides,
  };
}

export function buildDoseLog({
  takenAtMs = DEFAULT_AT_MS,
  ...overrides
}: Partial<DoseLog> = {}): DoseLog {
  const localDate = overrides.localDate ?? getLocalDate(takenAtMs, 'UTC');
  return {
    id: createId('dose'),
    medicationId: 'medication',
    takenAtMs,
    localDate,
    scheduledDate: localDate,
    doseMg: 5,
    site: 'abd_left',
    note: null,
    source: 'app',
    ...overrides,
  };
}

export function buildMealLog({
  eatenAtMs = DEFAULT_AT_MS,
  proteinG = 20,
  fibreG = 4,
  kcal = 300,
  ...overrides
}: Partial<MealLog> = {}): MealLog {
  const items = [{ name: 'Chicken salad', grams: 250, proteinG, fibreG, kcal }];
  return {
    id: createId('meal'),
    eatenAtMs,
    localDate: getLocalDate(eatenAtMs, 'UTC'),
    title: 'Chicken salad',
    source: 'text',
    photoUrl: null,
    mealId: null,
    items,
    proteinG,
    fibreG,
    kcal,
    ...overrides,
  };
}

export function buildWaterLog({
  atMs = DEFAULT_AT_MS,
  ...overrides
}: Partial<WaterLog> = {}): WaterLog {
  return {
    id: createId('water'),
    atMs,
    localDate: getLocalDate(atMs, 'UTC'),
    ml: 250,
    ...overrides,
  };
}

export function buildSymptomLog({
  atMs = DEFAULT_AT_MS,
  ...overrides
}: Partial<SymptomLog> = {}): SymptomLog {
  return {
    id: createId('symptom'),
    atMs,
    localDate: getLocalDate(atMs, 'UTC'),
    symptom: 'nausea',
    severity: 1,
    note: null,
    ...overrides,
  };
}

export function buildMeasurement({
  createdAtMs = DEFAULT_AT_MS,
  ...overrides
}: Partial<Measurement> = {}): Measurement {
  return {
    id: createId('measurement'),
    localDate: getLocalDate(createdAtMs, 'UTC'),
    createdAtMs,
    type: 'weight_kg',
    value: 90,
    ...overrides,
  };
}
