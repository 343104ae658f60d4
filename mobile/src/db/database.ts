import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/services/core/types';

export type Database = SqliteRemoteDatabase;

export interface SerializedDatabase {
  /** For reads. Using it inside `runTransaction` deadlocks; use the callback's argument there. */
  db: Database;
  runTransaction: <Result>(run: (transaction: Database) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

function createDrizzle(executeSql: SqlConnection['executeSql']): Database {
  return drizzle(
    async (sql, params, method) => {
      if (method === 'get')
        throw new Error('get() is not supported; use limit(1) and take the first row');
      return { rows: await executeSql(sql, params) };
    },
    // No batch callback. The two-argument overload ignores the casing option.
    undefined,
    { casing: 'snake_case' },
  );
}

/**
 * Runs each write and transaction alone and in order, so that no read sees an uncommitted write.
 * The reads between two writes run concurrently.
 */
export function serializeConnection(connection: SqlConnection): SerializedDatabase {
  const transactionDb = createDrizzle(connection.executeSql);
  let lastWrite: Promise<unknown> = Promise.resolve();
  const pendingReads = new Set<Promise<unknown>>();

  function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    const result = Promise.allSettled([lastWrite, ...pendingReads]).then(write);
    lastWrite = result;
    return result;
  }

  function enqueueRead<Result>(read: () => Promise<Result>): Promise<Result> {
    const result: Promise<Result> = lastWrite
      .then(read, read)
      .finally(() => pendingReads.delete(result));
    pendingReads.add(result);
    return result;
  }

  return {
    db: createDrizzle((sql, params) => {
      const enqueue = sql.startsWith('select ') ? enqueueRead : enqueueWrite;
      return enqueue(() => connection.executeSql(sql, params));
    }),
    runTransaction: (run) =>
      enqueueWrite(() =>
        transactionDb.transaction(() => run(transactionDb), { behavior: 'immediate' }),
      ),
    close: () => enqueueWrite(connection.close),
  };
}
