import { sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ERROR_RESPONSES } from '../http/errors';

const capabilitiesSchema = z
  .object({
    canAnalyzePhotos: z.boolean(),
    canSignInWithApple: z.boolean(),
    canSignInWithGoogle: z.boolean(),
  })
  .meta({ id: 'Capabilities' });

export const statusRoutes: FastifyPluginAsyncZod = async (app) => {
  const { database, photoAnalyzer, identityProviders } = app.dependencies;

  app.get(
    '/health',
    {
      schema: {
        summary: 'Check the server and its database',
        response: { 200: z.object({ status: z.literal('ok') }), ...ERROR_RESPONSES },
      },
    },
    async () => {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );

  app.get(
    '/capabilities',
    {
      schema: {
        summary: 'List the optional features that are configured',
        response: { 200: capabilitiesSchema, ...ERROR_RESPONSES },
      },
    },
    async () => ({
      canAnalyzePhotos: photoAnalyzer !== null,
      canSignInWithApple: identityProviders.apple !== null,
      canSignInWithGoogle: identityProviders.google !== null,
    }),
  );
};
