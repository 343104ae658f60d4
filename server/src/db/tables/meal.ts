import { MEAL_SOURCES, type FoodItem } from '@evenweek/domain';
import { doublePrecision, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineInstant, defineLocalDate, defineRecordKey } from '../columns';

export const mealLogs = pgTable(
  'meal_logs',
  {
    ...defineRecordKey(),
    eatenAtMs: defineInstant().notNull(),
    localDate: defineLocalDate().notNull(),
    title: text().notNull(),
    source: text({ enum: MEAL_SOURCES }).notNull(),
    photoUrl: text(),
    mealId: text(),
    items: jsonb().$type<FoodItem[]>().notNull(),
    proteinG: doublePrecision().notNull(),
    fibreG: doublePrecision().notNull(),
    kcal: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.localDate),
  ],
);

export const favouriteMeals = pgTable(
  'favourite_meals',
  {
    ...defineRecordKey(),
    title: text().notNull(),
    items: jsonb().$type<FoodItem[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
