import { customType, index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { defineInstant, defineUserId } from '../columns';

const defineBytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserId(),
    jpeg: defineBytes().notNull(),
    /** When the photo was uploaded, or last found in use by a meal. */
    referencedAtMs: defineInstant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.referencedAtMs)],
);
