import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { jwtVerify } from 'jose';

import {
  exportPem,
  PROVIDER_KEY_SET,
  signIdToken,
  startLoopbackServer,
  type LoopbackServer,
} from './loopbackServer';
import type { Environment } from '../../src/environment';

export const APPLE_CLAIMS = { iss: 'https://appleid.apple.com', aud: 'com.example.evenweek' };
export const GOOGLE_CLAIMS = { iss: 'https://accounts.google.com', aud: 'web-client' };
const TEAM_ID = 'TEAM123456';

export interface LoopbackIdentityProviders extends LoopbackServer {
  environment: Environment;
  /** Returns a single-use Apple authorisation code, whose refresh token is `refresh-<subject>`. */
  issueAuthorizationCode: (subject: string) => string;
  revokedTokens: string[];
}

interface FormRequest {
  Body: { client_secret: string; code: string; token: string };
}

export async function startLoopbackIdentityProviders(): Promise<LoopbackIdentityProviders> {
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subjectByCode = new Map<string, string>();
  const revokedTokens: string[] = [];

  async function verifyClientSecret(clientSecret: string): Promise<void> {
    await jwtVerify(clientSecret, clientKeys.publicKey, {
      issuer: TEAM_ID,
      subject: APPLE_CLAIMS.aud,
      audience: APPLE_CLAIMS.iss,
    });
  }

  const server = await startLoopbackServer((app) => {
    app.get('/keys', async () => PROVIDER_KEY_SET);
    app.post<FormRequest>('/token', async ({ body }, reply) => {
      await verifyClientSecret(body.client_secret);
      const sub = subjectByCode.get(body.code);
      if (!subjectByCode.delete(body.code)) return reply.code(400).send({ error: 'invalid_grant' });
      return {
        id_token: await signIdToken({ ...APPLE_CLAIMS, sub }),
        refresh_token: `refresh-${sub}`,
      };
    });
    app.post<FormRequest>('/revoke', async ({ body }, reply) => {
      await verifyClientSecret(body.client_secret);
      revokedTokens.push(body.token);
      return reply.send();
    });
  });

  return {
    ...server,
    revokedTokens,
    environment: {
      APPLE_SIGN_IN_KEY_ID: 'key-id',
      APPLE_SIGN_IN_PRIVATE_KEY: exportPem(clientKeys.privateKey),
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_BUNDLE_ID: APPLE_CLAIMS.aud,
      APPLE_AUTH_URL: server.url,
      GOOGLE_CLIENT_IDS: `ios-client, ${GOOGLE_CLAIMS.aud}`,
      GOOGLE_KEYS_URL: `${server.url}/keys`,
    },
    issueAuthorizationCode(subject) {
      const code = randomUUID();
      subjectByCode.set(code, subject);
      return code;
    },
  };
}
