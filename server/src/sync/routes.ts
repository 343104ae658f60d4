import { MAX_PUSH_BYTE_COUNT, MAX_PUSH_CHANGE_COUNT } from '@evenweek/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import {
  pullRequestSchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from './schemas';
import { requireMember } from '../auth/sessions';
import { ApiError, ERROR_RESPONSES } from '../http/errors';

export const syncRoutes: FastifyPluginAsyncZod = async (app) => {
  const { database } = app.dependencies;
  requireMember(app);

  app.post(
    '/sync',
    {
      bodyLimit: MAX_PUSH_BYTE_COUNT,
      schema: {
        summary: 'Push local changes',
        body: pushRequestSchema,
        response: { 200: pushResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const { changes } = request.body;
      if (changes.length > MAX_PUSH_CHANGE_COUNT) {
        throw new ApiError(
          413,
          'payload_too_large',
          `changes has ${changes.length} entries; the limit is ${MAX_PUSH_CHANGE_COUNT}`,
        );
      }
      return { rejections: await pushChanges(database, request.member.id, changes) };
    },
  );

  app.get(
    '/sync',
    {
      schema: {
        summary: 'Pull the changes after a cursor',
        querystring: pullRequestSchema,
        response: { 200: pullResponseSchema, ...ERROR_RESPONSES },
      },
    },
    (request) => pullChanges(database, request.member.id, request.query.since),
  );
};
