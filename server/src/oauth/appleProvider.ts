import { SignJWT } from 'jose';
import { z } from 'zod';

import { readIdentity, type IdentityProvider } from './identityProvider';
import {
  assertProviderSuccess,
  createIdTokenVerifier,
  createInvalidTokenError,
  fetchFromProvider,
  privateKeySchema,
  readProviderJson,
} from './providerRequests';

const APPLE_ISSUER = 'https://appleid.apple.com';
const APPLE_MAIL_DOMAINS = ['icloud.com', 'me.com', 'mac.com', 'privaterelay.appleid.com'];

export const appleSettingsSchema = z.object({
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeySchema,
  APPLE_TEAM_ID: z.string(),
  APPLE_BUNDLE_ID: z.string(),
  APPLE_AUTH_URL: z.url().default('https://appleid.apple.com/auth'),
});

const tokenResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string() });

export interface AppleProvider extends IdentityProvider {
  /** Returns the refresh token for `authorizationCode`, which must have been issued to `subject`. */
  exchangeAuthorizationCode: (
    authorizationCode: string,
    subject: string,
    nowMs: number,
  ) => Promise<string>;
  revokeRefreshToken: (refreshToken: string) => Promise<void>;
}

export function createAppleProvider(settings: z.output<typeof appleSettingsSchema>): AppleProvider {
  const verifyToken = createIdTokenVerifier({
    keysUrl: `${settings.APPLE_AUTH_URL}/keys`,
    issuer: APPLE_ISSUER,
    audience: settings.APPLE_BUNDLE_ID,
  });

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_SIGN_IN_KEY_ID })
      .setIssuer(settings.APPLE_TEAM_ID)
      .setSubject(settings.APPLE_BUNDLE_ID)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(settings.APPLE_SIGN_IN_PRIVATE_KEY);
    return fetchFromProvider(`${settings.APPLE_AUTH_URL}/${path}`, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: settings.APPLE_BUNDLE_ID,
        client_secret: clientSecret,
        ...fields,
      }),
    });
  }

  return {
    async verifyIdToken(idToken, nowMs) {
      return readIdentity(await verifyToken(idToken, nowMs), (email) =>
        APPLE_MAIL_DOMAINS.some((domain) => email.endsWith(`@${domain}`)),
      );
    },

    async exchangeAuthorizationCode(authorizationCode, subject, nowMs) {
      const response = await postForm('token', {
        grant_type: 'authorization_code',
        code: authorizationCode,
      });
      if (response.status === 400)
        throw createInvalidTokenError('Apple rejected authorizationCode');
      const tokens = await readProviderJson(response, tokenResponseSchema);
      const { sub } = await verifyToken(tokens.id_token, nowMs);
      if (sub !== subject)
        throw createInvalidTokenError('authorizationCode and idToken have different subjects');
      return tokens.refresh_token;
    },

    async revokeRefreshToken(refreshToken) {
      assertProviderSuccess(
        await postForm('revoke', { token: refreshToken, token_type_hint: 'refresh_token' }),
      );
    },
  };
}
