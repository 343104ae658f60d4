import type { MemoryItem } from '@evenweek/domain';
import { desc } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { memoryItems } from '@/db/tables/coach';
import { useLocalQuery } from '@/db/useLocalQuery';

/** Returns every item, newest first. */
export function readMemoryItems(db: Database): Promise<MemoryItem[]> {
  return db.select().from(memoryItems).orderBy(desc(memoryItems.createdAtMs));
}

export function useMemoryItems(): MemoryItem[] | undefined {
  return useLocalQuery({ key: ['memoryItems'], topics: ['memoryItem'], read: readMemoryItems });
}
