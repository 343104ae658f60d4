import { createSave, DAY_MS } from '@evenweek/domain';

import { hasErrorCode, type ApiClient, type ResponseBody } from '@/api/client';
import { readLocalValue } from '@/db/localValues';
import type { Store } from '@/db/store';
import type { Photos } from '@/services/photos/types';

import { deleteLocalPhoto, getLocalPhotoValue, listLocalPhotoIds } from './localPhotos';
import { MEAL_DRAFT } from '../mealDraft';
import { readMealLog } from '../queries';

const UPLOAD_TIMEOUT_MS = 60_000;
/** An uploaded photo stays on the phone this long, for use offline. */
const LOCAL_COPY_RETENTION_MS = 30 * DAY_MS;

export interface UploadDependencies {
  store: Store;
  api: ApiClient;
  photos: Photos;
}

/** Uploads this device's photo of a meal or draft, and returns its URL. */
export async function uploadLocalPhoto(
  { store, api, photos }: UploadDependencies,
  mealLogId: string,
): Promise<string> {
  const jpegBase64 = await readLocalValue(store.db, getLocalPhotoValue(mealLogId));
  if (jpegBase64 === null) throw new Error(`Meal ${mealLogId} has no local photo`);
  const response = await photos.sendAsForm(jpegBase64, (form) =>
    api.request<ResponseBody<'/media', 'post'>>({
      method: 'post',
      url: '/media',
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    }),
  );
  return response.data.url;
}

/** A photo that the server cannot read stays on the phone, and must not block those after it. */
function skipRefusedPhoto(error: unknown): null {
  if (hasErrorCode(error, 'invalid_image')) return null;
  throw error;
}

/** Uploads the photo of each saved meal that has no `photoUrl` yet. */
export async function uploadPendingPhotos(dependencies: UploadDependencies): Promise<void> {
  const { store } = dependencies;
  for (const id of await listLocalPhotoIds(store.db)) {
    if ((await readMealLog(store.db, id))?.photoUrl !== null) continue;
    const photoUrl = await uploadLocalPhoto(dependencies, id).catch(skipRefusedPhoto);
    if (photoUrl === null) continue;
    await store.writeRecords(async (transaction) => {
      // The meal can be edited or deleted, or lose its photo, during the upload.
      const mealLog = await readMealLog(transaction, id);
      const hasPhoto = (await listLocalPhotoIds(transaction)).includes(id);
      return mealLog && hasPhoto ? [createSave('mealLog', { ...mealLog, photoUrl })] : [];
    });
  }
}

/** Deletes the photos of deleted meals, and old copies of uploaded ones. Undo needs the former until the app restarts. */
export async function pruneLocalPhotos(store: Store, nowMs: number): Promise<void> {
  const ids = await listLocalPhotoIds(store.db);
  const draft = await readLocalValue(store.db, MEAL_DRAFT);
  for (const id of ids) {
    const mealLog = await readMealLog(store.db, id);
    const isNeeded = mealLog
      ? mealLog.photoUrl === null || nowMs - mealLog.eatenAtMs < LOCAL_COPY_RETENTION_MS
      : id === draft?.id;
    if (!isNeeded) await deleteLocalPhoto(store, id);
  }
}
