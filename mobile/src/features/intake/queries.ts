import { sumBy, sumNutrients, type LocalDate, type NutrientTotals } from '@evenweek/domain';
import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { Topic } from '@/db/store';
import { mealLogs } from '@/db/tables/meal';
import { waterLogs } from '@/db/tables/water';
import { useLocalQuery } from '@/db/useLocalQuery';

export interface Intake extends NutrientTotals {
  waterMl: number;
}

export const INTAKE_TOPICS: readonly Topic[] = ['mealLog', 'waterLog'];

export async function readIntake(db: Database, date: LocalDate): Promise<Intake> {
  const [meals, drinks] = await Promise.all([
    db
      .select({ proteinG: mealLogs.proteinG, fibreG: mealLogs.fibreG, kcal: mealLogs.kcal })
      .from(mealLogs)
      .where(eq(mealLogs.localDate, date)),
    db.select({ ml: waterLogs.ml }).from(waterLogs).where(eq(waterLogs.localDate, date)),
  ]);
  return { ...sumNutrients(meals), waterMl: sumBy(drinks, (drink) => drink.ml) };
}

export function useIntake(date: LocalDate): Intake | undefined {
  return useLocalQuery({
    key: ['intake', date],
    topics: INTAKE_TOPICS,
    read: (db) => readIntake(db, date),
  });
}
