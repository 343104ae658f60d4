import {
  computeSymptomPattern,
  countSymptoms,
  createSymptomAxis,
  findCurrentMedication,
  getDaysSinceShot,
  getPeriodEndingOn,
  type DoseLog,
  type LocalDate,
  type SymptomAxis,
  type SymptomLog,
  type SymptomPattern,
} from '@evenweek/domain';
import { desc, eq, gte, lte, max, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { Topic } from '@/db/store';
import { doseLogs, medications } from '@/db/tables/dose';
import { symptomLogs } from '@/db/tables/progress';
import { useLocalQuery } from '@/db/useLocalQuery';
import { useToday } from '@/services/clock';

export interface SymptomPatterns {
  axis: SymptomAxis;
  overall: SymptomPattern;
  /** The logged symptoms, most frequent first. */
  bySymptom: SymptomPattern[];
}

export interface SymptomHistoryEntry extends SymptomLog {
  /** Null before the first shot, and on a daily medicine. */
  daysSinceShot: number | null;
}

const WEEKLY_PATTERN_DAY_COUNT = 84;
const DAILY_PATTERN_DAY_COUNT = 28;
const SYMPTOM_PATTERN_TOPICS: readonly Topic[] = ['symptomLog', 'doseLog', 'medication'];

/** Matches the doses from `startDate` on, and the last one before it, from which its days count. */
export function matchDosesCovering(db: Database, startDate: LocalDate): SQL {
  const previousDate = db
    .select({ date: max(doseLogs.localDate) })
    .from(doseLogs)
    .where(lte(doseLogs.localDate, startDate));
  return gte(doseLogs.localDate, sql`coalesce(${previousDate}, ${startDate})`);
}

async function readDoseDates(
  db: Database,
  startDate: LocalDate,
): Promise<Pick<DoseLog, 'medicationId' | 'localDate'>[]> {
  return db
    .select({ medicationId: doseLogs.medicationId, localDate: doseLogs.localDate })
    .from(doseLogs)
    .where(matchDosesCovering(db, startDate))
    .orderBy(doseLogs.localDate, doseLogs.takenAtMs);
}

export async function readSymptomLogsFrom(
  db: Database,
  startDate: LocalDate,
): Promise<SymptomLog[]> {
  return db.select().from(symptomLogs).where(gte(symptomLogs.localDate, startDate));
}

async function readSymptomPatterns(db: Database, today: LocalDate): Promise<SymptomPatterns> {
  const allMedications = await db.select().from(medications);
  const medication = findCurrentMedication(allMedications);
  const period = getPeriodEndingOn(
    today,
    medication?.frequency === 'daily' ? DAILY_PATTERN_DAY_COUNT : WEEKLY_PATTERN_DAY_COUNT,
  );
  const [doses, logs] = await Promise.all([
    readDoseDates(db, period.startDate),
    readSymptomLogsFrom(db, period.startDate),
  ]);
  const axis = createSymptomAxis({ medication, medications: allMedications, doses, period });
  return {
    axis,
    overall: computeSymptomPattern(axis, logs, null),
    bySymptom: countSymptoms(logs).map(({ symptom }) => computeSymptomPattern(axis, logs, symptom)),
  };
}

async function readSymptomHistory(db: Database, limit: number): Promise<SymptomHistoryEntry[]> {
  const logs = await db
    .select()
    .from(symptomLogs)
    .orderBy(desc(symptomLogs.localDate), desc(symptomLogs.atMs))
    .limit(limit);
  const oldestLog = logs.at(-1);
  if (!oldestLog) return [];
  const [doses, dailyMedications] = await Promise.all([
    readDoseDates(db, oldestLog.localDate),
    db.select({ id: medications.id }).from(medications).where(eq(medications.frequency, 'daily')),
  ]);
  return logs.map((log) => {
    const lastDoses = doses.filter((dose) => dose.localDate <= log.localDate).slice(-1);
    const isDaily = dailyMedications.some(({ id }) => id === lastDoses[0]?.medicationId);
    return { ...log, daysSinceShot: isDaily ? null : getDaysSinceShot(lastDoses, log.localDate) };
  });
}

export function useSymptomPatterns(): SymptomPatterns | undefined {
  const today = useToday();
  return useLocalQuery({
    key: ['symptomPatterns', today],
    topics: SYMPTOM_PATTERN_TOPICS,
    read: (db) => readSymptomPatterns(db, today),
  });
}

/** Returns the newest `limit` logs. */
export function useSymptomHistory(limit: number): SymptomHistoryEntry[] | undefined {
  return useLocalQuery({
    key: ['symptomHistory', limit],
    topics: SYMPTOM_PATTERN_TOPICS,
    read: (db) => readSymptomHistory(db, limit),
  });
}

export function useSymptomLogsFrom(startDate: LocalDate): SymptomLog[] | undefined {
  return useLocalQuery({
    key: ['symptomLogsFrom', startDate],
    topics: ['symptomLog'],
    read: (db) => readSymptomLogsFrom(db, startDate),
  });
}

export function useSymptomLog(id: string): SymptomLog | null | undefined {
  return useLocalQuery({
    key: ['symptomLog', id],
    topics: ['symptomLog'],
    read: async (db) =>
      (await db.select().from(symptomLogs).where(eq(symptomLogs.id, id)))[0] ?? null,
  });
}
