import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { issueNonce } from './nonces';
import { providerCredentialSchema, signInWithProvider } from './signInWithProvider';
import { createSession, sessionSchema } from '../auth/sessions';
import { ERROR_RESPONSES } from '../http/errors';
import { limitByAddress } from '../http/rateLimit';

export const oauthRoutes: FastifyPluginAsyncZod = async (app) => {
  const { dependencies } = app;

  app.post(
    '/auth/nonce',
    {
      onRequest: limitByAddress,
      schema: {
        summary:
          'Issue the single-use nonce that an Apple or Google ID token must contain, unhashed',
        response: { 200: z.object({ nonce: z.string() }), ...ERROR_RESPONSES },
      },
    },
    async () => ({ nonce: await issueNonce(dependencies) }),
  );

  app.post(
    '/auth/oauth',
    {
      onRequest: limitByAddress,
      schema: {
        summary: 'Exchange an Apple or Google ID token for a session',
        body: providerCredentialSchema,
        response: { 200: sessionSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) =>
      createSession(dependencies, await signInWithProvider(dependencies, request.body)),
  );
};
