import {
  DIETS,
  LENGTH_UNITS,
  SEXES,
  VOLUME_UNITS,
  WEIGHT_UNITS,
  type Cuisine,
} from '@evenweek/domain';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const profiles = sqliteTable('profiles', {
  id: text().$type<'profile'>().primaryKey(),
  sex: text({ enum: SEXES }).notNull(),
  birthYear: integer().notNull(),
  heightCm: real().notNull(),
  goalWeightKg: real().notNull(),
  cycleTracking: integer({ mode: 'boolean' }).notNull(),
  isPregnantOrBreastfeeding: integer({ mode: 'boolean' }).notNull(),
  hasProteinLimit: integer({ mode: 'boolean' }).notNull(),
  hasFluidLimit: integer({ mode: 'boolean' }).notNull(),
  weightUnit: text({ enum: WEIGHT_UNITS }).notNull(),
  lengthUnit: text({ enum: LENGTH_UNITS }).notNull(),
  volumeUnit: text({ enum: VOLUME_UNITS }).notNull(),
  timeZone: text().notNull(),
  region: text(),
  disclaimerAcceptedAtMs: integer().notNull(),
});

export const targetOverrides = sqliteTable('target_overrides', {
  id: text().$type<'targetOverrides'>().primaryKey(),
  proteinG: integer(),
  fibreG: integer(),
  waterMl: real(),
});

export const preferences = sqliteTable('preferences', {
  id: text().$type<'preferences'>().primaryKey(),
  cuisines: text({ mode: 'json' }).$type<Cuisine[]>().notNull(),
  allergies: text({ mode: 'json' }).$type<string[]>().notNull(),
  dislikes: text({ mode: 'json' }).$type<string[]>().notNull(),
  diet: text({ enum: DIETS }).notNull(),
  mealsPerDay: integer().notNull(),
});
