import { RECORD_TYPES } from '@evenweek/domain';
import { bigint, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineRecordKey } from '../columns';

/** The latest revision of every record. A revision with no row in the record's table is a tombstone. */
export const recordRevisions = pgTable(
  'record_revisions',
  {
    ...defineRecordKey(),
    type: text({ enum: RECORD_TYPES }).notNull(),
    revision: text().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.type] }),
    index().on(table.userId, table.sequence),
  ],
);
