import { chatMessageSchema, createTextSchema, MAX_MESSAGE_LENGTH } from '@evenweek/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { answerMessage } from './answerMessage';
import { quotaSchema, readQuota } from './quota';
import { requireMember } from '../auth/sessions';
import { ERROR_RESPONSES, redactError } from '../http/errors';
import { limitByMember } from '../http/rateLimit';

const messageRequestSchema = z.object({
  id: z.guid().describe('Chosen by the client; repeating it returns the same reply'),
  text: createTextSchema(MAX_MESSAGE_LENGTH).trim().min(1, 'Must not be blank'),
});

const quotaResponseSchema = z.object({
  quota: quotaSchema.nullable().describe('Null for a subscriber'),
});

export const coachRoutes: FastifyPluginAsyncZod = async (app) => {
  requireMember(app);

  app.post(
    '/coach/messages',
    {
      onRequest: limitByMember,
      schema: {
        summary: 'Ask the coach',
        description:
          "Responds with 402 `quota_exceeded` after a free member's last counted message of the day.",
        body: messageRequestSchema,
        response: {
          200: quotaResponseSchema.extend({ reply: chatMessageSchema }),
          ...ERROR_RESPONSES,
        },
      },
    },
    async ({ member, body, log }) => {
      const reply = await answerMessage(app.dependencies, member, body, (error) =>
        log.warn(redactError(error), 'The built-in answer replaced the model reply'),
      );
      return { reply, quota: await readQuota(app.dependencies, member) };
    },
  );

  app.get(
    '/coach/quota',
    {
      schema: {
        summary: "Read today's free messages",
        response: { 200: quotaResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ member }) => ({ quota: await readQuota(app.dependencies, member) }),
  );
};
