import {
  getRecordKey,
  MAX_PUSH_BYTE_COUNT,
  MAX_PUSH_CHANGE_COUNT,
  type RecordChange,
} from '@evenweek/domain';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { readRecords } from '@/db/recordRows';
import type { Store } from '@/db/store';
import { outbox } from '@/db/tables/local';

import type { Rejection, SyncTransport } from './transport';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8; the remainder allows for the envelope. */
const MAX_BATCH_JSON_LENGTH = MAX_PUSH_BYTE_COUNT / 4;

async function hasQueuedEntries(db: Database): Promise<boolean> {
  const entries = await db
    .select({ position: outbox.position })
    .from(outbox)
    .where(isNull(outbox.rejectionReason))
    .limit(1);
  return entries.length > 0;
}

async function readBatch(transaction: Database): Promise<RecordChange[]> {
  const entries = await transaction
    .select()
    .from(outbox)
    .where(isNull(outbox.rejectionReason))
    .orderBy(outbox.position)
    .limit(MAX_PUSH_CHANGE_COUNT);
  const recordsByKey = await readRecords(transaction, entries);
  const batch: RecordChange[] = [];
  let jsonLength = 0;
  for (const { type, id, revision } of entries) {
    const change = {
      type,
      id,
      revision,
      data: recordsByKey.get(getRecordKey({ type, id })) ?? null,
    };
    jsonLength += JSON.stringify(change).length;
    if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}

/** An entry is matched with its revision, so one that was edited during the request stays queued. */
async function acknowledgeBatch(
  transaction: Database,
  batch: readonly RecordChange[],
  rejections: readonly Rejection[],
): Promise<void> {
  const entryVersion = sql`${outbox.type} || '/' || ${outbox.id} || '/' || ${outbox.revision}`;
  const getVersion = (change: Omit<Rejection, 'reason'>): string =>
    `${getRecordKey(change)}/${change.revision}`;
  for (const rejection of rejections) {
    await transaction
      .update(outbox)
      .set({ rejectionReason: rejection.reason })
      .where(eq(entryVersion, getVersion(rejection)));
  }
  await transaction
    .delete(outbox)
    .where(and(isNull(outbox.rejectionReason), inArray(entryVersion, batch.map(getVersion))));
}

/** Sends the outbox in batches until only rejected entries remain. */
export async function pushOutbox(store: Store, transport: SyncTransport): Promise<void> {
  // The check is a plain read: a transaction would delay the screens' queries on every sync.
  while (await hasQueuedEntries(store.db)) {
    const batch = await store.runTransaction(readBatch);
    const rejections = await transport.push(batch);
    await store.runTransaction((transaction) => acknowledgeBatch(transaction, batch, rejections));
    store.notify(['outbox']);
  }
}
