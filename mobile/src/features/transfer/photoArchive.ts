import type { MealLog } from '@evenweek/domain';
import { Zip, ZipPassThrough } from 'fflate';
import { z } from 'zod';

import { ApiError, type ApiClient } from '@/api/client';
import type { Database } from '@/db/database';
import { readLocalValue } from '@/db/localValues';
import { mealLogs } from '@/db/tables/meal';
import { getLocalPhotoValue, listLocalPhotoIds } from '@/features/meals/photos/localPhotos';
import type { AppendBytes } from '@/services/files/types';

export type PhotographedMeal = Pick<MealLog, 'id' | 'localDate' | 'title' | 'photoUrl'>;

interface PhotoSources {
  db: Database;
  api: ApiClient;
  signal: AbortSignal;
}

interface PhotoArchiveOptions extends PhotoSources {
  meals: readonly PhotographedMeal[];
  onProgress: (completedCount: number) => void;
}

const MAX_FILE_TITLE_LENGTH = 50;

/** Returns the meals that have a photo on the server or on this device, oldest first. */
export async function listPhotographedMeals(db: Database): Promise<PhotographedMeal[]> {
  const localPhotoIds = new Set(await listLocalPhotoIds(db));
  const { id, localDate, title, photoUrl, eatenAtMs } = mealLogs;
  const meals = await db
    .select({ id, localDate, title, photoUrl })
    .from(mealLogs)
    .orderBy(eatenAtMs);
  return meals.filter((meal) => meal.photoUrl !== null || localPhotoIds.has(meal.id));
}

/** Returns null if neither the device nor the server has the photo, as after an import into a new account. */
async function readPhotoBytes(
  { db, api, signal }: PhotoSources,
  { id, photoUrl }: PhotographedMeal,
): Promise<Uint8Array | null> {
  const jpegBase64 = await readLocalValue(db, getLocalPhotoValue(id));
  if (jpegBase64) return Uint8Array.from(atob(jpegBase64), (character) => character.charCodeAt(0));
  // `photoUrl` can come from an imported file, so only its id is used: the token must reach only our server.
  const photoId = z.guid().safeParse(photoUrl?.split('/').at(-1)).data;
  if (!photoId) return null;
  try {
    const url = `/media/${photoId}`;
    const { data } = await api.request<ArrayBuffer>({ url, responseType: 'arraybuffer', signal });
    return new Uint8Array(data);
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
}

/** `index` makes the name unique. The title loses every character that a file system could interpret. */
function createFileName({ localDate, title }: PhotographedMeal, index: number): string {
  const words = title.slice(0, MAX_FILE_TITLE_LENGTH).match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${[localDate, String(index + 1).padStart(4, '0'), ...words].join('-')}.jpg`;
}

/**
 * Streams a ZIP archive to `appendBytes`, with one photo in memory at a time. Returns the number of
 * photos that were not found.
 */
export async function writePhotoArchive(
  { meals, onProgress, ...sources }: PhotoArchiveOptions,
  appendBytes: AppendBytes,
): Promise<number> {
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    appendBytes(chunk);
  });
  let missingCount = 0;
  for (const [index, meal] of meals.entries()) {
    const bytes = await readPhotoBytes(sources, meal);
    if (sources.signal.aborted) throw new Error('The photo export was aborted');
    if (bytes) {
      const entry = new ZipPassThrough(createFileName(meal, index));
      archive.add(entry);
      entry.push(bytes, true);
    } else missingCount += 1;
    onProgress(index + 1);
  }
  archive.end();
  return missingCount;
}
