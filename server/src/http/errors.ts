import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

const errorSchema = z.object({ code: z.string(), message: z.string() }).meta({ id: 'Error' });

/** Spread into the `response` of every route schema. */
export const ERROR_RESPONSES = { '4xx': errorSchema, '5xx': errorSchema };

/** An expected failure. Its `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Returns loggable fields of `error`. Messages are omitted: database and SMTP errors quote member data. */
export function redactError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { errorName: typeof error };
  const rootCause = error.cause instanceof Error ? error.cause : error;
  return {
    errorName: error.name,
    errorCode: 'code' in rootCause ? rootCause.code : undefined,
    stackFrames: error.stack?.replace(error.message, '').split('\n').slice(1),
  };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof ApiError)
    return reply.code(error.statusCode).send({ code: error.code, message: error.message });
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const code = error.statusCode === 413 ? 'payload_too_large' : 'invalid_request';
    return reply.code(error.statusCode).send({ code, message: error.message });
  }
  request.log.error(redactError(error), 'Request failed');
  return reply.code(500).send({ code: 'internal_error', message: 'Internal server error' });
}
