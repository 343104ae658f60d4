import { describeIssues, emailSchema } from '@evenweek/domain';
import type { JWTPayload } from 'jose';
import { z } from 'zod';

import { createInvalidTokenError } from './providerRequests';

export interface ProviderIdentity {
  subject: string;
  nonce: string;
  email: string | null;
  /** The provider hosts the mailbox, so this person still owns `email`. */
  isEmailAuthoritative: boolean;
}

export interface IdentityProvider {
  /** Throws 401 for an invalid token, and 503 when the provider's keys cannot be fetched. */
  verifyIdToken: (idToken: string, nowMs: number) => Promise<ProviderIdentity>;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailSchema.optional(),
  // Apple sends a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

export function readIdentity(
  payload: JWTPayload,
  isHostedByProvider: (email: string) => boolean,
): ProviderIdentity {
  const claims = claimsSchema.safeParse(payload);
  if (!claims.success) throw createInvalidTokenError(describeIssues(claims.error));
  const { sub, nonce, email, email_verified: isEmailVerified } = claims.data;
  return {
    subject: sub,
    nonce,
    email: email ?? null,
    isEmailAuthoritative: email !== undefined && isEmailVerified && isHostedByProvider(email),
  };
}
