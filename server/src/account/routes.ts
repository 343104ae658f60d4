import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { memberSchema } from '../auth/members';
import { requireMember } from '../auth/sessions';
import { ERROR_RESPONSES } from '../http/errors';

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  requireMember(app);

  app.get(
    '/account',
    {
      schema: {
        summary: 'Get the signed-in account',
        response: { 200: memberSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => request.member,
  );
};
