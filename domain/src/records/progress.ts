import { z } from 'zod';

import { RANGES, type NumberRule } from '../quantities';
import { instantSchema, localDateSchema, noteSchema, recordIdSchema } from './fields';
import { SYMPTOMS } from '../symptoms/symptomNames';

/** The day since shot is not stored: it is derived from the doses, so it follows a back-dated dose. */
export const symptomLogSchema = z.object({
  id: recordIdSchema,
  atMs: instantSchema,
  localDate: localDateSchema,
  symptom: z.enum(SYMPTOMS),
  severity: z.int().min(1).max(3),
  note: noteSchema,
});
export type SymptomLog = z.infer<typeof symptomLogSchema>;

export const MEASUREMENT_TYPES = ['weight_kg', 'waist_cm', 'strength_kg', 'steps'] as const;
export type MeasurementType = (typeof MEASUREMENT_TYPES)[number];

export const MEASUREMENT_RANGES: Record<MeasurementType, NumberRule> = {
  weight_kg: RANGES.weightKg,
  waist_cm: RANGES.waistCm,
  strength_kg: RANGES.strengthKg,
  steps: RANGES.steps,
};

export const measurementSchema = z
  .object({
    id: recordIdSchema,
    localDate: localDateSchema,
    /** Orders measurements that share a date. */
    createdAtMs: instantSchema,
    type: z.enum(MEASUREMENT_TYPES),
    value: z.number(),
  })
  .refine(
    ({ type, value }) =>
      value >= MEASUREMENT_RANGES[type].minimum && value <= MEASUREMENT_RANGES[type].maximum,
    {
      path: ['value'],
      message: 'Must be within the range of the measurement type',
    },
  );
export type Measurement = z.infer<typeof measurementSchema>;

/** The id is the month. The PDF stays on the device that generated it. */
export const reportSchema = z.object({
  id: recordIdSchema,
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  createdAtMs: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;
