import { randomUUID } from 'node:crypto';

import {
  createRevision,
  getRecordKey,
  groupByRecordType,
  selectNewerChanges,
  type RecordChange,
  type RecordWrite,
} from '@evenweek/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { createAccountDeletedError } from '../auth/members';
import type { Database } from '../db/connection';
import { RECORD_TABLES, type RecordTable } from '../db/recordTables';
import { users } from '../db/tables/accounts';
import { recordRevisions } from '../db/tables/sync';
import type { CoreDependencies } from '../dependencies';

/**
 * Locks the user's row until `transaction` ends, and returns the last sequence number. The lock
 * makes sequence order equal commit order, so a pull cannot skip a row that commits late.
 */
export async function lockUser(transaction: Database, userId: string): Promise<number> {
  const [user] = await transaction
    .select({ syncSequence: users.syncSequence })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw createAccountDeletedError();
  return user.syncSequence;
}

/** Returns the stored revision, by record key, of every record and tombstone that has one of `ids`. */
export async function readRevisions(
  database: Database,
  userId: string,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const rows = await database
    .select({
      type: recordRevisions.type,
      id: recordRevisions.id,
      revision: recordRevisions.revision,
    })
    .from(recordRevisions)
    .where(and(eq(recordRevisions.userId, userId), inArray(recordRevisions.id, [...ids])));
  return new Map(rows.map((row) => [getRecordKey(row), row.revision]));
}

async function replaceRows(
  transaction: Database,
  userId: string,
  changes: readonly RecordChange[],
  storedRevisions: ReadonlyMap<string, string>,
): Promise<void> {
  for (const [type, typeChanges] of groupByRecordType(changes)) {
    const table: RecordTable = RECORD_TABLES[type];
    const storedIds = typeChanges
      .filter((change) => storedRevisions.has(getRecordKey(change)))
      .map((change) => change.id);
    if (storedIds.length > 0)
      await transaction
        .delete(table)
        .where(and(eq(table.userId, userId), inArray(table.id, storedIds)));
    const rows = typeChanges.flatMap(({ data }) => (data ? [{ ...data, userId }] : []));
    if (rows.length > 0) await transaction.insert(table).values(rows);
  }
}

async function commitChanges(
  database: Database,
  userId: string,
  ids: readonly string[],
  createChanges: (storedRevisions: ReadonlyMap<string, string>) => readonly RecordChange[],
): Promise<void> {
  if (ids.length === 0) return;
  await database.transaction(async (transaction) => {
    const lastSequence = await lockUser(transaction, userId);
    const storedRevisions = await readRevisions(transaction, userId, ids);
    const changes = selectNewerChanges(createChanges(storedRevisions), storedRevisions);
    if (changes.length === 0) return;
    await replaceRows(transaction, userId, changes, storedRevisions);
    await transaction
      .insert(recordRevisions)
      .values(
        changes.map(({ type, id, revision }, index) => ({
          userId,
          type,
          id,
          revision,
          sequence: lastSequence + index + 1,
        })),
      )
      .onConflictDoUpdate({
        target: [recordRevisions.userId, recordRevisions.id, recordRevisions.type],
        set: { revision: sql`excluded.revision`, sequence: sql`excluded.sequence` },
      });
    await transaction
      .update(users)
      .set({ syncSequence: lastSequence + changes.length })
      .where(eq(users.id, userId));
  });
}

/** Stores each of a device's `changes` whose revision is newer than the stored one. */
export function storeChanges(
  database: Database,
  userId: string,
  changes: readonly RecordChange[],
): Promise<void> {
  return commitChanges(
    database,
    userId,
    changes.map((change) => change.id),
    () => changes,
  );
}

/** Writes records on the server's behalf, at most 1,000, and one for each record. Devices receive them in their next pull. */
export function writeRecords(
  { database, getNowMs }: CoreDependencies,
  userId: string,
  writes: readonly RecordWrite[],
): Promise<void> {
  return commitChanges(
    database,
    userId,
    writes.map((write) => write.id),
    (storedRevisions) =>
      writes.map((write) => ({
        ...write,
        revision: createRevision(
          storedRevisions.get(getRecordKey(write)),
          getNowMs(),
          randomUUID(),
        ),
      })),
  );
}
