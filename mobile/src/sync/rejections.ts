import { getRecordKey, type AnyRecord, type RecordType } from '@evenweek/domain';
import { isNotNull } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { readRecords } from '@/db/recordRows';
import type { Store } from '@/db/store';
import { outbox } from '@/db/tables/local';

export interface RejectedChange {
  key: string;
  type: RecordType;
  record: AnyRecord | null;
}

export async function readRejectedChanges(db: Database): Promise<RejectedChange[]> {
  const entries = await db
    .select()
    .from(outbox)
    .where(isNotNull(outbox.rejectionReason))
    .orderBy(outbox.position);
  const recordsByKey = await readRecords(db, entries);
  return entries.map((entry) => ({
    key: getRecordKey(entry),
    type: entry.type,
    record: recordsByKey.get(getRecordKey(entry)) ?? null,
  }));
}

/** Puts the rejected changes back in the queue for the next push. */
export async function requeueRejectedChanges(store: Store): Promise<void> {
  await store.db.update(outbox).set({ rejectionReason: null });
  store.notify(['outbox']);
}
