import { randomUUID } from 'node:crypto';

import {
  createRevision,
  getRecordKey,
  RECORD_TYPES,
  selectNewerChanges,
  type RecordChange,
  type RecordWrite,
} from '@evenweek/domain';
import { and, eq, sql } from 'drizzle-orm';

import { tryCommitChanges } from './commitStatement';
import { createAccountDeletedError } from '../auth/members';
import type { Database } from '../db/connection';
import { definePreparedStatement } from '../db/preparedStatement';
import { users } from '../db/tables/accounts';
import { recordRevisions } from '../db/tables/sync';
import type { CoreDependencies } from '../dependencies';

interface SyncState {
  lastSequence: number;
  /** By record key. */
  storedRevisions: Map<string, string>;
}

/** Locks the user's row until `transaction` ends, which makes every other writer of the user's records wait. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw createAccountDeletedError();
}

// A lateral subquery with a limit is always one primary key lookup for each id. For `id = any(...)`
// the planner can choose the sequence index, and then reads the user's whole history.
const getSyncStateStatement = definePreparedStatement((database) => {
  const stored = database
    .select({
      type: recordRevisions.type,
      id: recordRevisions.id,
      revision: recordRevisions.revision,
    })
    .from(recordRevisions)
    .where(and(eq(recordRevisions.userId, users.id), eq(recordRevisions.id, sql`requested.id`)))
    .limit(RECORD_TYPES.length)
    .as('stored');
  return database
    .select({
      lastSequence: users.syncSequence,
      record: { type: stored.type, id: stored.id, revision: stored.revision },
    })
    .from(users)
    .leftJoin(sql`unnest(${sql.placeholder('ids')}::text[]) as requested(id)`, sql`true`)
    .leftJoinLateral(stored, sql`true`)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('read_sync_state');
});

async function readSyncState(
  database: Database,
  userId: string,
  ids: readonly string[],
): Promise<SyncState> {
  const rows = await getSyncStateStatement(database).execute({ userId, ids });
  if (!rows[0]) throw createAccountDeletedError();
  const records = rows.flatMap(({ record }) => record ?? []);
  return {
    lastSequence: rows[0].lastSequence,
    storedRevisions: new Map(records.map((record) => [getRecordKey(record), record.revision])),
  };
}

/** Returns the stored revision, by record key, of every record and tombstone that has one of `ids`. */
export async function readRevisions(
  database: Database,
  userId: string,
  ids: readonly string[],
): Promise<Map<string, string>> {
  return (await readSyncState(database, userId, ids)).storedRevisions;
}

/** Uses optimistic concurrency: if another write commits between the read and the commit, both run again. */
async function commitChanges(
  database: Database,
  userId: string,
  ids: readonly string[],
  createChanges: (storedRevisions: ReadonlyMap<string, string>) => readonly RecordChange[],
): Promise<void> {
  if (ids.length === 0) return;
  for (;;) {
    const { lastSequence, storedRevisions } = await readSyncState(database, userId, ids);
    const changes = selectNewerChanges(createChanges(storedRevisions), storedRevisions);
    if (changes.length === 0) return;
    if (await tryCommitChanges(database, userId, lastSequence, changes)) return;
  }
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
