import { bigint, date, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './tables/accounts';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the column builder types. */

export const defineUserId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** The columns of the `(user_id, id)` primary key that every record table has. */
export const defineRecordKey = <Id extends string = string>() => ({
  userId: defineUserId(),
  id: text().$type<Id>().notNull(),
});

export const defineInstant = () => bigint({ mode: 'number' });

export const defineLocalDate = () => date({ mode: 'string' });
