import { MEAL_SOURCES, type FoodItem } from '@evenweek/domain';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const mealLogs = sqliteTable(
  'meal_logs',
  {
    id: text().primaryKey(),
    eatenAtMs: integer().notNull(),
    localDate: text().notNull(),
    title: text().notNull(),
    source: text({ enum: MEAL_SOURCES }).notNull(),
    photoUrl: text(),
    mealId: text(),
    items: text({ mode: 'json' }).$type<FoodItem[]>().notNull(),
    proteinG: real().notNull(),
    fibreG: real().notNull(),
    kcal: real().notNull(),
  },
  (table) => [index('meal_logs_local_date').on(table.localDate)],
);

export const favouriteMeals = sqliteTable('favourite_meals', {
  id: text().primaryKey(),
  title: text().notNull(),
  items: text({ mode: 'json' }).$type<FoodItem[]>().notNull(),
});
