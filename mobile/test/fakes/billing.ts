import { DAY_MS } from '@evenweek/domain';

import type {
  Billing,
  BillingServices,
  Offering,
  PurchaseOutcome,
  StorePurchase,
} from '@/services/billing/types';

const FAKE_OFFERINGS: Offering[] = [
  {
    productId: 'evenweek_premium_yearly',
    offerToken: '',
    regularPhase: {
      price: 59.99,
      formattedPrice: '£59.99',
      period: { count: 1, unit: 'year' },
      cycleCount: 0,
    },
    introductoryPhases: [
      {
        price: 0,
        formattedPrice: '£0.00',
        period: { count: 1, unit: 'week' },
        cycleCount: 1,
      },
    ],
  },
  {
    productId: 'evenweek_premium_monthly',
    offerToken: '',
    regularPhase: {
      price: 9.99,
      formattedPrice: '£9.99',
      period: { count: 1, unit: 'month' },
      cycleCount: 0,
    },
    introductoryPhases: [],
  },
];

export interface FakeBilling extends Billing {
  isAvailable: boolean;
  nextOutcome: PurchaseOutcome;
  finishedPurchases: StorePurchase[];
  /** Adds a purchase made outside the paywall, and notifies the subscribers. */
  addPurchase: (productId: string, accountId: string) => void;
}

export function createFakeBillingServices(): BillingServices & { billing: FakeBilling } {
  const purchases: StorePurchase[] = [];
  const listeners = new Set<() => void>();

  function recordPurchase(productId: string, accountId: string): void {
    const expiresAtMs = Date.now() + (productId.endsWith('yearly') ? 365 : 30) * DAY_MS;
    // The dev server's fake store reads this format.
    purchases.push({
      purchaseToken: `fake.${productId}.${accountId}.${expiresAtMs}`,
      transactionId: String(purchases.length),
    });
  }

  async function respondIfAvailable<Value>(value: Value): Promise<Value> {
    if (!billing.isAvailable) throw new Error('The fake store is unavailable');
    return value;
  }

  const billing: FakeBilling = {
    store: 'apple',
    isAvailable: true,
    nextOutcome: 'purchased',
    finishedPurchases: [],
    getOfferings: () => respondIfAvailable(FAKE_OFFERINGS),
    async purchaseSubscription({ productId }, accountId) {
      if (billing.nextOutcome === 'purchased') recordPurchase(productId, accountId);
      return billing.nextOutcome;
    },
    restorePurchases: () => respondIfAvailable([...purchases]),
    getStatus: () => respondIfAvailable([...purchases]),
    finishPurchase: async (purchase) => void billing.finishedPurchases.push(purchase),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    addPurchase(productId, accountId) {
      recordPurchase(productId, accountId);
      for (const listener of listeners) listener();
    },
  };
  return {
    billing,
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
  };
}
