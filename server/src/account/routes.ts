import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { deleteAccount } from './deleteAccount';
import { memberSchema } from '../auth/members';
import { requireMember } from '../auth/sessions';
import { ERROR_RESPONSES } from '../http/errors';
import { revokeAppleToken } from '../oauth/revokeAppleToken';

const deletionSchema = z.object({
  isAppleRevocationFailed: z
    .boolean()
    .describe('True if the member must remove the app from their Apple Account themselves'),
});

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

  app.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account and everything stored for it',
        description:
          'Afterwards every token of the account is answered with 401 `account_deleted`, also on a repeat of this request.',
        response: { 200: deletionSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ member, log }) => {
      const revocation = await revokeAppleToken(app.dependencies, member.id, log);
      await deleteAccount(app.dependencies, member);
      return { isAppleRevocationFailed: revocation === 'failed' };
    },
  );
};
