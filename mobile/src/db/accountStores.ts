import { randomUUID } from 'expo-crypto';

import type { Sqlite } from '@/services/core/types';

import { openStore, type Store } from './store';

// Each account has its own file, so one member's unsent changes can never reach another's account.
const storesByAccountId = new Map<string, Promise<Store>>();

function getFileName(accountId: string): string {
  return `${accountId}.db`;
}

/** Opens the account's store once. Screens and background tasks share it. */
export function openAccountStore(sqlite: Sqlite, accountId: string): Promise<Store> {
  let store = storesByAccountId.get(accountId);
  if (!store) {
    store = sqlite
      .openDatabase(getFileName(accountId))
      .then((connection) =>
        openStore(connection, { getNowMs: () => Date.now(), createUuid: randomUUID }),
      );
    storesByAccountId.set(accountId, store);
    // The caller receives the failure; the next call tries again.
    store.catch(() => storesByAccountId.delete(accountId));
  }
  return store;
}

export async function deleteAccountStore(sqlite: Sqlite, accountId: string): Promise<void> {
  const store = await openAccountStore(sqlite, accountId);
  storesByAccountId.delete(accountId);
  await store.close();
  await sqlite.deleteDatabase(getFileName(accountId));
}
