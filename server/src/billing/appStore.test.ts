import { Status } from '@apple/app-store-server-library';
import { DAY_MS } from '@evenweek/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { createBillingDependencies } from './dependencies';
import { createCertificateChain } from '../../test/providers/certificateChain';
import { startLoopbackAppStore } from '../../test/providers/loopbackAppStore';
import { fetchPremiumExpiry, submitPurchase } from '../../test/providers/purchaseRequests';
import { createTestServer } from '../../test/testServer';
import { users } from '../db/tables/accounts';
import type { Environment } from '../environment';

async function createAppStoreFixture(settings: Environment = {}) {
  const store = await startLoopbackAppStore();
  const server = await createTestServer({}, { ...store.environment, ...settings });
  const member = await server.createMember();
  const subscription = store.addSubscription({ appAccountToken: member.id });
  const transaction = await store.signTransaction(subscription);
  const postNotification = (signedPayload: string) =>
    server.app.inject({
      method: 'POST',
      url: '/subscription/notifications/apple',
      payload: { signedPayload },
    });
  const notify = async (type: string) =>
    postNotification(await store.signNotification(type, subscription));
  return { ...server, store, member, subscription, transaction, postNotification, notify };
}

describe('a signed transaction', () => {
  test('gives premium until its expiry date', async () => {
    const { member, subscription, transaction } = await createAppStoreFixture();

    const response = await submitPurchase(member, 'apple', transaction);

    expect(response.json()).toEqual({
      premiumExpiresAtMs: subscription.expiresDate,
      subscription: {
        store: 'apple',
        productId: subscription.productId,
        state: 'active',
        expiresAtMs: subscription.expiresDate,
        willRenew: true,
      },
    });
  });

  test('from App Review is verified in the sandbox', async () => {
    const { store, member } = await createAppStoreFixture();
    const subscription = store.addSubscription({ environment: 'Sandbox' });

    await submitPurchase(member, 'apple', await store.signTransaction(subscription));

    expect(await fetchPremiumExpiry(member)).toBe(subscription.expiresDate);
  });

  test('from the sandbox is refused when only Production is configured', async () => {
    const { store, member } = await createAppStoreFixture({ APP_STORE_ENVIRONMENTS: 'Production' });
    const transaction = await store.signTransaction(
      store.addSubscription({ environment: 'Sandbox' }),
    );

    expect((await submitPurchase(member, 'apple', transaction)).statusCode).toBe(422);
  });

  test('from the sandbox does not replace a paid purchase with the same id', async () => {
    const { store, member, createMember, subscription, transaction } =
      await createAppStoreFixture();
    await submitPurchase(member, 'apple', transaction);
    const tester = await createMember();
    const sandboxSubscription = store.addSubscription({
      environment: 'Sandbox',
      originalTransactionId: subscription.originalTransactionId,
      appAccountToken: tester.id,
    });

    await submitPurchase(tester, 'apple', await store.signTransaction(sandboxSubscription));

    expect(await fetchPremiumExpiry(member)).toBe(subscription.expiresDate);
  });

  test.each([
    ['for another app', { bundleId: 'com.example.other' }],
    ['from the Xcode environment', { environment: 'Xcode' }],
    ['signed outside the validity of its certificates', { signedDate: Date.now() + 7 * DAY_MS }],
  ])('%s is refused', async (_description, claims) => {
    const { store, member, subscription } = await createAppStoreFixture();

    const response = await submitPurchase(
      member,
      'apple',
      await store.signTransaction(subscription, claims),
    );

    expect([response.statusCode, response.json().code]).toEqual([422, 'invalid_purchase']);
  });

  test('signed under another root certificate is refused', async () => {
    const { store, member, subscription } = await createAppStoreFixture();
    const otherChain = await createCertificateChain();
    const transaction = await otherChain.signPayload({
      ...subscription,
      bundleId: store.environment.APPLE_BUNDLE_ID,
    });

    expect((await submitPurchase(member, 'apple', transaction)).statusCode).toBe(422);
  });

  test('that is not a JWS is refused', async () => {
    const { member } = await createAppStoreFixture();

    expect((await submitPurchase(member, 'apple', 'text')).statusCode).toBe(422);
  });

  test('of another product is refused', async () => {
    const { member, subscription, transaction } = await createAppStoreFixture();
    subscription.productId = 'other_product';

    expect((await submitPurchase(member, 'apple', transaction)).statusCode).toBe(422);
  });

  test('replayed after a refund gives no premium', async () => {
    const { member, subscription, transaction } = await createAppStoreFixture();
    await submitPurchase(member, 'apple', transaction);
    subscription.status = Status.REVOKED;

    await submitPurchase(member, 'apple', transaction);

    expect(await fetchPremiumExpiry(member)).toBeNull();
  });

  test('gives 503 during an outage, and leaves premium unchanged', async () => {
    const { store, member, subscription, transaction } = await createAppStoreFixture();
    await submitPurchase(member, 'apple', transaction);
    store.startOutage();

    const response = await submitPurchase(member, 'apple', transaction);

    expect([response.statusCode, await fetchPremiumExpiry(member)]).toEqual([
      503,
      subscription.expiresDate,
    ]);
  });
});

describe('ownership', () => {
  test('another member’s purchase is refused', async () => {
    const { createMember, transaction } = await createAppStoreFixture();
    const otherMember = await createMember();

    const response = await submitPurchase(otherMember, 'apple', transaction);

    expect([response.statusCode, await fetchPremiumExpiry(otherMember)]).toEqual([409, null]);
  });

  test('a purchase without an account id goes to one of two simultaneous claimants', async () => {
    const { store, member, createMember } = await createAppStoreFixture();
    const transaction = await store.signTransaction(store.addSubscription());
    const claimants = [member, await createMember()];

    const responses = await Promise.all(
      claimants.map((claimant) => submitPurchase(claimant, 'apple', transaction)),
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  test('the purchase of a deleted account can be restored on a new one', async () => {
    const { dependencies, member, createMember, subscription, transaction } =
      await createAppStoreFixture();
    await submitPurchase(member, 'apple', transaction);
    await dependencies.database.delete(users).where(eq(users.id, member.id));
    const newMember = await createMember();

    await submitPurchase(newMember, 'apple', transaction);

    expect(await fetchPremiumExpiry(newMember)).toBe(subscription.expiresDate);
  });

  test('subscribing again from another account moves premium to it', async () => {
    const { member, createMember, subscription, transaction } = await createAppStoreFixture();
    await submitPurchase(member, 'apple', transaction);
    const payer = await createMember();
    subscription.appAccountToken = payer.id;

    await submitPurchase(payer, 'apple', transaction);

    expect([await fetchPremiumExpiry(member), await fetchPremiumExpiry(payer)]).toEqual([
      null,
      subscription.expiresDate,
    ]);
  });
});

describe('a notification', () => {
  test('of a renewal extends premium', async () => {
    const { member, subscription, transaction, notify } = await createAppStoreFixture();
    await submitPurchase(member, 'apple', transaction);
    subscription.expiresDate += 30 * DAY_MS;

    await notify('DID_RENEW');

    expect(await fetchPremiumExpiry(member)).toBe(subscription.expiresDate);
  });

  test('of a failed renewal keeps premium until the grace period ends', async () => {
    const { member, subscription, notify } = await createAppStoreFixture();
    subscription.status = Status.BILLING_GRACE_PERIOD;
    subscription.gracePeriodExpiresDate = subscription.expiresDate + 16 * DAY_MS;

    await notify('DID_FAIL_TO_RENEW');

    expect(await fetchPremiumExpiry(member)).toBe(subscription.gracePeriodExpiresDate);
  });

  test.each([
    ['EXPIRED', Status.EXPIRED],
    ['GRACE_PERIOD_EXPIRED', Status.BILLING_RETRY],
    ['REFUND', Status.REVOKED],
  ])('of type %s ends premium', async (type, status) => {
    const { member, subscription, transaction, notify } = await createAppStoreFixture();
    await submitPurchase(member, 'apple', transaction);
    subscription.status = status;

    await notify(type);

    expect(await fetchPremiumExpiry(member)).toBeNull();
  });

  test('signed under another root certificate is refused', async () => {
    const { postNotification } = await createAppStoreFixture();
    const otherChain = await createCertificateChain();

    const response = await postNotification(
      await otherChain.signPayload({ notificationType: 'DID_RENEW' }),
    );

    expect(response.statusCode).toBe(422);
  });

  test('without a transaction is accepted', async () => {
    const { store, postNotification } = await createAppStoreFixture();

    expect((await postNotification(await store.signNotification('TEST'))).statusCode).toBe(204);
  });
});

test('an environment without signature checks cannot be configured', async () => {
  const { environment } = await startLoopbackAppStore();

  expect(() =>
    createBillingDependencies({ ...environment, APP_STORE_ENVIRONMENTS: 'Xcode' }),
  ).toThrow(/APP_STORE_ENVIRONMENTS/);
});
