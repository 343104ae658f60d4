import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { DAY_MS } from '@evenweek/domain';
import { jwtVerify, type JWTPayload } from 'jose';

import { createCertificateChain } from './certificateChain';
import { exportPem, startLoopbackServer, type LoopbackServer } from './loopbackServer';
import type { Environment } from '../../src/environment';

const BUNDLE_ID = 'com.example.evenweek';
const APP_ID = 1234;
const ISSUER_ID = 'issuer-id';

export interface AppStoreSubscription {
  originalTransactionId: string;
  status: number;
  environment: string;
  productId: string;
  expiresDate: number;
  appAccountToken?: string;
  gracePeriodExpiresDate?: number;
}

export interface LoopbackAppStore extends LoopbackServer {
  environment: Environment;
  /** Adds a subscription. Mutating the result changes what the store reports. */
  addSubscription: (overrides?: Partial<AppStoreSubscription>) => AppStoreSubscription;
  signTransaction: (subscription: AppStoreSubscription, overrides?: JWTPayload) => Promise<string>;
  signNotification: (
    notificationType: string,
    subscription?: AppStoreSubscription,
  ) => Promise<string>;
}

export async function startLoopbackAppStore(): Promise<LoopbackAppStore> {
  const chain = await createCertificateChain();
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map<string, AppStoreSubscription>();

  const signTransaction: LoopbackAppStore['signTransaction'] = (subscription, overrides) =>
    chain.signPayload({ ...subscription, bundleId: BUNDLE_ID, ...overrides });

  const server = await startLoopbackServer((app) => {
    app.get<{ Params: { environment: string; id: string } }>(
      '/:environment/inApps/v1/subscriptions/:id',
      async (request, reply) => {
        const bearerToken = request.headers.authorization?.replace('Bearer ', '') ?? '';
        await jwtVerify(bearerToken, apiKeys.publicKey, {
          issuer: ISSUER_ID,
          audience: 'appstoreconnect-v1',
        });
        const subscription = subscriptions.get(request.params.id);
        if (subscription?.environment !== request.params.environment) return reply.code(404).send();
        const lastTransaction = {
          originalTransactionId: subscription.originalTransactionId,
          status: subscription.status,
          signedTransactionInfo: await signTransaction(subscription),
          signedRenewalInfo: await chain.signPayload({ ...subscription, autoRenewStatus: 1 }),
        };
        return { data: [{ lastTransactions: [lastTransaction] }] };
      },
    );
  });

  return {
    ...server,
    signTransaction,
    environment: {
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APP_STORE_APP_ID: String(APP_ID),
      APP_STORE_KEY_ID: 'key-id',
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_PRIVATE_KEY: exportPem(apiKeys.privateKey),
      APP_STORE_ROOT_CERTIFICATES: chain.rootBase64,
      APP_STORE_ONLINE_CHECKS: 'false',
      APP_STORE_API_URL: `${server.url}/Production`,
      APP_STORE_SANDBOX_API_URL: `${server.url}/Sandbox`,
    },
    addSubscription(overrides) {
      const subscription = {
        originalTransactionId: randomUUID(),
        status: 1,
        environment: 'Production',
        productId: 'evenweek_premium_monthly',
        expiresDate: Date.now() + 30 * DAY_MS,
        ...overrides,
      };
      subscriptions.set(subscription.originalTransactionId, subscription);
      return subscription;
    },
    signNotification: async (notificationType, subscription) =>
      chain.signPayload({
        notificationType,
        data: {
          appAppleId: APP_ID,
          bundleId: BUNDLE_ID,
          environment: 'Production',
          signedTransactionInfo: subscription && (await signTransaction(subscription)),
        },
      }),
  };
}
