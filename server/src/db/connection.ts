import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** A connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface DatabaseConnection {
  database: Database;
  close: () => Promise<void>;
}

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export function connectToDatabase(databaseUrl: string): DatabaseConnection {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  // A lost connection emits 'error', which ends the process unless it has a listener. The query in
  // progress rejects separately, and the pool replaces the connection.
  const ignoreConnectionError = (): void => undefined;
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  const database: Database = drizzle(pool, DRIZZLE_CONFIG);
  // Drizzle's own pool transaction never releases its client when BEGIN fails, so each lost
  // connection would shrink the pool for good.
  database.transaction = async (run, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(run, config);
    } finally {
      client.release();
    }
  };
  return { database, close: () => pool.end() };
}
