import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createCachingConnection } from './cachingConnection';
import type { Sqlite } from './types';

export const expoSqlite: Sqlite = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    // Deleted health data is overwritten, not left in free pages.
    await database.execAsync('pragma journal_mode = wal; pragma secure_delete = on');
    return createCachingConnection(database);
  },
  deleteDatabase: deleteDatabaseAsync,
};
