import { DAY_MS } from '@evenweek/domain';
import { and, eq, exists, lt, sql } from 'drizzle-orm';

import { mealLogs } from '../../db/tables/meal';
import { photos } from '../../db/tables/photos';
import type { CoreDependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';

export const PHOTO_URL_PREFIX = '/media/';

/** Long enough for a draft, an Undo, or a phone that uploads a photo and then stays offline. */
export const UNUSED_PHOTO_RETENTION_MS = 30 * DAY_MS;
/** Bounds the storage of one account: over a year of photographing every meal. */
const MAX_PHOTO_COUNT_PER_MEMBER = 2000;

/** Returns the URL of the stored photo, relative to the server. */
export async function storePhoto(
  { database, getNowMs }: CoreDependencies,
  userId: string,
  jpeg: Buffer,
): Promise<string> {
  if ((await database.$count(photos, eq(photos.userId, userId))) >= MAX_PHOTO_COUNT_PER_MEMBER) {
    throw new ApiError(
      413,
      'photo_quota_exceeded',
      `The account has reached its limit of ${MAX_PHOTO_COUNT_PER_MEMBER} photos`,
    );
  }
  const [photo] = await database
    .insert(photos)
    .values({ userId, jpeg, referencedAtMs: getNowMs() })
    .returning({ id: photos.id });
  if (!photo) throw new Error('The insert into photos returned no row');
  return `${PHOTO_URL_PREFIX}${photo.id}`;
}

/** Throws 404 for another member's photo as for a missing one, so that ids cannot be probed. */
export async function readPhoto(
  { database }: CoreDependencies,
  userId: string,
  photoId: string,
): Promise<Buffer> {
  const [photo] = await database
    .select({ jpeg: photos.jpeg })
    .from(photos)
    .where(and(eq(photos.id, photoId), eq(photos.userId, userId)));
  if (!photo) throw new ApiError(404, 'not_found', 'The member has no photo with this id');
  return photo.jpeg;
}

/** Deletes the photos that no meal has referred to for `UNUSED_PHOTO_RETENTION_MS`. */
export async function deleteUnusedPhotos({ database, getNowMs }: CoreDependencies): Promise<void> {
  const nowMs = getNowMs();
  const referringMeals = database
    .select({ id: mealLogs.id })
    .from(mealLogs)
    .where(
      and(
        eq(mealLogs.userId, photos.userId),
        eq(mealLogs.photoUrl, sql`${PHOTO_URL_PREFIX} || ${photos.id}::text`),
      ),
    );
  await database
    .update(photos)
    .set({ referencedAtMs: nowMs })
    .where(and(lt(photos.referencedAtMs, nowMs - DAY_MS), exists(referringMeals)));
  await database.delete(photos).where(lt(photos.referencedAtMs, nowMs - UNUSED_PHOTO_RETENTION_MS));
}
