import { migrateDatabase } from '../../server/src/db/migrateDatabase';
import { createDatabaseIfMissing, getDatabaseUrl } from '../../server/test/databases';
import { TEST_LOGIN_HELP } from '../testLogins';
import { buildDevServer } from './buildDevServer';
import { describeSpeechModel } from './describeSpeechModel';

const databaseUrl = process.env.DATABASE_URL ?? getDatabaseUrl('evenweek_dev');
const port = Number(process.env.PORT ?? 3000);

try {
  await createDatabaseIfMissing(databaseUrl);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(
    `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Start it, or set DATABASE_URL.`,
  );
  process.exit(1);
}
await migrateDatabase(databaseUrl);

const app = buildDevServer(databaseUrl, process.env);
// A phone reaches the server over the local network, so the default is every interface.
await app.listen({ host: process.env.HOST ?? '0.0.0.0', port });
console.log(
  `API: http://localhost:${port}\n${describeSpeechModel(app.dependencies)}\n${TEST_LOGIN_HELP}`,
);
