import { formatLocalDate, getLocalDate, type AppStore } from '@evenweek/domain';

import type { Schemas } from '@/api/client';

import { STORE_NAMES } from './offeringText';

type Subscription = NonNullable<Schemas['SubscriptionStatus']['subscription']>;

export const MANAGEMENT_URLS: Record<AppStore, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export function formatExpiryDate(expiresAtMs: number, timeZone: string): string {
  return formatLocalDate(getLocalDate(expiresAtMs, timeZone), 'd MMMM yyyy');
}

export function describeSubscription(
  { store, state, expiresAtMs, willRenew }: Subscription,
  nowMs: number,
  timeZone: string,
): string {
  const date = formatExpiryDate(expiresAtMs, timeZone);
  const storeName = STORE_NAMES[store];
  if (state === 'pending') return `Your payment is waiting for approval in ${storeName}.`;
  if (state === 'revoked')
    return 'Your subscription was refunded. Everything you logged is still here.';
  if (state === 'suspended')
    return `Your subscription is on hold. Resume it or update your payment method in ${storeName}.`;
  if (state === 'expired' || expiresAtMs <= nowMs)
    return `Premium ended on ${date}. Everything you logged is still here.`;
  if (state === 'grace')
    return `Your last payment failed. Update your payment method in ${storeName} by ${date} to keep Premium.`;
  return willRenew ? `Renews on ${date}.` : `Ends on ${date}, and won’t renew.`;
}
