import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getFoodIndex } from './foods/foodIndex';
import { searchFoods } from './foods/searchFoods';
import { photoRoutes } from './photos/routes';
import {
  analysisSchema,
  searchRequestSchema,
  searchResponseSchema,
  textAnalysisRequestSchema,
} from './schemas';
import { analyzeText } from './text/analyzeText';
import { requireMember } from '../auth/sessions';
import { ERROR_RESPONSES } from '../http/errors';
import { limitByMember } from '../http/rateLimit';

export const mealRoutes: FastifyPluginAsyncZod = async (app) => {
  requireMember(app);
  app.addHook('onListen', async () => void getFoodIndex());
  await app.register(photoRoutes);

  app.post(
    '/analyze/text',
    {
      onRequest: limitByMember,
      schema: {
        summary: 'Identify the foods in a description of a meal',
        body: textAnalysisRequestSchema,
        response: { 200: analysisSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => analyzeText(request.body.text),
  );

  app.post(
    '/foods/search',
    {
      onRequest: limitByMember,
      schema: {
        summary: 'Search the food tables by name',
        body: searchRequestSchema,
        response: { 200: searchResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => ({ items: searchFoods(request.body.query) }),
  );
};
