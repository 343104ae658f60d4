import { sql } from 'drizzle-orm';

import type { SerializedDatabase } from './database';
import generated from './migrations/migrations';

const MIGRATIONS: readonly string[] = Object.values(generated.migrations);

/** Applies the pending `migrations` in one transaction. SQLite's user_version counts the applied ones. */
export async function migrateDatabase(
  database: SerializedDatabase,
  migrations = MIGRATIONS,
): Promise<void> {
  const [versionRow] = await database.db.values<[number]>(sql`pragma user_version`);
  const pendingMigrations = migrations.slice(versionRow?.[0] ?? 0);
  if (pendingMigrations.length === 0) return;
  await database.runTransaction(async (transaction) => {
    const statements = pendingMigrations.flatMap((migration) =>
      migration.split('--> statement-breakpoint'),
    );
    for (const statement of statements) await transaction.run(sql.raw(statement));
    await transaction.run(sql.raw(`pragma user_version = ${migrations.length}`));
  });
}
