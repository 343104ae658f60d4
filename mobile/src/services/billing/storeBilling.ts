import { PREMIUM_PRODUCT_IDS, type AppStore } from '@evenweek/domain';

import type {
  Billing,
  Offering,
  Period,
  PricingPhase,
  PurchaseOutcome,
  StorePurchase,
} from './types';

export interface NativeOffer {
  productId: string;
  offerToken: string;
  /** The regular phase is last. `period` is an ISO 8601 duration, such as P1M. */
  phases: (Omit<PricingPhase, 'period'> & { period: string })[];
}

/** Implemented in Swift and Kotlin by modules/store-billing. */
export interface StoreBillingModule {
  queryOffers: (productIds: readonly string[]) => Promise<NativeOffer[]>;
  purchase: (productId: string, offerToken: string, accountId: string) => Promise<PurchaseOutcome>;
  queryPurchases: () => Promise<StorePurchase[]>;
  /** iOS only. Returns false when the member declines the password prompt. */
  syncPurchases?: () => Promise<boolean>;
  /** iOS only. The server acknowledges a Google Play purchase. */
  finishTransaction?: (transactionId: string) => Promise<void>;
  addListener: (eventName: 'onPurchasesChanged', listener: () => void) => { remove: () => void };
}

const UNIT_BY_LETTER: Record<string, Period['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function parsePeriod(duration: string): Period {
  const [, count, letter = ''] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
  const unit = UNIT_BY_LETTER[letter];
  if (unit) return { count: Number(count), unit };
  // Google Play writes a trial of 10 days as P1W3D.
  const [, weekCount, dayCount] = /^P(\d+)W(\d+)D$/.exec(duration) ?? [];
  if (weekCount) return { count: 7 * Number(weekCount) + Number(dayCount), unit: 'day' };
  throw new Error(`Unsupported billing period ${duration}`);
}

/** Google Play lists the base plan and each offer that the member is eligible for. The cheapest start wins. */
function selectOffering(offers: readonly NativeOffer[]): Offering | null {
  const getFirstPrice = (offer: NativeOffer): number => offer.phases[0]?.price ?? Infinity;
  const [offer] = [...offers].sort((first, second) => getFirstPrice(first) - getFirstPrice(second));
  const phases =
    offer?.phases.map((phase) => ({ ...phase, period: parsePeriod(phase.period) })) ?? [];
  const regularPhase = phases.at(-1);
  if (!offer || !regularPhase) return null;
  return {
    productId: offer.productId,
    offerToken: offer.offerToken,
    regularPhase,
    introductoryPhases: phases.slice(0, -1),
  };
}

export function createStoreBilling(store: AppStore, nativeModule: StoreBillingModule): Billing {
  return {
    store,
    async getOfferings() {
      const offers = await nativeModule.queryOffers(PREMIUM_PRODUCT_IDS);
      return PREMIUM_PRODUCT_IDS.flatMap(
        (id) => selectOffering(offers.filter(({ productId }) => productId === id)) ?? [],
      );
    },
    purchaseSubscription: ({ productId, offerToken }, accountId) =>
      nativeModule.purchase(productId, offerToken, accountId),
    async restorePurchases() {
      const isDeclined = (await nativeModule.syncPurchases?.()) === false;
      return isDeclined ? null : nativeModule.queryPurchases();
    },
    getStatus: () => nativeModule.queryPurchases(),
    finishPurchase: async ({ transactionId }) => nativeModule.finishTransaction?.(transactionId),
    subscribe(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
