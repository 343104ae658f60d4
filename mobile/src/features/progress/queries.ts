import {
  computeWeightChange,
  createDailySeries,
  listDoseSteps,
  summarizeWeight,
  type DatedValue,
  type DoseStep,
  type LocalDate,
  type Profile,
  type WeightChange,
  type WeightSummary,
} from '@evenweek/domain';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { doseLogs, medications } from '@/db/tables/dose';
import { measurements } from '@/db/tables/progress';
import { useLocalQuery } from '@/db/useLocalQuery';
import { useProfile } from '@/features/profile/queries';
import { useToday } from '@/services/clock';

export interface DoseStepResult extends DoseStep {
  weightChange: WeightChange | null;
}

export interface ProgressSummary {
  weight: WeightSummary | null;
  /** Oldest first. */
  doseSteps: DoseStepResult[];
}

const EARLIEST_DATE = '0000-01-01';
const LATEST_DATE = '9999-12-31';

/** Reads the weigh-ins just before and after each of `dates`, by index, however long the history is. */
async function readWeightsAround(db: Database, dates: readonly LocalDate[]): Promise<DatedValue[]> {
  const isWeight = eq(measurements.type, 'weight_kg');
  const boundaries = sql`json_each(${JSON.stringify(dates)}) as boundary`;
  const neighbourDates = sql`(
    select (select max(${measurements.localDate}) from ${measurements} where ${isWeight} and ${measurements.localDate} <= boundary.value) from ${boundaries}
    union
    select (select min(${measurements.localDate}) from ${measurements} where ${isWeight} and ${measurements.localDate} >= boundary.value) from ${boundaries}
  )`;
  return createDailySeries(
    await db
      .select()
      .from(measurements)
      .where(and(isWeight, inArray(measurements.localDate, neighbourDates))),
  );
}

export async function readProgressSummary(
  db: Database,
  profile: Profile,
  today: LocalDate,
): Promise<ProgressSummary> {
  const [allMedications, doses] = await Promise.all([
    db.select().from(medications),
    db
      .select({
        medicationId: doseLogs.medicationId,
        doseMg: doseLogs.doseMg,
        localDate: doseLogs.localDate,
      })
      .from(doseLogs)
      .where(lte(doseLogs.localDate, today))
      .orderBy(doseLogs.localDate, doseLogs.takenAtMs),
  ]);
  const steps = listDoseSteps(doses, allMedications, today);
  const weights = await readWeightsAround(db, [
    EARLIEST_DATE,
    ...steps.flatMap((step) => [step.startDate, step.endDate]),
    LATEST_DATE,
  ]);
  return {
    weight: summarizeWeight(weights, profile),
    doseSteps: steps.map((step) => ({ ...step, weightChange: computeWeightChange(weights, step) })),
  };
}

export function useProgressSummary(): ProgressSummary | undefined {
  const profile = useProfile();
  const today = useToday();
  return useLocalQuery({
    key: ['progressSummary', profile, today],
    topics: ['measurement', 'doseLog', 'medication'],
    read: (db) => readProgressSummary(db, profile, today),
  });
}
