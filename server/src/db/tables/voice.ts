import { pgTable, uuid } from 'drizzle-orm/pg-core';

import { defineUserId } from '../columns';

/** The one call that each member may hold. A call whose row is gone or replaced must end. */
export const voiceCalls = pgTable('voice_calls', {
  userId: defineUserId().primaryKey(),
  callId: uuid().notNull(),
});
