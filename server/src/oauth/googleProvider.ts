import { z } from 'zod';

import { readIdentity, type IdentityProvider } from './identityProvider';
import {
  commaSeparatedSchema,
  createIdTokenVerifier,
  GOOGLE_ISSUERS,
  googleKeysUrlSchema,
} from './providerRequests';

export const googleSettingsSchema = z.object({
  GOOGLE_CLIENT_IDS: commaSeparatedSchema,
  GOOGLE_KEYS_URL: googleKeysUrlSchema,
});

export function createGoogleProvider(
  settings: z.output<typeof googleSettingsSchema>,
): IdentityProvider {
  const verifyToken = createIdTokenVerifier({
    keysUrl: settings.GOOGLE_KEYS_URL,
    issuer: GOOGLE_ISSUERS,
    audience: settings.GOOGLE_CLIENT_IDS,
  });
  return {
    async verifyIdToken(idToken, nowMs) {
      const payload = await verifyToken(idToken, nowMs);
      // `hd` is the domain of a Google Workspace account.
      return readIdentity(
        payload,
        (email) => email.endsWith('@gmail.com') || typeof payload.hd === 'string',
      );
    },
  };
}
