import { DAY_MS, emailSchema, HOUR_MS, signInCodeSchema } from '@evenweek/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { findOrCreateMember } from './members';
import { createSession, deleteSession, getBearerToken, sessionSchema } from './sessions';
import { createSignInMail, redeemSignInCode, storeSignInCode } from './signInCodes';
import { ApiError, ERROR_RESPONSES, redactError } from '../http/errors';
import { enforceRateLimit, limitByAddress } from '../http/rateLimit';

export const authRoutes: FastifyPluginAsyncZod = async (app) => {
  const { dependencies } = app;

  app.post(
    '/auth/code',
    {
      onRequest: limitByAddress,
      schema: {
        summary: 'Email a sign-in code',
        body: z.object({ email: emailSchema }),
        response: { 204: z.undefined(), ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const { email } = request.body;
      await enforceRateLimit(dependencies, reply, {
        key: `code ${email}`,
        maximumCount: dependencies.rateLimits.codesPerHour,
        windowMs: HOUR_MS,
      });
      await enforceRateLimit(dependencies, reply, {
        key: `daily code ${email}`,
        maximumCount: dependencies.rateLimits.codesPerDay,
        windowMs: DAY_MS,
      });
      const code = dependencies.generateSignInCode(email);
      await storeSignInCode(dependencies, email, code);
      try {
        await dependencies.mailer.sendMail(createSignInMail(email, code));
      } catch (error) {
        request.log.error(redactError(error), 'Sending the sign-in code failed');
        throw new ApiError(503, 'mail_unavailable', 'The SMTP server did not accept the message');
      }
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      onRequest: limitByAddress,
      schema: {
        summary: 'Exchange a sign-in code for a session',
        body: z.object({ email: emailSchema, code: signInCodeSchema }),
        response: { 200: sessionSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const { email, code } = request.body;
      if (!(await redeemSignInCode(dependencies, email, code)))
        throw new ApiError(401, 'invalid_code', 'The code is wrong or has expired');
      return createSession(dependencies, await findOrCreateMember(dependencies, email));
    },
  );

  app.post(
    '/auth/sign-out',
    {
      schema: {
        summary: 'End the session of the bearer token',
        security: [{ bearerToken: [] }],
        response: { 204: z.undefined(), ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      await deleteSession(dependencies, getBearerToken(request));
      return reply.code(204).send();
    },
  );
};
