import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './types';

export const MAX_CACHED_STATEMENT_COUNT = 64;

async function readRows(statement: SQLiteStatement, params: SqlValue[]): Promise<unknown[][]> {
  try {
    const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
    return await result.getAllAsync();
  } catch (error) {
    await statement.finalizeAsync();
    throw error;
  }
}

/** Reuses prepared statements, which saves two calls to the native module on each execution. */
export function createCachingConnection(
  database: Pick<SQLiteDatabase, 'prepareAsync' | 'closeAsync'>,
): SqlConnection {
  // Least recently used first. A statement has one cursor, so it leaves the map while it runs.
  const idleStatementsBySql = new Map<string, SQLiteStatement>();

  function takeStatement(sql: string): SQLiteStatement | undefined {
    const statement = idleStatementsBySql.get(sql);
    idleStatementsBySql.delete(sql);
    return statement;
  }

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idleStatementsBySql.has(sql)) return statement.finalizeAsync();
    idleStatementsBySql.set(sql, statement);
    const [oldestSql = sql] = idleStatementsBySql.keys();
    if (idleStatementsBySql.size > MAX_CACHED_STATEMENT_COUNT)
      await takeStatement(oldestSql)?.finalizeAsync();
  }

  return {
    async executeSql(sql, params) {
      const statement = takeStatement(sql) ?? (await database.prepareAsync(sql));
      const rows = await readRows(statement, params);
      await releaseStatement(sql, statement);
      return rows;
    },
    async close() {
      for (const sql of [...idleStatementsBySql.keys()]) await takeStatement(sql)?.finalizeAsync();
      await database.closeAsync();
    },
  };
}
