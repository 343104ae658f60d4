import { appleSettingsSchema, createAppleProvider, type AppleProvider } from './appleProvider';
import { createGoogleProvider, googleSettingsSchema } from './googleProvider';
import type { IdentityProvider } from './identityProvider';
import { parseOptionalSettings } from './providerRequests';
import type { Environment } from '../environment';

export interface OAuthDependencies {
  identityProviders: { apple: AppleProvider | null; google: IdentityProvider | null };
}

export function createOAuthDependencies(environment: Environment): OAuthDependencies {
  const appleSettings = parseOptionalSettings(
    appleSettingsSchema,
    'APPLE_SIGN_IN_KEY_ID',
    environment,
  );
  const googleSettings = parseOptionalSettings(
    googleSettingsSchema,
    'GOOGLE_CLIENT_IDS',
    environment,
  );
  return {
    identityProviders: {
      apple: appleSettings && createAppleProvider(appleSettings),
      google: googleSettings && createGoogleProvider(googleSettings),
    },
  };
}
