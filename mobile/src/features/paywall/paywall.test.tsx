import { DAY_MS } from '@evenweek/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/client';

import { createFakeServices } from '../../../test/createFakeServices';
import { renderApp, TEST_NOW } from '../../../test/renderApp';

const PURCHASE_ROUTE = 'POST /subscription/purchases';
const EXPIRES_AT_MS = Date.parse(TEST_NOW) + 30 * DAY_MS;
const SUBSCRIPTION = {
  store: 'apple',
  productId: 'evenweek_premium_monthly',
  state: 'active',
  expiresAtMs: EXPIRES_AT_MS,
  willRenew: true,
} as const;
const ACTIVE_STATUS: Schemas['SubscriptionStatus'] = {
  premiumExpiresAtMs: EXPIRES_AT_MS,
  subscription: SUBSCRIPTION,
};

async function openPaywall(services = createFakeServices()) {
  services.setRoute(PURCHASE_ROUTE, { data: ACTIVE_STATUS });
  const app = await renderApp({ url: '/paywall', isPremium: false, services });
  const press = async (name: string) => app.user.press(await screen.findByRole('button', { name }));
  return { ...app, press };
}

describe('the paywall', () => {
  test('shows the store’s price, trial and period', async () => {
    await openPaywall();

    expect(await screen.findByText(/^7 days free, then £59.99 a year\. Renews/)).toBeOnTheScreen();
  });

  test('buys the selected plan for the signed-in account', async () => {
    const { user, services, session, press } = await openPaywall();

    await user.press(await screen.findByRole('radio', { name: /Monthly/ }));
    await press('Subscribe');

    expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
    expect(services.billing.finishedPurchases[0]?.purchaseToken).toContain(
      `monthly.${session.account.id}`,
    );
  });

  test('says nothing after a cancelled purchase', async () => {
    const { services, press } = await openPaywall();
    services.billing.nextOutcome = 'cancelled';

    await press('Start free trial');

    expect(
      await screen.findByRole('button', { name: 'Start free trial', disabled: false }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/didn’t go through/)).toBeNull();
  });

  test.each([
    ['pending', 'Waiting for approval'],
    ['failed', 'The purchase didn’t go through'],
    ['unavailable', 'The store isn’t available'],
  ] as const)('explains a purchase that is %s', async (outcome, title) => {
    const { services, press } = await openPaywall();
    services.billing.nextOutcome = outcome;

    await press('Start free trial');

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('unlocks when a pending purchase completes later', async () => {
    const { services, session } = await openPaywall();

    await act(async () => services.billing.addPurchase(SUBSCRIPTION.productId, session.account.id));

    expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  });

  test('leaves a purchase unfinished while the server cannot verify it', async () => {
    const { services, press } = await openPaywall();
    services.setRoute(PURCHASE_ROUTE, { status: 503, data: { code: 'provider_unavailable' } });

    await press('Start free trial');

    expect(await screen.findByText('We couldn’t confirm your purchase yet')).toBeOnTheScreen();
    expect(services.billing.finishedPurchases).toEqual([]);
  });

  test('says when there is nothing to restore', async () => {
    const { press } = await openPaywall();

    await press('Restore');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('says when a restored purchase belongs to another account', async () => {
    const { services, press } = await openPaywall();
    services.setRoute(PURCHASE_ROUTE, { status: 409, data: { code: 'purchase_of_other_account' } });
    await act(async () => services.billing.addPurchase(SUBSCRIPTION.productId, 'other-account'));

    await press('Restore');

    expect(await screen.findByText('This subscription is on another account')).toBeOnTheScreen();
  });

  test('finishes a purchase that the server has recorded for another account', async () => {
    const { services } = await openPaywall();
    services.setRoute(PURCHASE_ROUTE, { status: 409, data: { code: 'purchase_of_other_account' } });

    await act(async () => services.billing.addPurchase(SUBSCRIPTION.productId, 'other-account'));

    await waitFor(() => expect(services.billing.finishedPurchases).not.toEqual([]));
  });

  test('shows the prices after an unavailable store recovers', async () => {
    const services = createFakeServices();
    services.billing.isAvailable = false;
    const { press } = await openPaywall(services);
    await screen.findByText('The store isn’t available');
    services.billing.isAvailable = true;

    await press('Try again');

    expect(await screen.findByRole('radio', { name: /Yearly/ })).toBeOnTheScreen();
  });
});

test.each([
  [{}, 'Renews on 10 February 2027.'],
  [{ willRenew: false }, 'Ends on 10 February 2027, and won’t renew.'],
  [{ state: 'grace' }, /Update your payment method in the App Store by 10 February 2027/],
])('the subscription screen describes a subscription with %j', async (overrides, text) => {
  const services = createFakeServices();
  services.setRoute('GET /subscription', {
    data: { ...ACTIVE_STATUS, subscription: { ...SUBSCRIPTION, ...overrides } },
  });

  await renderApp({ url: '/subscription', services });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});
