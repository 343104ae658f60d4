import { APP_STORES, SUBSCRIPTION_STATES } from '@evenweek/domain';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineInstant, defineUserId } from '../columns';

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text({ enum: APP_STORES }).notNull(),
    /** The hash of `StoreSubscription.purchaseId`. */
    purchaseIdHash: text().notNull(),
    userId: defineUserId(),
    productId: text().notNull(),
    state: text({ enum: SUBSCRIPTION_STATES }).notNull(),
    expiresAtMs: defineInstant().notNull(),
    willRenew: boolean().notNull(),
    /** When the store was asked. The answer to an earlier request never replaces this row. */
    checkedAtMs: defineInstant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseIdHash] }),
    index().on(table.userId),
  ],
);
