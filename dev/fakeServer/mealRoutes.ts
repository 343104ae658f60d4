import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { FakeError, type Schemas } from './accounts';
import catalogue from '../../server/content/catalogue/catalogue.generated.json';

const CANNED_ANALYSIS: Schemas['MealAnalysis'] = {
  items: [
    { name: 'Egg (canned reply)', grams: 100, proteinG: 12.6, fibreG: 0, kcal: 143 },
    { name: 'Toast (canned reply)', grams: 30, proteinG: 2.7, fibreG: 0.9, kcal: 88 },
  ],
  unmatchedPhrases: [],
};

export function addMealRoutes(app: FastifyInstance): void {
  const photosById = new Map<string, Buffer>();
  app.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.post('/analyze/text', async () => CANNED_ANALYSIS);
  app.post('/analyze/photo', async () => CANNED_ANALYSIS);
  app.post('/foods/search', async () => ({ items: CANNED_ANALYSIS.items }));
  app.get('/catalogue.json', async () => catalogue);

  app.post<{ Body: Buffer }>('/media', async ({ body, headers }) => {
    const form = await new Response(new Uint8Array(body), {
      headers: { 'content-type': headers['content-type'] ?? '' },
    }).formData();
    const [file] = [...form.values()].filter((value) => typeof value !== 'string');
    if (!file) throw new FakeError(400, 'invalid_request');
    const id = randomUUID();
    photosById.set(id, Buffer.from(await file.arrayBuffer()));
    return { url: `/media/${id}` };
  });

  app.get<{ Params: { id: string } }>('/media/:id', async ({ params }, reply) => {
    const photo = photosById.get(params.id);
    if (!photo) throw new FakeError(404, 'not_found');
    return reply.type('image/jpeg').send(photo);
  });
}
