import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** Lets the browser preview, which is served from another port, call `app`. A phone needs no CORS. */
export function allowBrowserRequests(app: FastifyInstance): void {
  app.register(cors, {
    origin: true,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after'],
    maxAge: 3600,
  });
  // The plugin's hook runs after the routes' own, so it misses a request that one of them refuses.
  app.addHook('onSend', async (request, reply) => {
    reply.header('access-control-allow-origin', request.headers.origin ?? '*');
  });
}
