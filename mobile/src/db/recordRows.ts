import {
  getRecordKey,
  groupByRecordType,
  splitIntoBatches,
  type AnyRecord,
  type RecordChange,
  type RecordType,
} from '@evenweek/domain';
import { inArray, sql } from 'drizzle-orm';

import type { Database } from './database';
import { RECORD_TABLES, type RecordTable } from './recordTables';
import { recordRevisions } from './tables/local';

/** A statement is built in one task, so a larger one would hold up the screen during a long sync. */
export const STATEMENT_ROW_COUNT = 250;

export interface RecordKey {
  type: RecordType;
  id: string;
}

/** Returns the stored revision of each of `keys`, by record key. */
export async function readRevisions(
  db: Database,
  keys: readonly RecordKey[],
): Promise<Map<string, string>> {
  const revisionsByKey = new Map<string, string>();
  for (const batch of splitIntoBatches(keys, STATEMENT_ROW_COUNT)) {
    const rows = await db
      .select()
      .from(recordRevisions)
      .where(
        inArray(
          recordRevisions.id,
          batch.map((key) => key.id),
        ),
      );
    for (const row of rows) revisionsByKey.set(getRecordKey(row), row.revision);
  }
  return revisionsByKey;
}

/** Returns the content of each of `keys` that is not deleted, by record key. */
export async function readRecords(
  db: Database,
  keys: readonly RecordKey[],
): Promise<Map<string, AnyRecord>> {
  const recordsByKey = new Map<string, AnyRecord>();
  for (const [type, typeKeys] of groupByRecordType(keys)) {
    const table: RecordTable = RECORD_TABLES[type];
    for (const batch of splitIntoBatches(typeKeys, STATEMENT_ROW_COUNT)) {
      const records = (await db
        .select()
        .from(table)
        .where(
          inArray(
            table.id,
            batch.map((key) => key.id),
          ),
        )) as AnyRecord[];
      for (const record of records) recordsByKey.set(getRecordKey({ type, id: record.id }), record);
    }
  }
  return recordsByKey;
}

/** Stores the content and revision of `changes`, which hold at most one change for each record. */
export async function storeChanges(
  transaction: Database,
  changes: readonly RecordChange[],
  storedRevisions: ReadonlyMap<string, string>,
): Promise<void> {
  for (const [type, typeChanges] of groupByRecordType(changes)) {
    const table: RecordTable = RECORD_TABLES[type];
    for (const batch of splitIntoBatches(typeChanges, STATEMENT_ROW_COUNT)) {
      const storedIds = batch
        .filter((change) => storedRevisions.has(getRecordKey(change)))
        .map((change) => change.id);
      if (storedIds.length > 0) await transaction.delete(table).where(inArray(table.id, storedIds));
      const records = batch.flatMap((change) => change.data ?? []);
      if (records.length > 0) await transaction.insert(table).values(records);
      await transaction
        .insert(recordRevisions)
        .values(batch.map(({ id, revision }) => ({ type, id, revision })))
        .onConflictDoUpdate({
          target: [recordRevisions.id, recordRevisions.type],
          set: { revision: sql`excluded.revision` },
        });
    }
  }
}
