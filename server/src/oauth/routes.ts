import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const oauthRoutes: FastifyPluginAsyncZod = async () => {};
