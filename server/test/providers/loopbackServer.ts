import { generateKeyPairSync, type KeyObject } from 'node:crypto';

import Fastify, { type FastifyInstance } from 'fastify';
import { SignJWT, type JWTPayload } from 'jose';
import { onTestFinished } from 'vitest';

export interface LoopbackServer {
  url: string;
  /** Makes every later request fail with 503. */
  startOutage: () => void;
}

/** Starts a server on 127.0.0.1 that stands in for a provider until the current test ends. */
export async function startLoopbackServer(
  addRoutes: (app: FastifyInstance) => void,
): Promise<LoopbackServer> {
  const app = Fastify({ forceCloseConnections: true });
  let isDown = false;
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );
  app.addHook('onRequest', async (_request, reply) =>
    isDown ? reply.code(503).send() : undefined,
  );
  addRoutes(app);
  onTestFinished(() => app.close());
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    startOutage() {
      isDown = true;
    },
  };
}

export function exportPem(privateKey: KeyObject): string {
  return String(privateKey.export({ type: 'pkcs8', format: 'pem' }));
}

const PROVIDER_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const PROVIDER_KEY_SET = {
  keys: [
    { ...PROVIDER_KEYS.publicKey.export({ format: 'jwk' }), kid: 'provider-key', alg: 'RS256' },
  ],
};

/** Signs an ID token that expires in an hour unless `claims` sets `exp`. */
export function signIdToken(
  claims: JWTPayload,
  privateKey: KeyObject = PROVIDER_KEYS.privateKey,
): Promise<string> {
  return new SignJWT({ exp: Math.floor(Date.now() / 1000) + 3600, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'provider-key' })
    .sign(privateKey);
}
