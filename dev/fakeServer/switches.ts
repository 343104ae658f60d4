import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

interface Switches {
  delayMs: number;
  /** The status with which matching requests fail; 0 for none. */
  errorStatus: number;
  /** The switches apply to paths that start with this. */
  pathPrefix: string;
}

const SWITCHES_PATH = '/switches';

const ERROR_CODES: Record<number, string> = {
  401: 'unauthenticated',
  402: 'quota_exceeded',
  429: 'rate_limited',
};

export const SWITCHES_HELP = `Open these addresses to set the switches:
  ${SWITCHES_PATH}?delayMs=3000                        delay every response
  ${SWITCHES_PATH}?errorStatus=503&pathPrefix=/sync    fail matching requests
  ${SWITCHES_PATH}                                     reset`;

export function addSwitches(app: FastifyInstance): void {
  let switches: Switches = { delayMs: 0, errorStatus: 0, pathPrefix: '/' };

  const querystring = {
    type: 'object',
    properties: {
      delayMs: { type: 'integer', minimum: 0, default: 0 },
      errorStatus: { type: 'integer', minimum: 0, maximum: 599, default: 0 },
      pathPrefix: { type: 'string', default: '/' },
    },
  };
  app.get<{ Querystring: Switches }>(
    SWITCHES_PATH,
    { schema: { querystring } },
    async ({ query }) => {
      switches = query;
      return switches;
    },
  );

  app.addHook('preHandler', async (request, reply) => {
    const { delayMs, errorStatus, pathPrefix } = switches;
    if (request.url.startsWith(SWITCHES_PATH) || !request.url.startsWith(pathPrefix)) return;
    await sleep(delayMs);
    if (errorStatus > 0)
      await reply.code(errorStatus).send({
        code: ERROR_CODES[errorStatus] ?? 'internal_error',
        message: 'The error switch is on',
      });
  });
}
