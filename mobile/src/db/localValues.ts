import { eq } from 'drizzle-orm';

import type { Database } from './database';
import type { Store } from './store';
import { localValues } from './tables/local';
import { useLocalQuery } from './useLocalQuery';

/** A JSON value that stays on this device. Define each one once, as a constant. */
export interface LocalValue<Value> {
  key: string;
  defaultValue: Value;
}

export async function readLocalValue<Value>(
  db: Database,
  { key, defaultValue }: LocalValue<Value>,
): Promise<Value> {
  const [row] = await db.select().from(localValues).where(eq(localValues.key, key));
  return row ? (row.value as Value) : defaultValue;
}

/** Writes without notifying queries. For use inside a transaction. */
export async function upsertLocalValue<Value>(
  db: Database,
  { key }: LocalValue<Value>,
  value: Value,
): Promise<void> {
  await db
    .insert(localValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: localValues.key, set: { value } });
}

export async function writeLocalValue<Value>(
  store: Store,
  localValue: LocalValue<Value>,
  value: Value,
): Promise<void> {
  await upsertLocalValue(store.db, localValue, value);
  store.notify([`value:${localValue.key}`]);
}

/** Returns undefined until the value is read. */
export function useLocalValue<Value>(localValue: LocalValue<Value>): Value | undefined {
  return useLocalQuery({
    key: ['localValue', localValue.key],
    topics: [`value:${localValue.key}`],
    read: (db) => readLocalValue(db, localValue),
  });
}
