import path from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { SERVER_DIRECTORY } from '../paths';

const MIGRATION_LOCK_ID = 1;

/** Applies pending migrations. An advisory lock serialises replicas that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: path.join(SERVER_DIRECTORY, 'migrations') });
  } finally {
    await client.end();
  }
}
