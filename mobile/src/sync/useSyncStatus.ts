import { count } from 'drizzle-orm';
import { useSyncExternalStore } from 'react';

import type { Database } from '@/db/database';
import { outbox } from '@/db/tables/local';
import { useLocalQuery } from '@/db/useLocalQuery';

import { useSync } from './syncEngine';

export interface OutboxCounts {
  /** Includes the rejected changes. */
  unsentCount: number;
  rejectedCount: number;
}

const EMPTY_OUTBOX: OutboxCounts = { unsentCount: 0, rejectedCount: 0 };

async function readOutboxCounts(db: Database): Promise<OutboxCounts> {
  const [counts] = await db
    .select({ unsentCount: count(), rejectedCount: count(outbox.rejectionReason) })
    .from(outbox);
  return counts ?? EMPTY_OUTBOX;
}

export function useHasSyncFailed(): boolean {
  const sync = useSync();
  return useSyncExternalStore(sync.subscribe, sync.getHasFailed);
}

export function useOutboxCounts(): OutboxCounts {
  return (
    useLocalQuery({ key: ['outboxCounts'], topics: ['outbox'], read: readOutboxCounts }) ??
    EMPTY_OUTBOX
  );
}
