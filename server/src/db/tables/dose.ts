import { DOSE_SOURCES, FREQUENCIES, INGREDIENTS, INJECTION_SITES, ROUTES } from '@evenweek/domain';
import { doublePrecision, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineInstant, defineLocalDate, defineRecordKey } from '../columns';

export const medications = pgTable(
  'medications',
  {
    ...defineRecordKey(),
    productId: text(),
    name: text().notNull(),
    ingredient: text({ enum: INGREDIENTS }).notNull(),
    route: text({ enum: ROUTES }).notNull(),
    halfLifeHours: doublePrecision().notNull(),
    initialDoseMg: doublePrecision().notNull(),
    frequency: text({ enum: FREQUENCIES }).notNull(),
    shotWeekday: integer().notNull(),
    intervalDays: integer().notNull(),
    doseTime: text().notNull(),
    startDate: defineLocalDate().notNull(),
    scheduleStartDate: defineLocalDate().notNull(),
    pausedDate: defineLocalDate(),
    endDate: defineLocalDate(),
    createdAtMs: defineInstant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const titrationSteps = pgTable(
  'titration_steps',
  {
    ...defineRecordKey(),
    medicationId: text().notNull(),
    doseMg: doublePrecision().notNull(),
    startDate: defineLocalDate().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const doseLogs = pgTable(
  'dose_logs',
  {
    ...defineRecordKey(),
    medicationId: text().notNull(),
    takenAtMs: defineInstant().notNull(),
    localDate: defineLocalDate().notNull(),
    scheduledDate: defineLocalDate().notNull(),
    doseMg: doublePrecision().notNull(),
    site: text({ enum: INJECTION_SITES }),
    note: text(),
    source: text({ enum: DOSE_SOURCES }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.takenAtMs),
    index().on(table.userId, table.localDate),
  ],
);
