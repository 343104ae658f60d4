import { APP_STORES, isPremiumProduct, type AppStore } from '@evenweek/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import {
  createInvalidPurchaseError,
  type StoreClient,
  type StoreNotification,
} from './storeClient';
import {
  getSubscriptionStatus,
  storeSubscription,
  subscriptionStatusSchema,
} from './subscriptions';
import { getBearerToken, requireMember } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import { ApiError, ERROR_RESPONSES, redactError } from '../http/errors';
import { limitByMember } from '../http/rateLimit';

const MAX_PURCHASE_TOKEN_LENGTH = 16_384;
const MAX_NOTIFICATION_LENGTH = 65_536;

function requireStoreClient({ storeClients }: ServerDependencies, store: AppStore): StoreClient {
  const client = storeClients[store];
  if (!client)
    throw new ApiError(503, 'store_not_configured', `The store ${store} is not configured`);
  return client;
}

async function applyPurchase(
  dependencies: ServerDependencies,
  store: AppStore,
  purchaseToken: string,
  claimantId: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const checkedAtMs = dependencies.getNowMs();
  const subscription = await requireStoreClient(dependencies, store).verifyPurchase(purchaseToken);
  if (!isPremiumProduct(subscription.productId))
    throw createInvalidPurchaseError(
      `productId ${subscription.productId} is not a premium product`,
    );
  const ownerId = await storeSubscription(dependencies, {
    store,
    subscription,
    checkedAtMs,
    claimantId,
  });
  try {
    await subscription.acknowledge?.();
  } catch (error) {
    // The purchase is stored. The store's notification and the app's next submission both retry.
    log.warn(redactError(error), 'Acknowledging the purchase failed');
  }
  if (ownerId !== claimantId)
    throw new ApiError(
      409,
      'purchase_of_other_account',
      'The purchase is bound to another account',
    );
}

async function applyNotification(
  dependencies: ServerDependencies,
  store: AppStore,
  notification: StoreNotification,
): Promise<void> {
  const checkedAtMs = dependencies.getNowMs();
  const subscription = await requireStoreClient(dependencies, store).verifyNotification(
    notification,
    checkedAtMs,
  );
  if (!subscription || !isPremiumProduct(subscription.productId)) return;
  const ownerId = await storeSubscription(dependencies, {
    store,
    subscription,
    checkedAtMs,
    claimantId: null,
  });
  // A purchase that reaches no account stays unacknowledged, so that the store refunds it.
  if (ownerId !== null) await subscription.acknowledge?.();
}

const memberRoutes: FastifyPluginAsyncZod = async (app) => {
  const { dependencies } = app;
  requireMember(app);

  app.get(
    '/subscription',
    {
      schema: {
        summary: 'Get the subscription of the signed-in account',
        response: { 200: subscriptionStatusSchema, ...ERROR_RESPONSES },
      },
    },
    (request) => getSubscriptionStatus(dependencies, request.member.id),
  );

  app.post(
    '/subscription/purchases',
    {
      onRequest: limitByMember,
      schema: {
        summary: 'Verify a store purchase and bind it to the signed-in account',
        body: z.object({
          store: z.enum(APP_STORES),
          purchaseToken: z
            .string()
            .max(MAX_PURCHASE_TOKEN_LENGTH)
            .regex(
              /^[\w-][\w.-]*$/,
              'Must contain only letters, digits, dots, hyphens and underscores',
            )
            .describe('Apple’s signed transaction or Google’s purchase token'),
        }),
        response: { 200: subscriptionStatusSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      await applyPurchase(
        dependencies,
        request.body.store,
        request.body.purchaseToken,
        request.member.id,
        request.log,
      );
      return getSubscriptionStatus(dependencies, request.member.id);
    },
  );
};

/** Both stores redeliver a notification until they get a 2xx status. */
export const billingRoutes: FastifyPluginAsyncZod = async (app) => {
  const { dependencies } = app;
  const payloadSchema = z.string().max(MAX_NOTIFICATION_LENGTH);
  app.register(memberRoutes);

  app.post(
    '/subscription/notifications/apple',
    {
      schema: {
        summary: 'Receive an App Store Server Notification, version 2',
        body: z.object({ signedPayload: payloadSchema }),
        response: { 204: z.undefined(), ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      await applyNotification(dependencies, 'apple', {
        payload: request.body.signedPayload,
        bearerToken: '',
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/subscription/notifications/google',
    {
      schema: {
        summary: 'Receive a Google Play developer notification from an authenticated Pub/Sub push',
        body: z.object({ message: z.object({ data: payloadSchema }) }),
        response: { 204: z.undefined(), ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const notification = {
        payload: request.body.message.data,
        bearerToken: getBearerToken(request),
      };
      await applyNotification(dependencies, 'google', notification);
      return reply.code(204).send();
    },
  );
};
