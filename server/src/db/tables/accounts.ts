import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** Set only from a verified purchase. */
  premiumExpiresAtMs: bigint({ mode: 'number' }),
  /** The last sync sequence number issued to this user; incremented under this row's lock. */
  syncSequence: bigint({ mode: 'number' }).notNull().default(0),
  createdAtMs: bigint({ mode: 'number' }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Becomes null when the account is deleted, so that the token is answered with `account_deleted`. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAtMs: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAtMs: bigint({ mode: 'number' }).notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAtMs: bigint({ mode: 'number' }).notNull(),
});
