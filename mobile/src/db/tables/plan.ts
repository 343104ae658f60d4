import { PLAN_TAGS, type PlannedMeal } from '@evenweek/domain';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const planDays = sqliteTable('plan_days', {
  id: text().primaryKey(),
  date: text().notNull(),
  tag: text({ enum: PLAN_TAGS }).notNull(),
  settingsKey: text().notNull(),
  targetKcal: real().notNull(),
  meals: text({ mode: 'json' }).$type<PlannedMeal[]>().notNull(),
});

export const groceryItems = sqliteTable(
  'grocery_items',
  {
    id: text().primaryKey(),
    weekStart: text().notNull(),
    name: text().notNull(),
    qty: real().notNull(),
    unit: text().notNull(),
    aisle: text().notNull(),
    checked: integer({ mode: 'boolean' }).notNull(),
    custom: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('grocery_items_week_start').on(table.weekStart)],
);

export const cycleLogs = sqliteTable('cycle_logs', {
  id: text().primaryKey(),
  periodStart: text().notNull(),
  periodEnd: text(),
});
