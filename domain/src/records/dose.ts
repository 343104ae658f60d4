import { z } from 'zod';

import { INGREDIENTS, ROUTES } from '../dose/medicines';
import { INJECTION_SITES } from '../dose/sites';
import { RANGES } from '../quantities';
import {
  createNumberSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
  nameSchema,
  noteSchema,
  recordIdSchema,
  weekdaySchema,
} from './fields';

export const FREQUENCIES = ['weekly', 'daily', 'interval'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const DOSE_SOURCES = ['app', 'widget', 'watch', 'voice', 'reminder', 'import'] as const;
export type DoseSource = (typeof DOSE_SOURCES)[number];

export const medicationSchema = z.object({
  id: recordIdSchema,
  /** The id of an entry in MEDICINE_PRODUCTS; null for a medicine that the member named. */
  productId: nameSchema.nullable(),
  name: nameSchema,
  ingredient: z.enum(INGREDIENTS),
  route: z.enum(ROUTES),
  halfLifeHours: createNumberSchema(RANGES.halfLifeHours),
  /** The amount entered at set-up; the current amount until a dose is logged. */
  initialDoseMg: createNumberSchema(RANGES.doseMg),
  frequency: z.enum(FREQUENCIES),
  /** Applies when frequency is weekly. 0 is Sunday. */
  shotWeekday: weekdaySchema,
  /** Applies when frequency is interval. */
  intervalDays: createNumberSchema(RANGES.intervalDays),
  doseTime: localTimeSchema,
  startDate: localDateSchema,
  /** No dose is due before this date: the day of set-up, of a schedule change or of resuming. */
  scheduleStartDate: localDateSchema,
  pausedDate: localDateSchema.nullable(),
  endDate: localDateSchema.nullable(),
  createdAtMs: instantSchema,
});
export type Medication = z.infer<typeof medicationSchema>;

export const titrationStepSchema = z.object({
  id: recordIdSchema,
  medicationId: recordIdSchema,
  doseMg: createNumberSchema(RANGES.doseMg),
  startDate: localDateSchema,
});
export type TitrationStep = z.infer<typeof titrationStepSchema>;

export const doseLogSchema = z.object({
  id: recordIdSchema,
  medicationId: recordIdSchema,
  takenAtMs: instantSchema,
  localDate: localDateSchema,
  /** The date of the scheduled dose that this log fills. */
  scheduledDate: localDateSchema,
  doseMg: createNumberSchema(RANGES.doseMg),
  site: z.enum(INJECTION_SITES).nullable(),
  note: noteSchema,
  source: z.enum(DOSE_SOURCES),
});
export type DoseLog = z.infer<typeof doseLogSchema>;
