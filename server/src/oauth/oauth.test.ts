import { generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';

import { MINUTE_MS } from '@evenweek/domain';
import type { JWTPayload } from 'jose';
import { describe, expect, test } from 'vitest';

import { createOAuthDependencies } from './dependencies';
import { revokeAppleToken } from './revokeAppleToken';
import {
  APPLE_CLAIMS,
  GOOGLE_CLAIMS,
  startLoopbackIdentityProviders,
} from '../../test/providers/loopbackIdentityProviders';
import { signIdToken } from '../../test/providers/loopbackServer';
import { createTestServer } from '../../test/testServer';
import { findOrCreateMember } from '../auth/members';

const EMAIL_CODE = '123456';
const HOSTED_DOMAINS = { apple: 'icloud.com', google: 'gmail.com' };

async function createOauthFixture() {
  const providers = await startLoopbackIdentityProviders();
  const clock = { offsetMs: 0 };
  const server = await createTestServer(
    { getNowMs: () => Date.now() + clock.offsetMs, generateSignInCode: () => EMAIL_CODE },
    providers.environment,
  );
  const post = (url: string, payload?: object) =>
    server.app.inject({ method: 'POST', url, payload });

  async function createCredential(
    provider: 'apple' | 'google',
    claims: JWTPayload = {},
    privateKey?: KeyObject,
  ) {
    const { nonce } = (await post('/auth/nonce')).json();
    const sub = claims.sub ?? randomUUID();
    const providerClaims = provider === 'apple' ? APPLE_CLAIMS : GOOGLE_CLAIMS;
    const email = `${randomUUID()}@${HOSTED_DOMAINS[provider]}`;
    return {
      provider,
      idToken: await signIdToken(
        { ...providerClaims, sub, nonce, email, email_verified: true, ...claims },
        privateKey,
      ),
      authorizationCode: providers.issueAuthorizationCode(sub),
    };
  }

  const signIn = (credential: object) => post('/auth/oauth', credential);
  return { ...server, providers, clock, post, createCredential, signIn };
}

describe.each(['apple', 'google'] as const)('signing in with %s', (provider) => {
  test('a valid token gives a working session', async () => {
    const { app, createCredential, signIn } = await createOauthFixture();
    const email = `${randomUUID()}@${HOSTED_DOMAINS[provider]}`;

    const { token } = (
      await signIn(await createCredential(provider, { email: email.toUpperCase() }))
    ).json();

    const account = await app.inject({
      url: '/account',
      headers: { authorization: `Bearer ${token}` },
    });
    expect(account.json()).toMatchObject({ email });
  });

  test('a subject keeps its account after its email address changes', async () => {
    const { createCredential, signIn } = await createOauthFixture();
    const sub = randomUUID();
    const first = await signIn(await createCredential(provider, { sub }));

    const second = await signIn(await createCredential(provider, { sub }));

    expect(second.json().account).toEqual(first.json().account);
  });

  test.each([
    ['has expired', { exp: 1_000_000 }],
    ['has no expiry', { exp: undefined }],
    ['is for another audience', { aud: 'another-app' }],
    ['is from another issuer', { iss: 'https://issuer.example.com' }],
    ['has no nonce', { nonce: undefined }],
    ['has a nonce that the server did not issue', { nonce: 'invented' }],
  ])('a token that %s is refused', async (_description, claims) => {
    const { createCredential, signIn } = await createOauthFixture();

    const response = await signIn(await createCredential(provider, claims));

    expect([response.statusCode, response.json().code]).toEqual([401, 'invalid_identity_token']);
  });

  test('a token signed with another key is refused', async () => {
    const { createCredential, signIn } = await createOauthFixture();
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

    const response = await signIn(await createCredential(provider, {}, privateKey));

    expect(response.statusCode).toBe(401);
  });

  test('a token works once, also when it is sent twice at the same time', async () => {
    const { createCredential, signIn } = await createOauthFixture();
    const credential = await createCredential(provider);

    const responses = await Promise.all([signIn(credential), signIn(credential)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 401]);
  });

  test('a nonce expires after 15 minutes', async () => {
    const { clock, createCredential, signIn } = await createOauthFixture();
    const credential = await createCredential(provider);
    clock.offsetMs = 16 * MINUTE_MS;

    expect((await signIn(credential)).statusCode).toBe(401);
  });

  test('a provider outage gives 503', async () => {
    const { providers, createCredential, signIn } = await createOauthFixture();
    providers.startOutage();

    const response = await signIn(await createCredential(provider));

    expect([response.statusCode, response.json().code]).toEqual([503, 'provider_unavailable']);
  });

  test('a new subject without an email address gives 422', async () => {
    const { createCredential, signIn } = await createOauthFixture();

    expect((await signIn(await createCredential(provider, { email: undefined }))).statusCode).toBe(
      422,
    );
  });
});

describe('linking by email address', () => {
  test.each([
    ['google', 'gmail.com', {}],
    ['google', 'example.com', { hd: 'example.com' }],
    ['apple', 'icloud.com', { email_verified: 'true' }],
  ] as const)(
    '%s joins an existing account at %s, which it hosts',
    async (provider, domain, claims) => {
      const { dependencies, createCredential, signIn } = await createOauthFixture();
      const member = await findOrCreateMember(dependencies, `${randomUUID()}@${domain}`);

      const response = await signIn(
        await createCredential(provider, { email: member.email, ...claims }),
      );

      expect(response.json().account.id).toBe(member.id);
    },
  );

  test.each(['apple', 'google'] as const)(
    '%s needs an email code for an account that it does not host',
    async (provider) => {
      const { createMember, createCredential, signIn } = await createOauthFixture();
      const { email } = await createMember();

      const response = await signIn(await createCredential(provider, { email }));

      expect([response.statusCode, response.json().code]).toEqual([409, 'email_code_required']);
    },
  );

  test.each(['apple', 'google'] as const)(
    '%s needs an email code to start an account at an address that it does not host',
    async (provider) => {
      const { createCredential, signIn } = await createOauthFixture();
      const email = `${randomUUID()}@example.com`;

      const response = await signIn(await createCredential(provider, { email }));

      expect([response.statusCode, response.json().code]).toEqual([409, 'email_code_required']);
    },
  );

  test('email_verified "false" cannot start an account without an email code', async () => {
    const { createCredential, signIn } = await createOauthFixture();

    expect(
      (await signIn(await createCredential('apple', { email_verified: 'false' }))).statusCode,
    ).toBe(409);
  });

  test('the same token with the right email code joins the account', async () => {
    const { createMember, createCredential, post, signIn } = await createOauthFixture();
    const { id, email } = await createMember();
    const credential = await createCredential('apple', { email });
    await signIn(credential);
    await post('/auth/code', { email });

    const response = await signIn({ ...credential, emailCode: EMAIL_CODE });

    expect(response.json().account.id).toBe(id);
  });

  test('a wrong email code is refused', async () => {
    const { createMember, createCredential, post, signIn } = await createOauthFixture();
    const { email } = await createMember();
    await post('/auth/code', { email });

    const response = await signIn({
      ...(await createCredential('google', { email })),
      emailCode: '654321',
    });

    expect([response.statusCode, response.json().code]).toEqual([401, 'invalid_code']);
  });
});

describe('the Apple refresh token', () => {
  test('an authorisation code of another subject is refused', async () => {
    const { providers, createCredential, signIn } = await createOauthFixture();
    const authorizationCode = providers.issueAuthorizationCode('another-subject');

    expect(
      (await signIn({ ...(await createCredential('apple')), authorizationCode })).statusCode,
    ).toBe(401);
  });

  test('the token from sign-in is revoked', async () => {
    const { app, dependencies, providers, createCredential, signIn } = await createOauthFixture();
    const sub = randomUUID();
    const { account } = (await signIn(await createCredential('apple', { sub }))).json();

    const result = await revokeAppleToken(dependencies, account.id, app.log);

    expect([result, providers.revokedTokens]).toEqual(['revoked', [`refresh-${sub}`]]);
  });

  test('revocation reports an outage instead of throwing', async () => {
    const { app, dependencies, providers, createCredential, signIn } = await createOauthFixture();
    const { account } = (await signIn(await createCredential('apple'))).json();
    providers.startOutage();

    expect(await revokeAppleToken(dependencies, account.id, app.log)).toBe('failed');
  });
});

describe('configuration', () => {
  test('a provider without settings is refused', async () => {
    const { app } = await createTestServer();

    const response = await app.inject({
      method: 'POST',
      url: '/auth/oauth',
      payload: { provider: 'google', idToken: 'token' },
    });

    expect(response.json().code).toBe('provider_not_configured');
  });

  test('incomplete settings name the missing variable', () => {
    expect(() => createOAuthDependencies({ APPLE_SIGN_IN_KEY_ID: 'key-id' })).toThrow(
      /APPLE_SIGN_IN_PRIVATE_KEY/,
    );
  });
});
