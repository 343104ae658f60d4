import { randomUUID } from 'node:crypto';

import { createRevision, DAY_MS } from '@evenweek/domain';
import { buildProfile } from '@evenweek/domain/test';
import { expect, test } from 'vitest';

import type { StoreSubscription } from './storeClient';
import { storeSubscription } from './subscriptions';
import { fetchPremiumExpiry, submitPurchase } from '../../test/providers/purchaseRequests';
import { createTestServer } from '../../test/testServer';

function buildSubscription(overrides: Partial<StoreSubscription> = {}): StoreSubscription {
  return {
    purchaseId: randomUUID(),
    accountId: null,
    productId: 'evenweek_premium_monthly',
    state: 'active',
    expiresAtMs: Date.now() + DAY_MS,
    willRenew: true,
    replacedPurchaseId: null,
    acknowledge: null,
    ...overrides,
  };
}

test('a store answer that arrives late does not undo a refund', async () => {
  const { dependencies, createMember } = await createTestServer();
  const member = await createMember();
  const subscription = buildSubscription();
  const claim = { store: 'apple', claimantId: member.id } as const;
  await storeSubscription(dependencies, {
    ...claim,
    subscription: { ...subscription, state: 'revoked' },
    checkedAtMs: 2,
  });

  await storeSubscription(dependencies, { ...claim, subscription, checkedAtMs: 1 });

  expect(await fetchPremiumExpiry(member)).toBeNull();
});

test('a refund in one store keeps the premium of the other', async () => {
  const { dependencies, createMember } = await createTestServer();
  const member = await createMember();
  const active = buildSubscription();
  const refunded = buildSubscription({ state: 'revoked', expiresAtMs: Date.now() + 365 * DAY_MS });
  const claim = { claimantId: member.id, checkedAtMs: 1 };
  await storeSubscription(dependencies, { ...claim, store: 'google', subscription: active });

  await storeSubscription(dependencies, { ...claim, store: 'apple', subscription: refunded });

  expect((await member.request({ url: '/subscription' })).json()).toMatchObject({
    premiumExpiresAtMs: active.expiresAtMs,
    subscription: { store: 'google' },
  });
});

test('a store without settings gives 503', async () => {
  const member = await (await createTestServer()).createMember();

  expect((await submitPurchase(member, 'apple', 'token')).json().code).toBe('store_not_configured');
});

test('a synced profile cannot grant premium', async () => {
  const member = await (await createTestServer()).createMember();
  const data = { ...buildProfile(), premium: true, premiumExpiresAtMs: Date.now() + DAY_MS };
  const revision = createRevision(undefined, Date.now(), randomUUID());
  const change = { type: 'profile', id: 'profile', revision, data };

  const response = await member.request({
    method: 'POST',
    url: '/sync',
    payload: { changes: [change] },
  });

  expect([response.statusCode, await fetchPremiumExpiry(member)]).toEqual([200, null]);
});
