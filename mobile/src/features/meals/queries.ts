import type { FavouriteMeal, LocalDate, MealLog } from '@evenweek/domain';
import { asc, between, desc, eq, ne } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { favouriteMeals, mealLogs } from '@/db/tables/meal';
import { useLocalQuery } from '@/db/useLocalQuery';

const RECENT_LOG_COUNT = 60;
const RECENT_MEAL_COUNT = 8;

/** Favourites are keyed by title, so that two phones that star the same meal make one favourite. */
export function getFavouriteId(title: string): string {
  return `favourite:${title.toLowerCase()}`;
}

export async function readMealLog(db: Database, id: string): Promise<MealLog | null> {
  const [mealLog] = await db.select().from(mealLogs).where(eq(mealLogs.id, id));
  return mealLog ?? null;
}

/** Returns the latest log of each title, newest first. */
async function readRecentMeals(db: Database): Promise<MealLog[]> {
  const logs = await db
    .select()
    .from(mealLogs)
    .where(ne(mealLogs.source, 'import'))
    .orderBy(desc(mealLogs.localDate), desc(mealLogs.eatenAtMs))
    .limit(RECENT_LOG_COUNT);
  return logs
    .filter((log, index) => logs.findIndex(({ title }) => title === log.title) === index)
    .slice(0, RECENT_MEAL_COUNT);
}

export function useRecentMeals(): MealLog[] | undefined {
  return useLocalQuery({ key: ['recentMeals'], topics: ['mealLog'], read: readRecentMeals });
}

export function useFavouriteMeals(): FavouriteMeal[] | undefined {
  return useLocalQuery({
    key: ['favouriteMeals'],
    topics: ['favouriteMeal'],
    read: (db) => db.select().from(favouriteMeals).orderBy(asc(favouriteMeals.title)),
  });
}

export function useMealLog(id: string): MealLog | null | undefined {
  return useLocalQuery({
    key: ['mealLog', id],
    topics: ['mealLog'],
    read: (db) => readMealLog(db, id),
  });
}

export function useMealLogsBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): MealLog[] | undefined {
  return useLocalQuery({
    key: ['mealLogsBetween', startDate, endDate],
    topics: ['mealLog'],
    read: (db) =>
      db
        .select()
        .from(mealLogs)
        .where(between(mealLogs.localDate, startDate, endDate))
        .orderBy(asc(mealLogs.eatenAtMs)),
  });
}
