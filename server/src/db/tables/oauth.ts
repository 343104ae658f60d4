import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineInstant, defineUserId } from '../columns';

export const providerIdentities = pgTable(
  'provider_identities',
  {
    provider: text({ enum: ['apple', 'google'] }).notNull(),
    /** The `sub` claim, which stays the same when the email address changes. */
    subject: text().notNull(),
    userId: defineUserId(),
    /** Apple only. Kept so that it can be revoked when the account is deleted. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const signInNonces = pgTable('sign_in_nonces', {
  nonceHash: text().primaryKey(),
  expiresAtMs: defineInstant().notNull(),
});
