import { and, eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';

import { providerIdentities } from '../db/tables/oauth';
import type { ServerDependencies } from '../dependencies';
import { redactError } from '../http/errors';

export type AppleRevocationResult = 'revoked' | 'notLinked' | 'failed';

/**
 * Revokes the member's Sign in with Apple tokens. Call it before deleting the user, which deletes
 * them. A failure at Apple is returned rather than thrown, because it must not block the deletion.
 */
export async function revokeAppleToken(
  { database, identityProviders }: ServerDependencies,
  userId: string,
  log: FastifyBaseLogger,
): Promise<AppleRevocationResult> {
  const identities = await database
    .select()
    .from(providerIdentities)
    .where(and(eq(providerIdentities.userId, userId), eq(providerIdentities.provider, 'apple')));
  const refreshTokens = identities.flatMap(({ refreshToken }) => refreshToken ?? []);
  const { apple } = identityProviders;
  if (refreshTokens.length === 0) return 'notLinked';
  if (!apple) return 'failed';
  try {
    await Promise.all(refreshTokens.map((refreshToken) => apple.revokeRefreshToken(refreshToken)));
    return 'revoked';
  } catch (error) {
    log.error(redactError(error), 'Revoking the Apple refresh token failed');
    return 'failed';
  }
}
