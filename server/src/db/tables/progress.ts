import { MEASUREMENT_TYPES, SYMPTOMS } from '@evenweek/domain';
import { doublePrecision, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineInstant, defineLocalDate, defineRecordKey } from '../columns';

export const symptomLogs = pgTable(
  'symptom_logs',
  {
    ...defineRecordKey(),
    atMs: defineInstant().notNull(),
    localDate: defineLocalDate().notNull(),
    symptom: text({ enum: SYMPTOMS }).notNull(),
    severity: integer().notNull(),
    note: text(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.localDate),
  ],
);

export const measurements = pgTable(
  'measurements',
  {
    ...defineRecordKey(),
    localDate: defineLocalDate().notNull(),
    createdAtMs: defineInstant().notNull(),
    type: text({ enum: MEASUREMENT_TYPES }).notNull(),
    value: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.type, table.localDate),
  ],
);

export const reports = pgTable(
  'reports',
  {
    ...defineRecordKey(),
    month: text().notNull(),
    createdAtMs: defineInstant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
