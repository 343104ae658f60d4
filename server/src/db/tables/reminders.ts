import { boolean, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineRecordKey } from '../columns';

export const reminderSettings = pgTable(
  'reminder_settings',
  {
    ...defineRecordKey<'reminderSettings'>(),
    isDoseReminderOn: boolean().notNull(),
    isTitrationReminderOn: boolean().notNull(),
    isWaterReminderOn: boolean().notNull(),
    waterTimes: jsonb().$type<string[]>().notNull(),
    isWeighInReminderOn: boolean().notNull(),
    weighInWeekday: integer().notNull(),
    weighInTime: text().notNull(),
    isMedicineNameShown: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
