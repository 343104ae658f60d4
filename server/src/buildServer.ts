import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { accountRoutes } from './account/routes';
import type { Member } from './auth/members';
import { authRoutes } from './auth/routes';
import { billingRoutes } from './billing/routes';
import { catalogueRoutes } from './catalogue/routes';
import { coachRoutes } from './coach/routes';
import type { ServerDependencies } from './dependencies';
import { ApiError, handleError } from './http/errors';
import { mealRoutes } from './meals/routes';
import { oauthRoutes } from './oauth/routes';
import { statusRoutes } from './status/routes';
import { syncRoutes } from './sync/routes';
import { voiceRoutes } from './voice/routes';

declare module 'fastify' {
  interface FastifyInstance {
    dependencies: ServerDependencies;
  }
  interface FastifyRequest {
    /** Set on routes behind `requireMember`. */
    member: Member;
  }
}

const FEATURE_ROUTES = [
  statusRoutes,
  authRoutes,
  oauthRoutes,
  accountRoutes,
  syncRoutes,
  coachRoutes,
  voiceRoutes,
  mealRoutes,
  catalogueRoutes,
  billingRoutes,
];

export function buildServer(
  dependencies: ServerDependencies,
  options: FastifyServerOptions = {},
): FastifyInstance {
  const app = Fastify(options);
  app.decorate('dependencies', dependencies);
  app.decorateRequest('member');
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new ApiError(404, 'not_found', `No ${request.method} route matches this path`);
  });

  app.register(helmet);
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Evenweek API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  for (const routes of FEATURE_ROUTES) app.register(routes);
  return app;
}
