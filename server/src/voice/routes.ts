import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const voiceRoutes: FastifyPluginAsyncZod = async () => {};
