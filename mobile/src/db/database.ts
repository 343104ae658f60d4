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

/** Runs statements and transactions one at a time, so that no read sees an uncommitted write. */
export function serializeConnection(connection: SqlConnection): SerializedDatabase {
  const transactionDb = createDrizzle(connection.executeSql);
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task, task);
    queueTail = result;
    return result;
  }

  return {
    db: createDrizzle((sql, params) => enqueue(() => connection.executeSql(sql, params))),
    runTransaction: (run) =>
      enqueue(() => transactionDb.transaction(() => run(transactionDb), { behavior: 'immediate' })),
    close: () => enqueue(connection.close),
  };
}
