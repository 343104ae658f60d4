import { eq, like } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { LocalValue } from '@/db/localValues';
import type { Store } from '@/db/store';
import { localValues } from '@/db/tables/local';

// Photos are kept in the account's database, so that they go when its other data does.
const KEY_PREFIX = 'mealPhoto:';

/** This device's copy of a meal's photo, as base64 JPEG. */
export function getLocalPhotoValue(mealLogId: string): LocalValue<string | null> {
  return { key: `${KEY_PREFIX}${mealLogId}`, defaultValue: null };
}

/** Returns the ids of the meals and drafts that have a photo on this device. */
export async function listLocalPhotoIds(db: Database): Promise<string[]> {
  const rows = await db
    .select({ key: localValues.key })
    .from(localValues)
    .where(like(localValues.key, `${KEY_PREFIX}%`));
  return rows.map(({ key }) => key.slice(KEY_PREFIX.length));
}

export async function deleteLocalPhoto(store: Store, mealLogId: string): Promise<void> {
  const { key } = getLocalPhotoValue(mealLogId);
  await store.db.delete(localValues).where(eq(localValues.key, key));
  store.notify([`value:${key}`]);
}
