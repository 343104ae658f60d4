import { doublePrecision, index, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { defineInstant, defineLocalDate, defineRecordKey } from '../columns';

export const waterLogs = pgTable(
  'water_logs',
  {
    ...defineRecordKey(),
    atMs: defineInstant().notNull(),
    localDate: defineLocalDate().notNull(),
    ml: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.localDate),
  ],
);
