import {
  MEASUREMENT_TYPES,
  type DoseLog,
  type LocalDate,
  type MealLog,
  type Measurement,
  type Medication,
  type SymptomLog,
  type WaterLog,
} from '@evenweek/domain';
import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { doseLogs, medications } from '@/db/tables/dose';
import { mealLogs } from '@/db/tables/meal';
import { measurements, symptomLogs } from '@/db/tables/progress';
import { waterLogs } from '@/db/tables/water';
import { useLocalQuery } from '@/db/useLocalQuery';

export type DayLogEntry = { atMs: number } & (
  | { type: 'doseLog'; record: DoseLog; medicine?: Pick<Medication, 'name' | 'route'> }
  | { type: 'mealLog'; record: MealLog }
  | { type: 'waterLog'; record: WaterLog }
  | { type: 'symptomLog'; record: SymptomLog }
  | { type: 'measurement'; record: Measurement }
);

/** Returns everything logged on `date`, newest first. */
async function readDayLog(db: Database, date: LocalDate): Promise<DayLogEntry[]> {
  const [doses, medicines, meals, drinks, symptoms, dayMeasurements] = await Promise.all([
    db.select().from(doseLogs).where(eq(doseLogs.localDate, date)),
    db
      .select({ id: medications.id, name: medications.name, route: medications.route })
      .from(medications),
    db.select().from(mealLogs).where(eq(mealLogs.localDate, date)),
    db.select().from(waterLogs).where(eq(waterLogs.localDate, date)),
    db.select().from(symptomLogs).where(eq(symptomLogs.localDate, date)),
    // Listing the types lets SQLite use the (type, local_date) index.
    db
      .select()
      .from(measurements)
      .where(and(inArray(measurements.type, MEASUREMENT_TYPES), eq(measurements.localDate, date))),
  ]);
  const entries: DayLogEntry[] = [
    ...doses.map((record) => ({
      type: 'doseLog' as const,
      record,
      atMs: record.takenAtMs,
      medicine: medicines.find(({ id }) => id === record.medicationId),
    })),
    ...meals.map((record) => ({ type: 'mealLog' as const, record, atMs: record.eatenAtMs })),
    ...drinks.map((record) => ({ type: 'waterLog' as const, record, atMs: record.atMs })),
    ...symptoms.map((record) => ({ type: 'symptomLog' as const, record, atMs: record.atMs })),
    ...dayMeasurements.map((record) => ({
      type: 'measurement' as const,
      record,
      atMs: record.createdAtMs,
    })),
  ];
  return entries.sort((first, second) => second.atMs - first.atMs);
}

export function useDayLog(date: LocalDate): DayLogEntry[] | undefined {
  return useLocalQuery({
    key: ['dayLog', date],
    topics: ['doseLog', 'mealLog', 'waterLog', 'symptomLog', 'measurement'],
    read: (db) => readDayLog(db, date),
  });
}
