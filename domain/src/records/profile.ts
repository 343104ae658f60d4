import { z } from 'zod';

import { CUISINES, DIETS } from '../food';
import { LENGTH_UNITS, RANGES, VOLUME_UNITS, WEIGHT_UNITS } from '../quantities';
import { isValidTimeZone } from '../time';
import { createNumberSchema, instantSchema, nameSchema } from './fields';

export const SEXES = ['female', 'male', 'unspecified'] as const;
export type Sex = (typeof SEXES)[number];

export const profileSchema = z.object({
  id: z.literal('profile'),
  sex: z.enum(SEXES),
  birthYear: z.int().min(1900).max(2200),
  heightCm: createNumberSchema(RANGES.heightCm),
  goalWeightKg: createNumberSchema(RANGES.weightKg),
  cycleTracking: z.boolean(),
  /** Confirmed by the member. Suspends the energy deficit, the goal weight and gentle days. */
  isPregnantOrBreastfeeding: z.boolean(),
  /** A clinician set the protein target, so protein nudges are off. */
  hasProteinLimit: z.boolean(),
  /** A clinician set the water target, so water nudges are off. */
  hasFluidLimit: z.boolean(),
  weightUnit: z.enum(WEIGHT_UNITS),
  lengthUnit: z.enum(LENGTH_UNITS),
  volumeUnit: z.enum(VOLUME_UNITS),
  timeZone: z.string().max(64).refine(isValidTimeZone, 'Must be an IANA time zone'),
  /** ISO 3166-1 alpha-2 code; selects the emergency numbers. */
  region: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  disclaimerAcceptedAtMs: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The member's own targets, or a clinician's limits. A null field uses the computed target. */
export const targetOverridesSchema = z.object({
  id: z.literal('targetOverrides'),
  proteinG: createNumberSchema(RANGES.proteinLimitG).nullable(),
  fibreG: createNumberSchema(RANGES.fibreTargetG).nullable(),
  waterMl: createNumberSchema(RANGES.fluidLimitMl).nullable(),
});
export type TargetOverrides = z.infer<typeof targetOverridesSchema>;

export const MAX_FOOD_TERM_COUNT = 50;

export const preferencesSchema = z.object({
  id: z.literal('preferences'),
  cuisines: z.array(z.enum(CUISINES)).max(CUISINES.length),
  /** Allergen ids, and any other allergy as the member typed it. */
  allergies: z.array(nameSchema).max(MAX_FOOD_TERM_COUNT),
  dislikes: z.array(nameSchema).max(MAX_FOOD_TERM_COUNT),
  diet: z.enum(DIETS),
  mealsPerDay: z.int().min(2).max(5),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_TARGET_OVERRIDES: TargetOverrides = {
  id: 'targetOverrides',
  proteinG: null,
  fibreG: null,
  waterMl: null,
};
export const DEFAULT_PREFERENCES: Preferences = {
  id: 'preferences',
  cuisines: [],
  allergies: [],
  dislikes: [],
  diet: 'any',
  mealsPerDay: 4,
};
