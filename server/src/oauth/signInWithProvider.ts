import { signInCodeSchema } from '@evenweek/domain';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import type { ProviderIdentity } from './identityProvider';
import { assertNonceIsLive, consumeNonce } from './nonces';
import { findOrCreateMember, MEMBER_COLUMNS, type Member } from '../auth/members';
import { redeemSignInCode } from '../auth/signInCodes';
import { users } from '../db/tables/accounts';
import { providerIdentities } from '../db/tables/oauth';
import type { CoreDependencies, ServerDependencies } from '../dependencies';
import { ApiError } from '../http/errors';

const MAX_TOKEN_LENGTH = 8192;

const commonFields = {
  idToken: z.string().min(1).max(MAX_TOKEN_LENGTH),
  emailCode: signInCodeSchema.optional().describe('Sent in the retry after email_code_required'),
};

export const providerCredentialSchema = z.discriminatedUnion('provider', [
  z.object({
    provider: z.literal('apple'),
    authorizationCode: z.string().min(1).max(MAX_TOKEN_LENGTH),
    ...commonFields,
  }),
  z.object({ provider: z.literal('google'), ...commonFields }),
]);
type ProviderCredential = z.infer<typeof providerCredentialSchema>;

function requireProvider<Provider>(provider: Provider | null, name: string): Provider {
  if (!provider)
    throw new ApiError(400, 'provider_not_configured', `The provider ${name} is not configured`);
  return provider;
}

async function findLinkedEmail(
  { database }: CoreDependencies,
  provider: ProviderCredential['provider'],
  subject: string,
): Promise<string | null> {
  const [member] = await database
    .select(MEMBER_COLUMNS)
    .from(providerIdentities)
    .innerJoin(users, eq(users.id, providerIdentities.userId))
    .where(and(eq(providerIdentities.provider, provider), eq(providerIdentities.subject, subject)));
  return member?.email ?? null;
}

/**
 * Returns the address of the account that a new identity may use. A provider that does not host the
 * mailbox may have verified it for a previous owner, who would keep access to whatever the current owner
 * logs. So our own email code is required for a new account too.
 */
async function proveEmailOwnership(
  dependencies: CoreDependencies,
  { email, isEmailAuthoritative }: ProviderIdentity,
  emailCode: string | undefined,
): Promise<string> {
  if (email === null) throw new ApiError(422, 'email_missing', 'idToken has no email claim');
  if (isEmailAuthoritative) return email;
  if (emailCode === undefined)
    throw new ApiError(
      409,
      'email_code_required',
      'Request a code for the email claim, and retry with emailCode',
    );
  if (!(await redeemSignInCode(dependencies, email, emailCode)))
    throw new ApiError(401, 'invalid_code', 'emailCode is wrong or has expired');
  return email;
}

async function obtainRefreshToken(
  { identityProviders, getNowMs }: ServerDependencies,
  credential: ProviderCredential,
  subject: string,
): Promise<string | null> {
  if (credential.provider !== 'apple') return null;
  const apple = requireProvider(identityProviders.apple, 'apple');
  return apple.exchangeAuthorizationCode(credential.authorizationCode, subject, getNowMs());
}

export async function signInWithProvider(
  dependencies: ServerDependencies,
  credential: ProviderCredential,
): Promise<Member> {
  const { database, identityProviders, getNowMs } = dependencies;
  const { provider } = credential;
  const identity = await requireProvider(identityProviders[provider], provider).verifyIdToken(
    credential.idToken,
    getNowMs(),
  );
  const { subject, nonce } = identity;

  // The nonce outlives a request for the email code, because the retry sends the same token.
  await assertNonceIsLive(dependencies, nonce);
  const email =
    (await findLinkedEmail(dependencies, provider, subject)) ??
    (await proveEmailOwnership(dependencies, identity, credential.emailCode));
  await consumeNonce(dependencies, nonce);

  const refreshToken = await obtainRefreshToken(dependencies, credential, subject);
  const member = await findOrCreateMember(dependencies, email);
  await database
    .insert(providerIdentities)
    .values({ provider, subject, userId: member.id, refreshToken })
    .onConflictDoUpdate({
      target: [providerIdentities.provider, providerIdentities.subject],
      set: { refreshToken },
    });
  return member;
}
