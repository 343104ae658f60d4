import { HOUR_MS } from '@evenweek/domain';
import closeWithGrace from 'close-with-grace';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { buildServer } from './buildServer';
import { connectToDatabase } from './db/connection';
import { deleteExpiredRows } from './db/deleteExpiredRows';
import { migrateDatabase } from './db/migrateDatabase';
import { createDependencies } from './dependencies';
import { parseEnvironment } from './environment';
import { redactError } from './http/errors';
import { createSmtpMailer } from './mail/mailer';
import { deleteUnusedPhotos } from './meals/photos/photoStore';

const SHUTDOWN_TIMEOUT_MS = 15_000;

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().default(3000),
  /** Comma-separated addresses or CIDR ranges of the reverse proxies whose X-Forwarded-For is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
});

/** Logs the route pattern, never the URL, headers or address of a request. */
function serializeRequest(request: FastifyRequest): Record<string, unknown> {
  return { method: request.method, route: request.routeOptions.url };
}

async function startServer(): Promise<void> {
  const settings = parseEnvironment(environmentSchema, process.env);
  const connection = connectToDatabase(settings.DATABASE_URL);
  const dependencies = createDependencies(
    process.env,
    connection.database,
    createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  );
  await migrateDatabase(settings.DATABASE_URL);

  const app = buildServer(dependencies, {
    logger: { serializers: { req: serializeRequest } },
    trustProxy: settings.TRUSTED_PROXIES ?? false,
  });
  const cleanupTimer = setInterval(() => {
    Promise.all([deleteExpiredRows(dependencies), deleteUnusedPhotos(dependencies)]).catch(
      (error: unknown) => app.log.error(redactError(error), 'Deleting expired rows failed'),
    );
  }, HOUR_MS);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
    if (error) app.log.fatal(redactError(error), 'Uncaught error');
    clearInterval(cleanupTimer);
    await app.close();
    await connection.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
