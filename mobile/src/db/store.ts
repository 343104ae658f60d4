import {
  createRevision,
  describeIssues,
  getRecordKey,
  RECORD_SCHEMAS,
  splitIntoBatches,
  type RecordChange,
  type RecordType,
  type RecordWrite,
} from '@evenweek/domain';
import { sql } from 'drizzle-orm';

import type { SqlConnection } from '@/services/core/types';

import { createEmitter } from '../createEmitter';
import { createRequiredContext } from '../createRequiredContext';
import { serializeConnection, type Database, type SerializedDatabase } from './database';
import { migrateDatabase } from './migrateDatabase';
import { readRecords, readRevisions, STATEMENT_ROW_COUNT, storeChanges } from './recordRows';
import { outbox } from './tables/local';

/** What a change affected: a record type, the outbox, or a local value. */
export type Topic = RecordType | 'outbox' | `value:${string}`;

export interface StoreEvent {
  topics: ReadonlySet<Topic>;
  /** True when this device wrote records, which now wait in the outbox. */
  isLocalWrite: boolean;
}

type WriteFactory = (transaction: Database) => Promise<readonly RecordWrite[]>;

/** One account's local data. */
export interface Store extends SerializedDatabase {
  /**
   * Validates and stores `writes` with their outbox entries in one transaction, and returns the
   * writes that undo them. Pass a function to read and write in that same transaction.
   */
  writeRecords: (writes: readonly RecordWrite[] | WriteFactory) => Promise<RecordWrite[]>;
  subscribe: (listener: (event: StoreEvent) => void) => () => void;
  notify: (topics: Iterable<Topic>) => void;
}

export interface StoreDependencies {
  getNowMs: () => number;
  createUuid: () => string;
}

function validateWrite(write: RecordWrite): RecordWrite {
  if (write.data === null) return write;
  const result = RECORD_SCHEMAS[write.type].safeParse(write.data);
  if (!result.success)
    throw new Error(`Invalid ${write.type} record. ${describeIssues(result.error)}`);
  return { ...write, data: result.data };
}

async function addToOutbox(transaction: Database, changes: readonly RecordChange[]): Promise<void> {
  for (const batch of splitIntoBatches(changes, STATEMENT_ROW_COUNT)) {
    await transaction
      .insert(outbox)
      .values(batch.map(({ type, id, revision }) => ({ type, id, revision })))
      .onConflictDoUpdate({
        target: [outbox.id, outbox.type],
        set: { revision: sql`excluded.revision`, rejectionReason: null },
      });
  }
}

async function applyWrites(
  transaction: Database,
  allWrites: readonly RecordWrite[],
  { getNowMs, createUuid }: StoreDependencies,
): Promise<RecordWrite[]> {
  const writes = [
    ...new Map(allWrites.map((write) => [getRecordKey(write), validateWrite(write)])).values(),
  ];
  const storedRevisions = await readRevisions(transaction, writes);
  const storedRecords = await readRecords(
    transaction,
    writes.filter((write) => storedRevisions.has(getRecordKey(write))),
  );
  const uuid = createUuid();
  const changes = writes.map((write) => ({
    ...write,
    revision: createRevision(storedRevisions.get(getRecordKey(write)), getNowMs(), uuid),
  }));
  await storeChanges(transaction, changes, storedRevisions);
  await addToOutbox(transaction, changes);
  return writes.map((write) => ({
    ...write,
    data: storedRecords.get(getRecordKey(write)) ?? null,
  }));
}

export async function openStore(
  connection: SqlConnection,
  dependencies: StoreDependencies,
): Promise<Store> {
  const database = serializeConnection(connection);
  await migrateDatabase(database);
  const { subscribe, emit } = createEmitter<StoreEvent>();

  return {
    ...database,
    async writeRecords(writes) {
      const undoWrites = await database.runTransaction(async (transaction) =>
        applyWrites(
          transaction,
          typeof writes === 'function' ? await writes(transaction) : writes,
          dependencies,
        ),
      );
      if (undoWrites.length > 0)
        emit({
          topics: new Set<Topic>([...undoWrites.map((write) => write.type), 'outbox']),
          isLocalWrite: true,
        });
      return undoWrites;
    },
    subscribe,
    notify: (topics) => emit({ topics: new Set(topics), isLocalWrite: false }),
  };
}

export const [StoreContext, useStore] = createRequiredContext<Store>('StoreContext');
