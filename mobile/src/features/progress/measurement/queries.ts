import { MEASUREMENT_TYPES, type Measurement, type MeasurementType } from '@evenweek/domain';
import { and, desc, eq, max, or } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { measurements } from '@/db/tables/progress';
import { useLocalQuery } from '@/db/useLocalQuery';

export type LatestMeasurements = Partial<Record<MeasurementType, Measurement>>;

async function readLatestMeasurements(db: Database): Promise<LatestMeasurements> {
  const conditions = MEASUREMENT_TYPES.map((type) => {
    const latestDate = db
      .select({ date: max(measurements.localDate) })
      .from(measurements)
      .where(eq(measurements.type, type));
    return and(eq(measurements.type, type), eq(measurements.localDate, latestDate));
  });
  const rows = await db
    .select()
    .from(measurements)
    .where(or(...conditions))
    .orderBy(measurements.createdAtMs);
  return Object.fromEntries(rows.map((row) => [row.type, row]));
}

export function useLatestMeasurements(): LatestMeasurements | undefined {
  return useLocalQuery({
    key: ['latestMeasurements'],
    topics: ['measurement'],
    read: readLatestMeasurements,
  });
}

/** Returns the newest `limit` measurements of `type`. */
export function useMeasurementHistory(
  type: MeasurementType,
  limit: number,
): Measurement[] | undefined {
  return useLocalQuery({
    key: ['measurementHistory', type, limit],
    topics: ['measurement'],
    read: (db) =>
      db
        .select()
        .from(measurements)
        .where(eq(measurements.type, type))
        .orderBy(desc(measurements.localDate), desc(measurements.createdAtMs))
        .limit(limit),
  });
}

export function useMeasurement(id: string): Measurement | null | undefined {
  return useLocalQuery({
    key: ['measurement', id],
    topics: ['measurement'],
    read: async (db) =>
      (await db.select().from(measurements).where(eq(measurements.id, id)))[0] ?? null,
  });
}
