import { catalogueSchema, type Catalogue } from '@evenweek/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ERROR_RESPONSES } from '../http/errors';

export const catalogueRoutes: FastifyPluginAsyncZod = async (app) => {
  let loadedCatalogue: Catalogue | undefined;

  app.get(
    '/catalogue.json',
    {
      schema: {
        summary: 'Get the meal catalogue',
        description: 'The ETag is the quoted version.',
        headers: z.object({ 'if-none-match': z.string().optional() }),
        response: {
          200: catalogueSchema.meta({ id: 'Catalogue' }),
          304: z.null().describe('The version in If-None-Match is current'),
          ...ERROR_RESPONSES,
        },
      },
    },
    async (request, reply) => {
      loadedCatalogue ??= await app.dependencies.loadCatalogue();
      const entityTag = `"${loadedCatalogue.version}"`;
      reply.header('etag', entityTag).header('cache-control', 'public, no-cache');
      // A substring match also accepts a list, and the weak form that a compressing proxy produces.
      if (request.headers['if-none-match']?.includes(entityTag)) return reply.code(304).send(null);
      return loadedCatalogue;
    },
  );
};
