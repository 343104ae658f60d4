import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const reminderSettings = sqliteTable('reminder_settings', {
  id: text().$type<'reminderSettings'>().primaryKey(),
  isDoseReminderOn: integer({ mode: 'boolean' }).notNull(),
  isTitrationReminderOn: integer({ mode: 'boolean' }).notNull(),
  isWaterReminderOn: integer({ mode: 'boolean' }).notNull(),
  waterTimes: text({ mode: 'json' }).$type<string[]>().notNull(),
  isWeighInReminderOn: integer({ mode: 'boolean' }).notNull(),
  weighInWeekday: integer().notNull(),
  weighInTime: text().notNull(),
  isMedicineNameShown: integer({ mode: 'boolean' }).notNull(),
});
