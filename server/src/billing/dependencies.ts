import type { AppStore } from '@evenweek/domain';

import { appStoreSettingsSchema, type AppStoreSettings } from './appStoreSettings';
import { createPlayStoreClient, playStoreSettingsSchema } from './playStoreClient';
import type { StoreClient } from './storeClient';
import type { Environment } from '../environment';
import { parseOptionalSettings } from '../oauth/providerRequests';

export interface BillingDependencies {
  storeClients: Record<AppStore, StoreClient | null>;
}

/** Apple's library is slow to import, so it is loaded at the first purchase or notification. */
function createLazyAppStoreClient(settings: AppStoreSettings): StoreClient {
  let client: Promise<StoreClient> | undefined;
  const loadClient = (): Promise<StoreClient> =>
    (client ??= import('./appStoreClient').then(({ createAppStoreClient }) =>
      createAppStoreClient(settings),
    ));
  return {
    verifyPurchase: async (purchaseToken) => (await loadClient()).verifyPurchase(purchaseToken),
    verifyNotification: async (notification, nowMs) =>
      (await loadClient()).verifyNotification(notification, nowMs),
  };
}

export function createBillingDependencies(environment: Environment): BillingDependencies {
  const appStoreSettings = parseOptionalSettings(
    appStoreSettingsSchema,
    'APP_STORE_KEY_ID',
    environment,
  );
  const playStoreSettings = parseOptionalSettings(
    playStoreSettingsSchema,
    'PLAY_PACKAGE_NAME',
    environment,
  );
  return {
    storeClients: {
      apple: appStoreSettings && createLazyAppStoreClient(appStoreSettings),
      google: playStoreSettings && createPlayStoreClient(playStoreSettings),
    },
  };
}
