import type { Environment } from '../environment';

export interface OAuthDependencies {
  identityProviders: { apple: object | null; google: object | null };
}

export function createOAuthDependencies(_environment: Environment): OAuthDependencies {
  return { identityProviders: { apple: null, google: null } };
}
