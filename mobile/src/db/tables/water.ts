import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const waterLogs = sqliteTable(
  'water_logs',
  {
    id: text().primaryKey(),
    atMs: integer().notNull(),
    localDate: text().notNull(),
    ml: real().notNull(),
  },
  (table) => [index('water_logs_local_date').on(table.localDate)],
);
