import {
  getRecordKey,
  RECORD_TYPES,
  selectNewerChanges,
  type RecordChange,
} from '@evenweek/domain';
import { inArray } from 'drizzle-orm';

import type { Database } from '@/db/database';
import {
  readLocalValue,
  upsertLocalValue,
  writeLocalValue,
  type LocalValue,
} from '@/db/localValues';
import { readRevisions, storeChanges } from '@/db/recordRows';
import type { Store, Topic } from '@/db/store';
import { outbox } from '@/db/tables/local';

import type { ChangePage, SyncTransport } from './transport';

/** A version with a new record type has a new key, so it pulls again what the last version skipped. */
const SYNC_CURSOR: LocalValue<number> = {
  key: `syncCursor:${RECORD_TYPES.length}`,
  defaultValue: 0,
};

/** False until this device has received everything that the account held at sign-in. */
export const HAS_PULLED: LocalValue<boolean> = { key: 'hasPulled', defaultValue: false };

/** Removes the outbox entries of local edits that `changes` replaced. */
async function removeSupersededEntries(
  transaction: Database,
  changes: readonly RecordChange[],
): Promise<void> {
  const entries = await transaction
    .select()
    .from(outbox)
    .where(
      inArray(
        outbox.id,
        changes.map((change) => change.id),
      ),
    );
  const changedKeys = new Set(changes.map(getRecordKey));
  const positions = entries
    .filter((entry) => changedKeys.has(getRecordKey(entry)))
    .map((entry) => entry.position);
  if (positions.length > 0)
    await transaction.delete(outbox).where(inArray(outbox.position, positions));
}

async function applyPage(transaction: Database, page: ChangePage): Promise<RecordChange[]> {
  // A newer server can send record types that this version has no table for.
  const knownChanges = page.changes.filter((change) => RECORD_TYPES.includes(change.type));
  const storedRevisions = await readRevisions(transaction, knownChanges);
  const changes = selectNewerChanges(knownChanges, storedRevisions);
  await storeChanges(transaction, changes, storedRevisions);
  const replacedChanges = changes.filter((change) => storedRevisions.has(getRecordKey(change)));
  if (replacedChanges.length > 0) await removeSupersededEntries(transaction, replacedChanges);
  await upsertLocalValue(transaction, SYNC_CURSOR, page.cursor);
  return changes;
}

/** Pulls every page after the stored cursor. Each page commits together with its cursor. */
export async function pullChanges(store: Store, transport: SyncTransport): Promise<void> {
  const topics = new Set<Topic>();
  let request: Promise<ChangePage> | null = transport.pull(
    await readLocalValue(store.db, SYNC_CURSOR),
  );
  try {
    while (request) {
      const page: ChangePage = await request;
      if (page.changes.length === 0) break;
      // The next page downloads while this one is stored. Its failure is thrown when it is awaited.
      request = page.hasMore ? transport.pull(page.cursor) : null;
      request?.catch(() => undefined);
      const changes = await store.runTransaction((transaction) => applyPage(transaction, page));
      for (const change of changes) topics.add(change.type);
    }
  } finally {
    if (topics.size > 0) store.notify([...topics, 'outbox']);
  }
  if (!(await readLocalValue(store.db, HAS_PULLED))) await writeLocalValue(store, HAS_PULLED, true);
}
