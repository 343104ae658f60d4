import { DAY_MS } from '@evenweek/domain';
import { describe, expect, test } from 'vitest';

import { createPushRequest, startLoopbackPlayStore } from '../../test/providers/loopbackPlayStore';
import { fetchPremiumExpiry, submitPurchase } from '../../test/providers/purchaseRequests';
import { createTestServer } from '../../test/testServer';

async function createPlayStoreFixture() {
  const store = await startLoopbackPlayStore();
  const server = await createTestServer({}, store.environment);
  const member = await server.createMember();
  const subscription = store.addSubscription({ accountId: member.id });
  const submit = () => submitPurchase(member, 'google', subscription.purchaseToken);
  return { ...server, store, member, subscription, submit };
}

describe('a purchase token', () => {
  test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'in state %s gives premium until its expiry time',
    async (state) => {
      const { member, subscription, submit } = await createPlayStoreFixture();
      subscription.state = state;

      await submit();

      expect(await fetchPremiumExpiry(member)).toBe(subscription.expiresAtMs);
    },
  );

  test.each([
    'PENDING',
    'ON_HOLD',
    'PAUSED',
    'EXPIRED',
    'PENDING_PURCHASE_CANCELED',
    'UNSPECIFIED',
  ])('in state %s ends premium', async (state) => {
    const { subscription, submit } = await createPlayStoreFixture();
    await submit();
    subscription.state = state;

    expect((await submit()).json().premiumExpiresAtMs).toBeNull();
  });

  test('is acknowledged once', async () => {
    const { subscription, submit } = await createPlayStoreFixture();

    await submit();
    await submit();

    expect(subscription.acknowledgementCount).toBe(1);
  });

  test('gives premium although its acknowledgement fails', async () => {
    const { subscription, submit } = await createPlayStoreFixture();
    subscription.isAcknowledgementFailing = true;

    expect((await submit()).json().premiumExpiresAtMs).toBe(subscription.expiresAtMs);
  });

  test('is not acknowledged while its payment is pending', async () => {
    const { subscription, submit } = await createPlayStoreFixture();
    subscription.state = 'PENDING';

    await submit();

    expect(subscription.acknowledgementCount).toBe(0);
  });

  test('that Google Play does not know is refused', async () => {
    const { member } = await createPlayStoreFixture();

    expect((await submitPurchase(member, 'google', 'unknown')).statusCode).toBe(422);
  });

  test('with a slash is refused by name', async () => {
    const { member } = await createPlayStoreFixture();

    const response = await submitPurchase(member, 'google', 'one/two');

    expect([response.statusCode, response.json().message]).toEqual([
      400,
      expect.stringContaining('purchaseToken'),
    ]);
  });

  test('of another member is refused', async () => {
    const { createMember, subscription } = await createPlayStoreFixture();
    const otherMember = await createMember();

    const response = await submitPurchase(otherMember, 'google', subscription.purchaseToken);

    expect([response.statusCode, await fetchPremiumExpiry(otherMember)]).toEqual([409, null]);
  });

  test('gives 503 during an outage', async () => {
    const { store, submit } = await createPlayStoreFixture();
    store.startOutage();

    expect((await submit()).statusCode).toBe(503);
  });
});

describe('a notification', () => {
  test('gives premium for a purchase that the app never submitted', async () => {
    const { app, member, subscription } = await createPlayStoreFixture();

    await app.inject(await createPushRequest(subscription));

    expect([await fetchPremiumExpiry(member), subscription.acknowledgementCount]).toEqual([
      subscription.expiresAtMs,
      1,
    ]);
  });

  test('gives 503 when its acknowledgement fails, so that it is redelivered', async () => {
    const { app, subscription } = await createPlayStoreFixture();
    subscription.isAcknowledgementFailing = true;

    expect((await app.inject(await createPushRequest(subscription))).statusCode).toBe(503);
  });

  test('leaves a purchase of no account unacknowledged', async () => {
    const { app, store } = await createPlayStoreFixture();
    const subscription = store.addSubscription();

    const response = await app.inject(await createPushRequest(subscription));

    expect([response.statusCode, subscription.acknowledgementCount]).toEqual([204, 0]);
  });

  test('of a plan change replaces the linked purchase', async () => {
    const { app, store, member, subscription, submit } = await createPlayStoreFixture();
    await submit();
    const replacement = store.addSubscription({
      linkedPurchaseToken: subscription.purchaseToken,
      expiresAtMs: Date.now() + DAY_MS,
    });

    await app.inject(await createPushRequest(replacement));

    expect(await fetchPremiumExpiry(member)).toBe(replacement.expiresAtMs);
  });

  test.each([
    ['another sender', { email: 'other@example.com' }],
    ['another audience', { aud: 'other-service' }],
    ['an expired token', { exp: 1_000_000 }],
  ])('with %s is refused', async (_description, claims) => {
    const { app, subscription } = await createPlayStoreFixture();

    expect((await app.inject(await createPushRequest(subscription, claims))).statusCode).toBe(401);
  });
});
