import { MINUTE_MS, type SubscriptionState } from '@evenweek/domain';
import { SignJWT } from 'jose';
import { z } from 'zod';

import {
  createInvalidPurchaseError,
  type StoreClient,
  type StoreSubscription,
} from './storeClient';
import {
  assertProviderSuccess,
  createIdTokenVerifier,
  createInvalidTokenError,
  fetchFromProvider,
  GOOGLE_ISSUERS,
  googleKeysUrlSchema,
  privateKeySchema,
  readProviderJson,
} from '../oauth/providerRequests';

export const playStoreSettingsSchema = z.object({
  PLAY_PACKAGE_NAME: z.string(),
  PLAY_SERVICE_ACCOUNT_EMAIL: z.email(),
  PLAY_SERVICE_ACCOUNT_PRIVATE_KEY: privateKeySchema,
  PLAY_NOTIFICATION_AUDIENCE: z.string(),
  PLAY_NOTIFICATION_SENDER_EMAIL: z.email(),
  PLAY_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
  GOOGLE_TOKEN_URL: z.url().default('https://oauth2.googleapis.com/token'),
  GOOGLE_KEYS_URL: googleKeysUrlSchema,
});
type PlayStoreSettings = z.output<typeof playStoreSettingsSchema>;

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** Malformed, unknown, and expired for more than 60 days. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** A state that is not listed gives no access. */
const STATE_BY_PLAY_STATE: Record<string, SubscriptionState> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // A cancelled subscription does not renew, and gives access until its expiry time.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
  SUBSCRIPTION_STATE_PAUSED: 'suspended',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).default(0),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: z.object({ purchaseToken: z.string() }).optional(),
  voidedPurchaseNotification: z.object({ purchaseToken: z.string() }).optional(),
});

function parseNotification(base64: string): z.infer<typeof notificationSchema> {
  try {
    return notificationSchema.parse(JSON.parse(Buffer.from(base64, 'base64').toString()));
  } catch {
    throw createInvalidPurchaseError('message.data is not a developer notification');
  }
}

/** Returns a function that gives the service account's access token, renewed a minute before it expires. */
function createAccessTokenSource(settings: PlayStoreSettings): () => Promise<string> {
  let cached = { accessToken: '', expiresAtMs: 0 };
  return async () => {
    if (cached.expiresAtMs - MINUTE_MS > Date.now()) return cached.accessToken;
    const assertion = await new SignJWT({ scope: PUBLISHER_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(settings.PLAY_SERVICE_ACCOUNT_EMAIL)
      .setAudience(settings.GOOGLE_TOKEN_URL)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(settings.PLAY_SERVICE_ACCOUNT_PRIVATE_KEY);
    const response = await fetchFromProvider(settings.GOOGLE_TOKEN_URL, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    const token = await readProviderJson(response, accessTokenSchema);
    cached = { accessToken: token.access_token, expiresAtMs: Date.now() + token.expires_in * 1000 };
    return cached.accessToken;
  };
}

export function createPlayStoreClient(settings: PlayStoreSettings): StoreClient {
  const purchasesUrl = `${settings.PLAY_API_URL}/androidpublisher/v3/applications/${settings.PLAY_PACKAGE_NAME}/purchases`;
  const getAccessToken = createAccessTokenSource(settings);
  const verifySenderToken = createIdTokenVerifier({
    keysUrl: settings.GOOGLE_KEYS_URL,
    issuer: GOOGLE_ISSUERS,
    audience: settings.PLAY_NOTIFICATION_AUDIENCE,
  });

  async function callPlayApi(method: 'GET' | 'POST', path: string): Promise<Response> {
    return fetchFromProvider(`${purchasesUrl}/${path}`, {
      method,
      headers: { authorization: `Bearer ${await getAccessToken()}` },
    });
  }

  /** Returns null when Google Play does not know `purchaseToken`. */
  async function fetchSubscription(purchaseToken: string): Promise<StoreSubscription | null> {
    const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
    const response = await callPlayApi('GET', `subscriptionsv2/${tokenPath}`);
    if (INVALID_TOKEN_STATUSES.includes(response.status)) return null;
    const purchase = await readProviderJson(response, purchaseSchema);
    const [lineItem] = purchase.lineItems.toSorted(
      (first, second) => second.expiryTime - first.expiryTime,
    );
    if (!lineItem) return null;

    const state = STATE_BY_PLAY_STATE[purchase.subscriptionState] ?? 'expired';
    const needsAcknowledgement =
      state === 'active' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    const acknowledge = async (): Promise<void> =>
      assertProviderSuccess(
        await callPlayApi('POST', `subscriptions/${lineItem.productId}/${tokenPath}:acknowledge`),
      );
    return {
      purchaseId: purchaseToken,
      accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      productId: lineItem.productId,
      state,
      expiresAtMs: lineItem.expiryTime,
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      replacedPurchaseId: purchase.linkedPurchaseToken ?? null,
      acknowledge: needsAcknowledgement ? acknowledge : null,
    };
  }

  return {
    async verifyPurchase(purchaseToken) {
      const subscription = await fetchSubscription(purchaseToken);
      if (!subscription)
        throw createInvalidPurchaseError('Google Play has no subscription for purchaseToken');
      return subscription;
    },

    async verifyNotification({ payload, bearerToken }, nowMs) {
      const sender = await verifySenderToken(bearerToken, nowMs);
      if (
        sender.email !== settings.PLAY_NOTIFICATION_SENDER_EMAIL ||
        sender.email_verified !== true
      )
        throw createInvalidTokenError('The email claim is not the configured sender');
      const notification = parseNotification(payload);
      const event =
        notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
      if (!event || notification.packageName !== settings.PLAY_PACKAGE_NAME) return null;
      return fetchSubscription(event.purchaseToken);
    },
  };
}
