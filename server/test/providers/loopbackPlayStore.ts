import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { DAY_MS } from '@evenweek/domain';
import type { InjectOptions } from 'fastify';
import { jwtVerify, type JWTPayload } from 'jose';

import {
  exportPem,
  PROVIDER_KEY_SET,
  signIdToken,
  startLoopbackServer,
  type LoopbackServer,
} from './loopbackServer';
import type { Environment } from '../../src/environment';

const PACKAGE_NAME = 'com.example.evenweek';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const SERVICE_ACCOUNT_EMAIL = 'billing@example.com';
const SERVICE_ACCOUNT_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });
const SENDER = {
  iss: 'https://accounts.google.com',
  sub: 'sender',
  aud: 'evenweek-billing',
  email: 'push@example.com',
  email_verified: true,
};
const ACCESS_TOKEN = 'access-token';

export interface PlaySubscription {
  purchaseToken: string;
  /** Without the prefix `SUBSCRIPTION_STATE_`. */
  state: string;
  expiresAtMs: number;
  acknowledgementCount: number;
  isAcknowledgementFailing?: boolean;
  accountId?: string;
  linkedPurchaseToken?: string;
}

export interface LoopbackPlayStore extends LoopbackServer {
  environment: Environment;
  /** Adds a subscription. Mutating the result changes what the store reports. */
  addSubscription: (overrides?: Partial<PlaySubscription>) => PlaySubscription;
}

export async function createPushRequest(
  { purchaseToken }: PlaySubscription,
  senderClaims: JWTPayload = {},
): Promise<InjectOptions> {
  const notification = { packageName: PACKAGE_NAME, subscriptionNotification: { purchaseToken } };
  return {
    method: 'POST',
    url: '/subscription/notifications/google',
    headers: { authorization: `Bearer ${await signIdToken({ ...SENDER, ...senderClaims })}` },
    payload: { message: { data: btoa(JSON.stringify(notification)) } },
  };
}

function serializeSubscription(subscription: PlaySubscription): object {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${subscription.state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${subscription.acknowledgementCount > 0 ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: subscription.linkedPurchaseToken,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: subscription.accountId },
    lineItems: [
      {
        productId: 'evenweek_premium_monthly',
        expiryTime: new Date(subscription.expiresAtMs).toISOString(),
        autoRenewingPlan: { autoRenewEnabled: subscription.state !== 'CANCELED' },
      },
    ],
  };
}

export async function startLoopbackPlayStore(): Promise<LoopbackPlayStore> {
  const subscriptions = new Map<string, PlaySubscription>();

  const server = await startLoopbackServer((app) => {
    app.addHook('onRequest', async (request, reply) => {
      const isAuthorized = request.headers.authorization === `Bearer ${ACCESS_TOKEN}`;
      return request.url.startsWith(PURCHASES_PATH) && !isAuthorized
        ? reply.code(401).send()
        : undefined;
    });
    app.get('/certs', async () => PROVIDER_KEY_SET);
    app.post<{ Body: { assertion: string } }>('/token', async (request) => {
      await jwtVerify(request.body.assertion, SERVICE_ACCOUNT_KEYS.publicKey, {
        issuer: SERVICE_ACCOUNT_EMAIL,
      });
      return { access_token: ACCESS_TOKEN, expires_in: 3600 };
    });
    app.get<{ Params: { token: string } }>(
      `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
      async (request, reply) => {
        const subscription = subscriptions.get(request.params.token);
        return subscription ? serializeSubscription(subscription) : reply.code(404).send();
      },
    );
    app.post<{ Params: { action: string } }>(
      `${PURCHASES_PATH}/subscriptions/evenweek_premium_monthly/tokens/:action`,
      async (request, reply) => {
        const subscription = subscriptions.get(request.params.action.replace(/:acknowledge$/, ''));
        if (!subscription) return reply.code(404).send();
        if (subscription.isAcknowledgementFailing) return reply.code(409).send();
        subscription.acknowledgementCount += 1;
        return reply.code(204).send();
      },
    );
  });

  return {
    ...server,
    environment: {
      PLAY_PACKAGE_NAME: PACKAGE_NAME,
      PLAY_SERVICE_ACCOUNT_EMAIL: SERVICE_ACCOUNT_EMAIL,
      PLAY_SERVICE_ACCOUNT_PRIVATE_KEY: exportPem(SERVICE_ACCOUNT_KEYS.privateKey),
      PLAY_NOTIFICATION_AUDIENCE: SENDER.aud,
      PLAY_NOTIFICATION_SENDER_EMAIL: SENDER.email,
      PLAY_API_URL: server.url,
      GOOGLE_TOKEN_URL: `${server.url}/token`,
      GOOGLE_KEYS_URL: `${server.url}/certs`,
    },
    addSubscription(overrides) {
      const subscription = {
        purchaseToken: randomUUID(),
        state: 'ACTIVE',
        expiresAtMs: Date.now() + 30 * DAY_MS,
        acknowledgementCount: 0,
        ...overrides,
      };
      subscriptions.set(subscription.purchaseToken, subscription);
      return subscription;
    },
  };
}
