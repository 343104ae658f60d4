import { buildDevServer } from '../../dev/server/buildDevServer';
import { createMigratedDatabase } from '../../server/test/databases';

// A child process of startApi: the dev server on a free port and a temporary database.
const { databaseUrl, drop } = await createMigratedDatabase();
const app = buildDevServer(databaseUrl, process.env);
process.send?.(await app.listen({ host: '127.0.0.1', port: 0 }));

process.once('disconnect', async () => {
  await app.close();
  await drop();
  process.exit(0);
});
