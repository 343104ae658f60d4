import { MEASUREMENT_TYPES, SYMPTOMS } from '@evenweek/domain';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const symptomLogs = sqliteTable(
  'symptom_logs',
  {
    id: text().primaryKey(),
    atMs: integer().notNull(),
    localDate: text().notNull(),
    symptom: text({ enum: SYMPTOMS }).notNull(),
    severity: integer().notNull(),
    note: text(),
  },
  (table) => [index('symptom_logs_local_date').on(table.localDate)],
);

export const measurements = sqliteTable(
  'measurements',
  {
    id: text().primaryKey(),
    localDate: text().notNull(),
    createdAtMs: integer().notNull(),
    type: text({ enum: MEASUREMENT_TYPES }).notNull(),
    value: real().notNull(),
  },
  (table) => [index('measurements_type_local_date').on(table.type, table.localDate)],
);

export const reports = sqliteTable('reports', {
  id: text().primaryKey(),
  month: text().notNull(),
  createdAtMs: integer().notNull(),
});
