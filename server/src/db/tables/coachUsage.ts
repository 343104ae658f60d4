import { integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { defineInstant, defineUserId } from '../columns';

/** The free member's current day of messages. It does not sync, so no client can change it. */
export const coachQuotas = pgTable(
  'coach_quotas',
  {
    userId: defineUserId(),
    messageCount: integer().notNull(),
    /** Fixed by the day's first counted message, so a later change of time zone cannot bring it forward. */
    resetsAtMs: defineInstant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);
