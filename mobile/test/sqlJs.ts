import initSqlJs, { type Database } from 'sql.js';

import type { Sqlite } from '../src/services/core/types';

export interface MemorySqlite extends Sqlite {
  listFileNames: () => string[];
}

const sqlJsModule = initSqlJs();

/** Real SQLite in memory. A database outlives its connections, as a file does. */
export function createMemorySqlite(): MemorySqlite {
  const databasesByFileName = new Map<string, Database>();
  return {
    async openDatabase(fileName) {
      const database = databasesByFileName.get(fileName) ?? new (await sqlJsModule).Database();
      databasesByFileName.set(fileName, database);
      return {
        executeSql: async (sql, params) => database.exec(sql, params)[0]?.values ?? [],
        close: async () => undefined,
      };
    },
    async deleteDatabase(fileName) {
      databasesByFileName.delete(fileName);
    },
    listFileNames: () => [...databasesByFileName.keys()],
  };
}
