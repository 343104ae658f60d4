import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

import { migrateDatabase } from '../src/db/migrateDatabase';

/** Returns DATABASE_URL, or the local PostgreSQL server's address, with its database replaced by `databaseName`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(
    process.env.DATABASE_URL ??
      `postgres://${process.env.PGUSER ?? userInfo().username}@localhost:5432`,
  );
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the maintenance database of the server that `databaseUrl` addresses. */
async function runMaintenanceQuery(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(
    new URL('/postgres', databaseUrl).href + new URL(databaseUrl).search,
  );
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0)
    await runMaintenanceQuery(databaseUrl, `create database ${pg.escapeIdentifier(databaseName)}`);
}

export interface TemporaryDatabase {
  databaseUrl: string;
  drop: () => Promise<void>;
}

export async function createEmptyDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `evenweek_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabaseIfMissing(databaseUrl);
  return {
    databaseUrl,
    async drop() {
      await runMaintenanceQuery(databaseUrl, `drop database ${databaseName} with (force)`);
    },
  };
}

export async function createMigratedDatabase(): Promise<TemporaryDatabase> {
  const temporaryDatabase = await createEmptyDatabase();
  await migrateDatabase(temporaryDatabase.databaseUrl);
  return temporaryDatabase;
}
