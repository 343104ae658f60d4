import type { SubscriptionState } from '@evenweek/domain';

import { ApiError } from '../http/errors';

/** A subscription as its store describes it now. */
export interface StoreSubscription {
  /** Apple's environment and original transaction id, or Google's purchase token. */
  purchaseId: string;
  /** The account id that the app attached to the purchase; null for one made outside the app. */
  accountId: string | null;
  productId: string;
  state: SubscriptionState;
  /** The end of the paid period, or of the grace period. */
  expiresAtMs: number;
  willRenew: boolean;
  /** The purchase that this one replaces, after a change of plan on Google Play. */
  replacedPurchaseId: string | null;
  /** Set while the store waits for an acknowledgement, without which it refunds the purchase. */
  acknowledge: (() => Promise<void>) | null;
}

export interface StoreNotification {
  /** Apple's `signedPayload`, or the base64 `message.data` of Pub/Sub. */
  payload: string;
  bearerToken: string;
}

/**
 * A purchase token or a notification only identifies a subscription. Its state is always fetched from
 * the store, so that replaying an old message cannot undo a refund.
 */
export interface StoreClient {
  /** `purchaseToken` is Apple's signed transaction or Google's purchase token. */
  verifyPurchase: (purchaseToken: string) => Promise<StoreSubscription>;
  /** Returns null for an authentic notification that concerns no subscription. */
  verifyNotification: (
    notification: StoreNotification,
    nowMs: number,
  ) => Promise<StoreSubscription | null>;
}

export function createInvalidPurchaseError(detail: string): ApiError {
  return new ApiError(422, 'invalid_purchase', detail);
}
