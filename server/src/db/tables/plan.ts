import { PLAN_TAGS, type PlannedMeal } from '@evenweek/domain';
import {
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import { defineLocalDate, defineRecordKey } from '../columns';

export const planDays = pgTable(
  'plan_days',
  {
    ...defineRecordKey(),
    date: defineLocalDate().notNull(),
    tag: text({ enum: PLAN_TAGS }).notNull(),
    settingsKey: text().notNull(),
    targetKcal: doublePrecision().notNull(),
    meals: jsonb().$type<PlannedMeal[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const groceryItems = pgTable(
  'grocery_items',
  {
    ...defineRecordKey(),
    weekStart: defineLocalDate().notNull(),
    name: text().notNull(),
    qty: doublePrecision().notNull(),
    unit: text().notNull(),
    aisle: text().notNull(),
    checked: boolean().notNull(),
    custom: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.weekStart),
  ],
);

export const cycleLogs = pgTable(
  'cycle_logs',
  {
    ...defineRecordKey(),
    periodStart: defineLocalDate().notNull(),
    periodEnd: defineLocalDate(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
