import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const coachRoutes: FastifyPluginAsyncZod = async () => {};
