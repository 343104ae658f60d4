import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from './types';

export const expoSqlite: Sqlite = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    // Deleted health data is overwritten, not left in free pages.
    await database.execAsync('pragma journal_mode = wal; pragma secure_delete = on');
    return {
      async executeSql(sql, params) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: deleteDatabaseAsync,
};
