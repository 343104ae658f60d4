import type { LocalDate, SymptomLog } from '@evenweek/domain';
import { between, sum } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { mealLogs } from '@/db/tables/meal';
import { symptomLogs } from '@/db/tables/progress';
import { useLocalQuery } from '@/db/useLocalQuery';

export interface DailyProtein {
  localDate: LocalDate;
  proteinG: number;
}

/** The member's other logs, which the chart overlays and reads out. */
export interface ChartLogs {
  symptoms: SymptomLog[];
  protein: DailyProtein[];
}

const NO_LOGS: ChartLogs = { symptoms: [], protein: [] };

async function readChartLogs(
  db: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<ChartLogs> {
  return {
    symptoms: await db
      .select()
      .from(symptomLogs)
      .where(between(symptomLogs.localDate, startDate, endDate)),
    protein: await db
      .select({ localDate: mealLogs.localDate, proteinG: sum(mealLogs.proteinG).mapWith(Number) })
      .from(mealLogs)
      .where(between(mealLogs.localDate, startDate, endDate))
      .groupBy(mealLogs.localDate),
  };
}

/** Returns no logs until they are read, so that the curve does not wait for them. */
export function useChartLogs(startDate: LocalDate, endDate: LocalDate): ChartLogs {
  return (
    useLocalQuery({
      key: ['levelChartLogs', startDate, endDate],
      topics: ['symptomLog', 'mealLog'],
      read: (db) => readChartLogs(db, startDate, endDate),
    }) ?? NO_LOGS
  );
}
