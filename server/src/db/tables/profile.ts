import {
  DIETS,
  LENGTH_UNITS,
  SEXES,
  VOLUME_UNITS,
  WEIGHT_UNITS,
  type Cuisine,
} from '@evenweek/domain';
import {
  boolean,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import { defineInstant, defineRecordKey } from '../columns';

export const profiles = pgTable(
  'profiles',
  {
    ...defineRecordKey<'profile'>(),
    sex: text({ enum: SEXES }).notNull(),
    birthYear: integer().notNull(),
    heightCm: doublePrecision().notNull(),
    goalWeightKg: doublePrecision().notNull(),
    cycleTracking: boolean().notNull(),
    isPregnantOrBreastfeeding: boolean().notNull(),
    hasProteinLimit: boolean().notNull(),
    hasFluidLimit: boolean().notNull(),
    weightUnit: text({ enum: WEIGHT_UNITS }).notNull(),
    lengthUnit: text({ enum: LENGTH_UNITS }).notNull(),
    volumeUnit: text({ enum: VOLUME_UNITS }).notNull(),
    timeZone: text().notNull(),
    region: text(),
    disclaimerAcceptedAtMs: defineInstant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const targetOverrides = pgTable(
  'target_overrides',
  {
    ...defineRecordKey<'targetOverrides'>(),
    proteinG: integer(),
    fibreG: integer(),
    waterMl: doublePrecision(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const preferences = pgTable(
  'preferences',
  {
    ...defineRecordKey<'preferences'>(),
    cuisines: jsonb().$type<Cuisine[]>().notNull(),
    allergies: jsonb().$type<string[]>().notNull(),
    dislikes: jsonb().$type<string[]>().notNull(),
    diet: text({ enum: DIETS }).notNull(),
    mealsPerDay: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
