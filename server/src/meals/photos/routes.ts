import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { createSeenItem } from './createSeenItem';
import { PHOTO_URL_PREFIX, readPhoto, storePhoto } from './photoStore';
import { MAX_PHOTO_BYTE_COUNT, sanitizePhoto } from './sanitizePhoto';
import { assertPremium } from '../../auth/members';
import { ApiError, ERROR_RESPONSES, redactError } from '../../http/errors';
import { limitByMember } from '../../http/rateLimit';
import { analysisSchema, photoAnalysisRequestSchema } from '../schemas';

function rejectUpload(error: unknown): never {
  if (error instanceof Error && 'code' in error && error.code === 'FST_REQ_FILE_TOO_LARGE')
    throw new ApiError(413, 'payload_too_large', `The file exceeds ${MAX_PHOTO_BYTE_COUNT} bytes`);
  throw new ApiError(400, 'invalid_request', 'The body must be multipart/form-data with one file');
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const file = await request.file().catch(rejectUpload);
  return file ? file.toBuffer().catch(rejectUpload) : rejectUpload(undefined);
}

export const photoRoutes: FastifyPluginAsyncZod = async (app) => {
  const { dependencies } = app;
  await app.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTE_COUNT, files: 1, parts: 5 },
  });

  app.post(
    '/media',
    {
      onRequest: limitByMember,
      schema: {
        summary: 'Store a plate photo',
        description: 'The body is multipart/form-data with one JPEG, PNG or WebP file.',
        response: { 200: z.object({ url: z.string() }), ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const jpeg = await sanitizePhoto(await readUpload(request));
      return { url: await storePhoto(dependencies, request.member.id, jpeg) };
    },
  );

  app.get(
    '/media/:id',
    {
      schema: {
        summary: 'Download one of the member’s photos, as JPEG',
        params: z.object({ id: z.uuid() }),
      },
    },
    async (request, reply) => {
      const jpeg = await readPhoto(dependencies, request.member.id, request.params.id);
      return reply.type('image/jpeg').header('cache-control', 'private, no-store').send(jpeg);
    },
  );

  app.post(
    '/analyze/photo',
    {
      onRequest: limitByMember,
      schema: {
        summary: 'Identify the foods in a stored photo',
        body: photoAnalysisRequestSchema,
        response: { 200: analysisSchema, ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const { photoAnalyzer, getNowMs } = dependencies;
      if (!photoAnalyzer)
        throw new ApiError(501, 'photo_analysis_unavailable', 'No vision model is configured');
      assertPremium(request.member, getNowMs());
      const photoId = request.body.url.slice(PHOTO_URL_PREFIX.length);
      const jpeg = await readPhoto(dependencies, request.member.id, photoId);

      const disconnection = new AbortController();
      reply.raw.once('close', () => disconnection.abort());
      try {
        const seenFoods = await photoAnalyzer.identifyFoods(jpeg, disconnection.signal);
        return { items: seenFoods.map(createSeenItem), unmatchedPhrases: [] };
      } catch (error) {
        request.log.warn(redactError(error), 'Photo analysis failed');
        throw new ApiError(
          502,
          'photo_analysis_failed',
          'The vision model returned no valid result',
        );
      }
    },
  );
};
