import type { NumberRule } from './parseNumber';

/** The accepted range of each quantity, for forms and record schemas alike. */
export const RANGES = {
  doseMg: { minimum: 0.01, maximum: 100, unit: 'mg' },
  halfLifeHours: { minimum: 1, maximum: 1000, unit: 'hours' },
  intervalDays: { minimum: 2, maximum: 60, unit: 'days', isInteger: true },
  heightCm: { minimum: 100, maximum: 250, unit: 'cm' },
  weightKg: { minimum: 30, maximum: 400, unit: 'kg' },
  waistCm: { minimum: 40, maximum: 250, unit: 'cm' },
  strengthKg: { minimum: 0.5, maximum: 500, unit: 'kg' },
  steps: { minimum: 0, maximum: 150_000, unit: 'steps', isInteger: true },
  waterLogMl: { minimum: 10, maximum: 10_000, unit: 'ml' },
  foodGrams: { minimum: 0, maximum: 10_000, unit: 'g' },
  proteinTargetG: { minimum: 40, maximum: 250, unit: 'g', isInteger: true },
  fibreTargetG: { minimum: 10, maximum: 60, unit: 'g', isInteger: true },
  waterTargetMl: { minimum: 1000, maximum: 5000, unit: 'ml' },
  // A clinician's limit can be lower than a member's own target, for example in kidney disease.
  proteinLimitG: { minimum: 20, maximum: 250, unit: 'g', isInteger: true },
  fluidLimitMl: { minimum: 500, maximum: 5000, unit: 'ml' },
} as const satisfies Record<string, NumberRule>;

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_MEMORY_LENGTH = 280;
export const MAX_NAME_LENGTH = 120;
