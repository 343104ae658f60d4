import { summarizeDoses, type DoseHistory, type DoseSummary } from '@evenweek/domain';
import { desc } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { Topic } from '@/db/store';
import { doseLogs, medications, titrationSteps } from '@/db/tables/dose';
import { useLocalQuery } from '@/db/useLocalQuery';
import { useNowMs, useTimeZone } from '@/services/clock';

export const DOSE_TOPICS: readonly Topic[] = ['medication', 'titrationStep', 'doseLog'];

/** Returns every dose, newest first: the level is normalised over the whole history. */
export async function readDoseHistory(db: Database): Promise<DoseHistory> {
  return {
    medications: await db.select().from(medications),
    titrationSteps: await db.select().from(titrationSteps),
    doses: await db.select().from(doseLogs).orderBy(desc(doseLogs.takenAtMs)),
  };
}

export function useDoseHistory(): DoseHistory | undefined {
  return useLocalQuery({ key: ['doseHistory'], topics: DOSE_TOPICS, read: readDoseHistory });
}

export interface DoseState {
  history: DoseHistory;
  summary: DoseSummary;
}

/** Returns undefined while loading, and null when the member has no medication. */
export function useDoseState(): DoseState | null | undefined {
  const history = useDoseHistory();
  const nowMs = useNowMs();
  const timeZone = useTimeZone();
  if (!history) return undefined;
  const summary = summarizeDoses(history, nowMs, timeZone);
  return summary && { history, summary };
}

export function filterByMedication<Item extends { medicationId: string }>(
  items: readonly Item[],
  medicationId: string,
): Item[] {
  return items.filter((item) => item.medicationId === medicationId);
}
