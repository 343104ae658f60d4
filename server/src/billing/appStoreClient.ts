import {
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import type { SubscriptionState } from '@evenweek/domain';
import { SignJWT } from 'jose';
import { z } from 'zod';

import type { AppStoreSettings } from './appStoreSettings';
import {
  createInvalidPurchaseError,
  type StoreClient,
  type StoreSubscription,
} from './storeClient';
import {
  createProviderUnavailableError,
  fetchFromProvider,
  readProviderJson,
} from '../oauth/providerRequests';

const STATE_BY_STATUS: Record<number, SubscriptionState> = {
  [Status.ACTIVE]: 'active',
  [Status.EXPIRED]: 'expired',
  [Status.BILLING_RETRY]: 'suspended',
  [Status.BILLING_GRACE_PERIOD]: 'grace',
  [Status.REVOKED]: 'revoked',
};

const statusResponseSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          status: z.number(),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});

interface StoreEnvironment {
  name: string;
  verifier: SignedDataVerifier;
  apiUrl: string;
}

function createStoreEnvironments(settings: AppStoreSettings): StoreEnvironment[] {
  return settings.APP_STORE_ENVIRONMENTS.map((name) => ({
    name,
    verifier: new SignedDataVerifier(
      settings.APP_STORE_ROOT_CERTIFICATES,
      settings.APP_STORE_ONLINE_CHECKS,
      name === 'Production' ? Environment.PRODUCTION : Environment.SANDBOX,
      settings.APPLE_BUNDLE_ID,
      settings.APP_STORE_APP_ID,
    ),
    apiUrl: name === 'Production' ? settings.APP_STORE_API_URL : settings.APP_STORE_SANDBOX_API_URL,
  }));
}

/** Runs `operation` in each environment until one accepts the signed data. App Review buys in Sandbox. */
async function runInMatchingEnvironment<Result>(
  environments: StoreEnvironment[],
  operation: (environment: StoreEnvironment) => Promise<Result>,
): Promise<Result> {
  const failures: string[] = [];
  for (const environment of environments) {
    try {
      return await operation(environment);
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
        throw createProviderUnavailableError('The OCSP responder did not respond');
      failures.push(VerificationStatus[error.status]);
    }
  }
  throw createInvalidPurchaseError(`Verifying the signed data failed: ${failures.join(', ')}`);
}

export function createAppStoreClient(settings: AppStoreSettings): StoreClient {
  const environments = createStoreEnvironments(settings);

  // The library's API client has fixed addresses and no timeout, so this one request is made directly.
  async function fetchStatuses(
    apiUrl: string,
    transactionId: string,
  ): Promise<z.infer<typeof statusResponseSchema>> {
    const bearerToken = await new SignJWT({ bid: settings.APPLE_BUNDLE_ID })
      .setProtectedHeader({ alg: 'ES256', kid: settings.APP_STORE_KEY_ID, typ: 'JWT' })
      .setIssuer(settings.APP_STORE_ISSUER_ID)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(settings.APP_STORE_PRIVATE_KEY);
    const response = await fetchFromProvider(
      `${apiUrl}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`,
      {
        headers: { authorization: `Bearer ${bearerToken}` },
      },
    );
    return readProviderJson(response, statusResponseSchema);
  }

  async function fetchSubscription(
    { name, verifier, apiUrl }: StoreEnvironment,
    signedTransaction: string,
  ): Promise<StoreSubscription> {
    const { originalTransactionId } = await verifier.verifyAndDecodeTransaction(signedTransaction);
    if (!originalTransactionId)
      throw createInvalidPurchaseError('The transaction has no originalTransactionId');
    const { data: groups } = await fetchStatuses(apiUrl, originalTransactionId);
    const latest = groups
      .flatMap((group) => group.lastTransactions)
      .find((item) => item.originalTransactionId === originalTransactionId);
    if (!latest) throw createInvalidPurchaseError('The transaction is not a subscription');

    const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
    const state = STATE_BY_STATUS[latest.status] ?? 'expired';
    return {
      // Each environment has its own ids, and a sandbox purchase must never replace a paid one.
      purchaseId: `${name} ${originalTransactionId}`,
      accountId: transaction.appAccountToken?.toLowerCase() ?? null,
      productId: transaction.productId ?? '',
      state,
      expiresAtMs:
        (state === 'grace' ? renewal.gracePeriodExpiresDate : transaction.expiresDate) ?? 0,
      willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
      replacedPurchaseId: null,
      acknowledge: null,
    };
  }

  return {
    verifyPurchase: (signedTransaction) =>
      runInMatchingEnvironment(environments, (environment) =>
        fetchSubscription(environment, signedTransaction),
      ),

    verifyNotification: ({ payload }) =>
      runInMatchingEnvironment(environments, async (environment) => {
        const { data } = await environment.verifier.verifyAndDecodeNotification(payload);
        return data?.signedTransactionInfo
          ? fetchSubscription(environment, data.signedTransactionInfo)
          : null;
      }),
  };
}
