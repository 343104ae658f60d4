import { execFileSync } from 'node:child_process';

import { sql } from 'drizzle-orm';
import { expect, inject, test } from 'vitest';

import { connectToDatabase } from './connection';

/** Blocks the event loop until the backend has ended, so the pool does not yet know that its connection is lost. */
function terminateBackendSync(processId) {
  const script = `
    const client = new (require('pg').Client)(process.argv[1]);
    client.connect().then(() => client.query('select pg_terminate_backend(${processId}, 5000)')).then(() => client.end());`;
  execFileSync(process.execPath, ['--eval', script, inject('databaseUrl')]);
}

test('a transaction that cannot begin returns its connection to the pool', async () => {
  const { database, close } = connectToDatabase(inject('databaseUrl'));
  const { rows } = await database.execute(sql`select pg_backend_pid() as pid`);
  terminateBackendSync(rows[0].pid);

  await expect(database.transaction(async () => undefined)).rejects.toThrow();

  // Closing waits for every connection to be returned.
  await expect(close()).resolves.toBeUndefined();
});
