import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';

import { addAccountRoutes } from './accountRoutes';
import { createFakeAccounts } from './accounts';
import { addCoachRoutes } from './coachRoutes';
import { addMealRoutes } from './mealRoutes';
import { addSwitches } from './switches';

/** Implements the routes that the app calls, with canned replies and no database. */
export async function buildFakeServer(): Promise<FastifyInstance> {
  const app = Fastify({ bodyLimit: 10 * 1024 * 1024 });
  const accounts = createFakeAccounts();
  await app.register(cors, { origin: true, methods: ['GET', 'POST', 'DELETE'] });
  await app.register(websocket);
  app.setErrorHandler<FastifyError>(({ statusCode = 500, code, message }, _request, reply) =>
    reply.code(statusCode).send({ code, message }),
  );

  addSwitches(app);
  app.get('/health', async () => ({ status: 'ok' }));
  app.get('/capabilities', async () => ({
    canAnalyzePhotos: true,
    canSignInWithApple: true,
    canSignInWithGoogle: true,
  }));
  addAccountRoutes(app, accounts);
  addCoachRoutes(app, accounts);
  addMealRoutes(app);
  return app;
}
