import { catalogueSchema, describeIssues, type Catalogue } from '@evenweek/domain';

import type { ApiClient } from '@/api/client';
import type { Database } from '@/db/database';
import { readLocalValue, writeLocalValue, type LocalValue } from '@/db/localValues';
import type { Store } from '@/db/store';
import { useLocalQuery } from '@/db/useLocalQuery';

import bundledCatalogue from './catalogue.generated.json';

/** A test validates it, which saves doing so at every launch. */
const BUNDLED_CATALOGUE = bundledCatalogue as Catalogue;

/** Validated on every read, since an earlier version of the app may have written it. */
const DOWNLOADED_CATALOGUE: LocalValue<unknown> = { key: 'catalogue', defaultValue: null };

/** Returns the last valid download, or else the catalogue bundled with the app. */
export async function readCatalogue(db: Database): Promise<Catalogue> {
  const download = await readLocalValue(db, DOWNLOADED_CATALOGUE);
  if (download === null) return BUNDLED_CATALOGUE;
  return catalogueSchema.safeParse(download).data ?? BUNDLED_CATALOGUE;
}

export function useCatalogue(): Catalogue | undefined {
  return useLocalQuery({
    key: ['catalogue'],
    topics: [`value:${DOWNLOADED_CATALOGUE.key}`],
    read: readCatalogue,
  });
}

/** Stores the server's catalogue unless it is `currentVersion`. Rejects, and stores nothing, if it is invalid. */
export async function downloadCatalogue(
  api: ApiClient,
  store: Store,
  currentVersion: string,
): Promise<void> {
  const response = await api.request<unknown>({
    url: '/catalogue.json',
    headers: { 'If-None-Match': `"${currentVersion}"` },
    validateStatus: (status) => status === 200 || status === 304,
  });
  if (response.status === 304) return;
  const result = catalogueSchema.safeParse(response.data);
  if (!result.success) throw new Error(`Invalid catalogue. ${describeIssues(result.error)}`);
  await writeLocalValue(store, DOWNLOADED_CATALOGUE, result.data);
}
