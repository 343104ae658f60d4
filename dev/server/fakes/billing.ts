import {
  createInvalidPurchaseError,
  type StoreClient,
} from '../../../server/src/billing/storeClient';
import type { ServerDependencies } from '../../../server/src/dependencies';

/** Accepts the tokens of the app's fake Billing: `fake.<productId>.<accountId>.<expiresAtMs>`. */
const fakeStoreClient: StoreClient = {
  async verifyPurchase(purchaseToken) {
    const [, productId, accountId, expiresAtMs] =
      /^fake\.(\w+)\.([\w-]+)\.(\d{13})$/.exec(purchaseToken) ?? [];
    if (!productId || !accountId)
      throw createInvalidPurchaseError('purchaseToken is not from the fake store');
    return {
      purchaseId: purchaseToken,
      accountId,
      productId,
      state: 'active',
      expiresAtMs: Number(expiresAtMs),
      willRenew: true,
      replacedPurchaseId: null,
      acknowledge: null,
    };
  },
  verifyNotification: async () => null,
};

/** A store that is configured in the environment stays real, for sandbox purchases in a development build. */
export function createBillingFakes({
  storeClients,
}: ServerDependencies): Partial<ServerDependencies> {
  return {
    storeClients: {
      apple: storeClients.apple ?? fakeStoreClient,
      google: storeClients.google ?? fakeStoreClient,
    },
  };
}
