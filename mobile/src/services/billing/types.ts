import type { AppStore } from '@evenweek/domain';

export interface Period {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface PricingPhase {
  price: number;
  /** In the member's currency, as the store formats it. */
  formattedPrice: string;
  period: Period;
  /** How many periods an introductory phase lasts; 0 for the regular phase. */
  cycleCount: number;
}

export interface Offering {
  productId: string;
  /** Identifies the offer to Google Play; empty on the App Store. */
  offerToken: string;
  regularPhase: PricingPhase;
  /** The free trial or discount that this member is eligible for, in the order it applies. */
  introductoryPhases: PricingPhase[];
}

export interface StorePurchase {
  /** Apple's signed transaction or Google's purchase token, which the server verifies. */
  purchaseToken: string;
  transactionId: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed' | 'unavailable';

/** The phone's store. It proves purchases; only the server decides who has premium. */
export interface Billing {
  store: AppStore;
  /** Rejects when the store cannot be reached. */
  getOfferings: () => Promise<Offering[]>;
  purchaseSubscription: (offering: Offering, accountId: string) => Promise<PurchaseOutcome>;
  /** May ask for the store password, and returns null when the member declines. */
  restorePurchases: () => Promise<StorePurchase[] | null>;
  /** Returns the current and the unfinished purchases, without a prompt. */
  getStatus: () => Promise<StorePurchase[]>;
  /** Tells the store that the server has `purchase`. */
  finishPurchase: (purchase: StorePurchase) => Promise<void>;
  /** Reports a renewal, or a pending payment that completed. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

export interface BillingServices {
  billing: Billing;
  /** Both stores require these links beside a subscription offer. */
  legalUrls: { terms: string | null; privacy: string | null };
}
