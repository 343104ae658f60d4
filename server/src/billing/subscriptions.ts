import { APP_STORES, getPremiumExpiry, SUBSCRIPTION_STATES, type AppStore } from '@evenweek/domain';
import { and, desc, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { StoreSubscription } from './storeClient';
import { setPremiumExpiry } from '../auth/members';
import type { Database } from '../db/connection';
import { users } from '../db/tables/accounts';
import { subscriptions } from '../db/tables/billing';
import type { CoreDependencies } from '../dependencies';
import { hashSecret } from '../http/hashSecret';

export const subscriptionStatusSchema = z
  .object({
    premiumExpiresAtMs: z.number().nullable(),
    subscription: z
      .object({
        store: z.enum(APP_STORES),
        productId: z.string(),
        state: z.enum(SUBSCRIPTION_STATES),
        expiresAtMs: z.number(),
        willRenew: z.boolean(),
      })
      .nullable()
      .describe('The subscription that gives access, or else the most recent one'),
  })
  .meta({ id: 'SubscriptionStatus' });
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

export interface SubscriptionCheck {
  store: AppStore;
  subscription: StoreSubscription;
  /** Taken before the store was asked. */
  checkedAtMs: number;
  /** The member who presented the purchase; null for a store notification. */
  claimantId: string | null;
}

function matchPurchase(store: AppStore, purchaseId: string): SQL | undefined {
  return and(
    eq(subscriptions.store, store),
    eq(subscriptions.purchaseIdHash, hashSecret(purchaseId)),
  );
}

async function findBoundUserId(
  database: Database,
  store: AppStore,
  purchaseId: string | null,
): Promise<string | null> {
  if (purchaseId === null) return null;
  const [row] = await database.select().from(subscriptions).where(matchPurchase(store, purchaseId));
  return row?.userId ?? null;
}

async function findExistingUserId(
  database: Database,
  accountId: string | null,
): Promise<string | null> {
  const userId = z.guid().safeParse(accountId).data;
  return userId && (await database.$count(users, eq(users.id, userId))) > 0 ? userId : null;
}

async function updatePremiumExpiry(dependencies: CoreDependencies, userId: string): Promise<void> {
  const rows = await dependencies.database
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId));
  await setPremiumExpiry(dependencies, userId, getPremiumExpiry(rows));
}

/**
 * Stores a subscription for its one owner, and returns that owner's id. The owner is the account that
 * paid; if that is unknown or deleted, the account that holds the purchase already, or else the claimant.
 */
export function storeSubscription(
  { database, getNowMs }: CoreDependencies,
  { store, subscription, checkedAtMs, claimantId }: SubscriptionCheck,
): Promise<string | null> {
  const { purchaseId, accountId, replacedPurchaseId, productId, state, expiresAtMs, willRenew } =
    subscription;
  const purchaseIdHash = hashSecret(purchaseId);

  return database.transaction(async (transaction) => {
    // A new purchase has no row to lock, and two members may claim it at once.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${purchaseIdHash}, 0))`,
    );
    const boundUserId = await findBoundUserId(transaction, store, purchaseId);
    const replacedUserId = await findBoundUserId(transaction, store, replacedPurchaseId);
    const userId =
      (await findExistingUserId(transaction, accountId)) ??
      boundUserId ??
      replacedUserId ??
      claimantId;
    if (userId === null) return null;

    const affectedUserIds = [...new Set([userId, boundUserId, replacedUserId])].filter(
      (id) => id !== null,
    );
    await transaction
      .select()
      .from(users)
      .where(inArray(users.id, affectedUserIds))
      .orderBy(users.id)
      .for('no key update');

    const values = { userId, productId, state, expiresAtMs, willRenew, checkedAtMs };
    await transaction
      .insert(subscriptions)
      .values({ store, purchaseIdHash, ...values })
      .onConflictDoUpdate({
        target: [subscriptions.store, subscriptions.purchaseIdHash],
        set: values,
        setWhere: lte(subscriptions.checkedAtMs, checkedAtMs),
      });
    if (replacedPurchaseId !== null && state === 'active') {
      await transaction
        .update(subscriptions)
        .set({ state: 'expired', willRenew: false })
        .where(matchPurchase(store, replacedPurchaseId));
    }
    for (const affectedUserId of affectedUserIds)
      await updatePremiumExpiry({ database: transaction, getNowMs }, affectedUserId);
    return userId;
  });
}

export async function getSubscriptionStatus(
  { database }: CoreDependencies,
  userId: string,
): Promise<SubscriptionStatus> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  const premiumExpiresAtMs = user?.premiumExpiresAtMs ?? null;
  const rows = await database
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(subscriptions.expiresAtMs));
  const subscription = rows.find((row) => getPremiumExpiry([row]) !== null) ?? rows[0] ?? null;
  return { premiumExpiresAtMs, subscription };
}
