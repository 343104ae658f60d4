import { isPremiumActive } from '@evenweek/domain';

import { hasErrorCode, type ApiClient, type Schemas } from '@/api/client';
import type { Billing, StorePurchase } from '@/services/billing/types';

export interface SubmissionResult {
  /** `unverified`: the server gave no answer, and the purchase stays with the store for the next attempt. */
  outcome: 'premium' | 'nothingActive' | 'pending' | 'otherAccount' | 'unverified';
  /** The server's last answer. */
  status: Schemas['SubscriptionStatus'] | null;
}

function getFailureOutcome(errors: readonly unknown[]): SubmissionResult['outcome'] {
  if (errors.some((error) => hasErrorCode(error, 'purchase_of_other_account')))
    return 'otherAccount';
  return errors.length > 0 ? 'unverified' : 'nothingActive';
}

/** Sends each purchase to the server, and finishes it with the store once the server has recorded it. */
export async function submitPurchases(
  api: ApiClient,
  billing: Billing,
  purchases: readonly StorePurchase[],
): Promise<SubmissionResult> {
  const errors: unknown[] = [];
  let status: SubmissionResult['status'] = null;
  for (const purchase of purchases) {
    try {
      status = await api.post('/subscription/purchases', {
        store: billing.store,
        purchaseToken: purchase.purchaseToken,
      });
    } catch (error) {
      errors.push(error);
      // Another account's purchase is recorded too, for that account.
      if (!hasErrorCode(error, 'purchase_of_other_account')) continue;
    }
    await billing.finishPurchase(purchase).catch((error: unknown) => errors.push(error));
  }
  if (status && isPremiumActive(status.premiumExpiresAtMs, Date.now()))
    return { outcome: 'premium', status };
  return {
    outcome: status?.subscription?.state === 'pending' ? 'pending' : getFailureOutcome(errors),
    status,
  };
}
