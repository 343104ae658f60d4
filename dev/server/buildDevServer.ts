import { createDevMailer, generateDevSignInCode } from './devMailer';
import { createBillingFakes } from './fakes/billing';
import { createMealFakes } from './fakes/meals';
import { buildServer } from '../../server/src/buildServer';
import { connectToDatabase } from '../../server/src/db/connection';
import { createDependencies } from '../../server/src/dependencies';
import type { Environment } from '../../server/src/environment';
import { allowBrowserRequests } from '../../server/test/allowBrowserRequests';

const DEV_REQUEST_LIMIT = 100_000;

/** Builds the real server with the dev mailer, the fakes and high rate limits. `databaseUrl` must be migrated. */
export function buildDevServer(
  databaseUrl: string,
  environment: Environment,
): ReturnType<typeof buildServer> {
  const { database, close } = connectToDatabase(databaseUrl);
  const dependencies = createDependencies(
    environment,
    database,
    createDevMailer({ database, getNowMs: Date.now }),
  );
  const app = buildServer(
    {
      ...dependencies,
      ...createBillingFakes(dependencies),
      ...createMealFakes(dependencies),
      generateSignInCode: generateDevSignInCode,
      rateLimits: {
        addressRequestsPerMinute: DEV_REQUEST_LIMIT,
        memberRequestsPerMinute: DEV_REQUEST_LIMIT,
        codesPerHour: DEV_REQUEST_LIMIT,
        codesPerDay: DEV_REQUEST_LIMIT,
      },
    },
    { logger: { level: 'warn' } },
  );
  allowBrowserRequests(app);
  app.addHook('onClose', close);
  return app;
}
