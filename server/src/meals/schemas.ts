import {
  createTextSchema,
  foodItemSchema,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
} from '@evenweek/domain';
import { z } from 'zod';

import { PHOTO_URL_PREFIX } from './photos/photoStore';

const itemsSchema = z.array(foodItemSchema.meta({ id: 'FoodItem' }));

export const analysisSchema = z
  .object({ items: itemsSchema, unmatchedPhrases: z.array(z.string()) })
  .meta({ id: 'MealAnalysis' });

export const textAnalysisRequestSchema = z.object({
  text: createTextSchema(MAX_MESSAGE_LENGTH).trim().min(1, 'Must not be blank'),
});

export const photoAnalysisRequestSchema = z.object({
  url: z.templateLiteral([PHOTO_URL_PREFIX, z.uuid()], 'Must be a URL that POST /media returned'),
});

/** A POST body, because a query string would put what the member eats in proxy logs. */
export const searchRequestSchema = z.object({ query: createTextSchema(MAX_NAME_LENGTH) });
export const searchResponseSchema = z.object({ items: itemsSchema });
