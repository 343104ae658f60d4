import {
  buildMonthlyReport,
  getReportMonth,
  getReportPeriod,
  type LocalDate,
  type MonthlyReport,
  type Report,
  type ReportMonth,
} from '@evenweek/domain';
import { and, between, desc, eq, inArray, lte, min, or } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { Topic } from '@/db/store';
import { doseLogs, medications } from '@/db/tables/dose';
import { mealLogs } from '@/db/tables/meal';
import { measurements, reports, symptomLogs } from '@/db/tables/progress';
import { useLocalQuery } from '@/db/useLocalQuery';
import { readProfile, readTargets, TARGET_TOPICS } from '@/features/profile/queries';
import { matchDosesCovering } from '@/features/symptoms/queries';
import { useToday } from '@/services/clock';

const LOG_TOPICS: readonly Topic[] = ['doseLog', 'mealLog', 'measurement', 'symptomLog'];

export async function readMonthlyReport(
  db: Database,
  month: ReportMonth,
  today: LocalDate,
): Promise<MonthlyReport> {
  const { startDate, endDate } = getReportPeriod(month, today);
  const isWeight = eq(measurements.type, 'weight_kg');
  const firstWeightDate = db
    .select({ date: min(measurements.localDate) })
    .from(measurements)
    .where(isWeight);
  const [profile, targets, allMedications, doses, entries, proteinEntries, logs] =
    await Promise.all([
      readProfile(db),
      readTargets(db, today),
      db.select().from(medications),
      db
        .select()
        .from(doseLogs)
        .where(and(matchDosesCovering(db, startDate), lte(doseLogs.localDate, endDate))),
      db
        .select()
        .from(measurements)
        .where(
          or(
            between(measurements.localDate, startDate, endDate),
            and(isWeight, inArray(measurements.localDate, firstWeightDate)),
          ),
        ),
      db
        .select({ localDate: mealLogs.localDate, proteinG: mealLogs.proteinG })
        .from(mealLogs)
        .where(between(mealLogs.localDate, startDate, endDate)),
      db
        .select()
        .from(symptomLogs)
        .where(between(symptomLogs.localDate, startDate, endDate)),
    ]);
  if (!profile || !targets) throw new Error(`The report for ${month} requires a profile`);
  return buildMonthlyReport({
    month,
    today,
    profile,
    proteinTargetG: targets.proteinG,
    medications: allMedications,
    doses,
    measurements: entries,
    proteinEntries,
    symptomLogs: logs,
  });
}

/** Returns 0 if `month` has no report. */
export async function readReportCreatedAtMs(db: Database, month: ReportMonth): Promise<number> {
  const [report] = await db.select().from(reports).where(eq(reports.month, month));
  return report?.createdAtMs ?? 0;
}

async function readFirstMonth(db: Database, today: LocalDate): Promise<ReportMonth> {
  const results = await Promise.all(
    [doseLogs, mealLogs, measurements, symptomLogs].map((table) =>
      db.select({ date: min(table.localDate) }).from(table),
    ),
  );
  const [firstDate = today] = [today, ...results.flatMap(([row]) => row?.date ?? [])].sort();
  return getReportMonth(firstDate);
}

export function useMonthlyReport(month: ReportMonth): MonthlyReport | undefined {
  const today = useToday();
  return useLocalQuery({
    key: ['monthlyReport', month, today],
    topics: [...LOG_TOPICS, ...TARGET_TOPICS, 'medication'],
    read: (db) => readMonthlyReport(db, month, today),
  });
}

/** Returns the month of the member's earliest log. */
export function useFirstReportMonth(): ReportMonth | undefined {
  const today = useToday();
  return useLocalQuery({
    key: ['firstReportMonth', today],
    topics: LOG_TOPICS,
    read: (db) => readFirstMonth(db, today),
  });
}

export function usePastReports(): Report[] | undefined {
  return useLocalQuery({
    key: ['pastReports'],
    topics: ['report'],
    read: (db) => db.select().from(reports).orderBy(desc(reports.month)),
  });
}
