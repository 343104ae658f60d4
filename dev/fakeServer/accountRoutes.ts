import { randomUUID } from 'node:crypto';

import { DAY_MS, type RecordChange } from '@evenweek/domain';
import type { FastifyInstance } from 'fastify';

import { TEST_CODE } from '../testLogins';
import {
  FakeError,
  storeChanges,
  type FakeAccount,
  type FakeAccounts,
  type Schemas,
} from './accounts';

function getSubscriptionStatus({ account }: FakeAccount): Schemas['SubscriptionStatus'] {
  return { premiumExpiresAtMs: account.premiumExpiresAtMs, subscription: null };
}

export function addAccountRoutes(app: FastifyInstance, accounts: FakeAccounts): void {
  app.post('/auth/code', async (_request, reply) => reply.code(204).send());
  app.post('/auth/sign-out', async (_request, reply) => reply.code(204).send());
  app.post('/auth/nonce', async () => ({ nonce: randomUUID() }));
  app.post('/auth/oauth', async () => accounts.signIn('provider@evenweek.test'));
  app.post<{ Body: { email: string; code: string } }>('/auth/verify', async ({ body }) => {
    if (body.code !== TEST_CODE) throw new FakeError(401, 'invalid_code');
    return accounts.signIn(body.email);
  });

  app.get('/account', async (request) => accounts.authenticate(request).account);
  app.delete('/account', async (request) => {
    accounts.delete(accounts.authenticate(request));
    return { isAppleRevocationFailed: false };
  });

  app.post<{ Body: { changes: RecordChange[] } }>('/sync', async (request) => {
    storeChanges(accounts.authenticate(request), request.body.changes);
    return { rejections: [] };
  });
  app.get<{ Querystring: { since?: string } }>('/sync', async (request) => {
    const { changes } = accounts.authenticate(request);
    return {
      changes: changes.slice(Number(request.query.since ?? 0)),
      cursor: changes.length,
      hasMore: false,
    };
  });

  app.get('/subscription', async (request) =>
    getSubscriptionStatus(accounts.authenticate(request)),
  );
  app.post('/subscription/purchases', async (request) => {
    const fakeAccount = accounts.authenticate(request);
    fakeAccount.account.premiumExpiresAtMs = Date.now() + 30 * DAY_MS;
    return getSubscriptionStatus(fakeAccount);
  });
}
