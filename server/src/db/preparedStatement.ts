import type { Database } from './connection';

/** Returns a getter that calls `prepare` once for each pool or transaction, so that the SQL is not rebuilt on each request. */
export function definePreparedStatement<Statement>(
  prepare: (database: Database) => Statement,
): (database: Database) => Statement {
  const statementsByDatabase = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statementsByDatabase.get(database) ?? prepare(database);
    statementsByDatabase.set(database, statement);
    return statement;
  };
}
