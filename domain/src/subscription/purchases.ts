export const APP_STORES = ['apple', 'google'] as const;
export type AppStore = (typeof APP_STORES)[number];

/** The auto-renewing subscription products. Both stores must define these ids. */
export const PREMIUM_PRODUCT_IDS = ['evenweek_premium_yearly', 'evenweek_premium_monthly'] as const;

/**
 * `grace`: a renewal payment failed, and access continues. `suspended`: on hold, paused or in billing
 * retry, without access. `pending`: the first payment is not complete. `revoked`: refunded.
 */
export const SUBSCRIPTION_STATES = [
  'active',
  'grace',
  'suspended',
  'pending',
  'expired',
  'revoked',
] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export function isPremiumProduct(productId: string): boolean {
  return PREMIUM_PRODUCT_IDS.some((premiumId) => premiumId === productId);
}

/** Returns the latest instant until which any of `subscriptions` gives access, or null if none does. */
export function getPremiumExpiry(
  subscriptions: readonly { state: SubscriptionState; expiresAtMs: number }[],
): number | null {
  const expiries = subscriptions
    .filter(({ state }) => state === 'active' || state === 'grace')
    .map(({ expiresAtMs }) => expiresAtMs);
  return expiries.length === 0 ? null : Math.max(...expiries);
}
