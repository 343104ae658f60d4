import { RECORD_TYPES } from '@evenweek/domain';
import { integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

/** The latest revision of every record. A revision with no row in the record's table is a tombstone. */
export const recordRevisions = sqliteTable(
  'record_revisions',
  {
    id: text().notNull(),
    type: text({ enum: RECORD_TYPES }).notNull(),
    revision: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.type] })],
);

/** The records whose latest revision the server has not acknowledged. */
export const outbox = sqliteTable(
  'outbox',
  {
    /** Kept across later edits, so that a medication is sent before its doses. */
    position: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull(),
    type: text({ enum: RECORD_TYPES }).notNull(),
    revision: text().notNull(),
    rejectionReason: text(),
  },
  (table) => [uniqueIndex('outbox_record').on(table.id, table.type)],
);

/** Values that stay on this device: drafts, caches and the sync cursor. */
export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
