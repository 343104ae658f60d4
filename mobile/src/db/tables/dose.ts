import { DOSE_SOURCES, FREQUENCIES, INGREDIENTS, INJECTION_SITES, ROUTES } from '@evenweek/domain';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const medications = sqliteTable('medications', {
  id: text().primaryKey(),
  productId: text(),
  name: text().notNull(),
  ingredient: text({ enum: INGREDIENTS }).notNull(),
  route: text({ enum: ROUTES }).notNull(),
  halfLifeHours: real().notNull(),
  initialDoseMg: real().notNull(),
  frequency: text({ enum: FREQUENCIES }).notNull(),
  shotWeekday: integer().notNull(),
  intervalDays: integer().notNull(),
  doseTime: text().notNull(),
  startDate: text().notNull(),
  scheduleStartDate: text().notNull(),
  pausedDate: text(),
  endDate: text(),
  createdAtMs: integer().notNull(),
});

export const titrationSteps = sqliteTable('titration_steps', {
  id: text().primaryKey(),
  medicationId: text().notNull(),
  doseMg: real().notNull(),
  startDate: text().notNull(),
});

export const doseLogs = sqliteTable(
  'dose_logs',
  {
    id: text().primaryKey(),
    medicationId: text().notNull(),
    takenAtMs: integer().notNull(),
    localDate: text().notNull(),
    scheduledDate: text().notNull(),
    doseMg: real().notNull(),
    site: text({ enum: INJECTION_SITES }),
    note: text(),
    source: text({ enum: DOSE_SOURCES }).notNull(),
  },
  (table) => [
    index('dose_logs_taken_at_ms').on(table.takenAtMs),
    index('dose_logs_local_date').on(table.localDate),
  ],
);
