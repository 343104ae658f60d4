import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const mealRoutes: FastifyPluginAsyncZod = async () => {};
