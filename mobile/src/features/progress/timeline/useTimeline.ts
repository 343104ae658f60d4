import {
  addDaysToDate,
  buildTimeline,
  getPeriodEndingOn,
  MEASUREMENT_TYPES,
  TIMELINE_LEAD_IN_DAYS,
  type LocalDate,
  type Timeline,
} from '@evenweek/domain';
import { and, gte, inArray } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { measurements } from '@/db/tables/progress';
import { useLocalQuery } from '@/db/useLocalQuery';
import type { Option } from '@/design';
import { useToday } from '@/services/clock';

/** A number of days, or null for all time. */
export type TimelineRange = number | null;

export const DEFAULT_TIMELINE_RANGE: TimelineRange = 91;
export const TIMELINE_RANGES: readonly Option<TimelineRange>[] = [
  { value: 31, label: 'Month' },
  { value: DEFAULT_TIMELINE_RANGE, label: '3 months' },
  { value: 365, label: 'Year' },
  { value: null, label: 'All' },
];

async function readTimeline(
  db: Database,
  range: TimelineRange,
  today: LocalDate,
): Promise<Timeline> {
  const startDate = range === null ? null : getPeriodEndingOn(today, range).startDate;
  const { type, localDate, createdAtMs, value } = measurements;
  const entries = await db
    .select({ type, localDate, createdAtMs, value })
    .from(measurements)
    // Listing the types lets SQLite use the (type, local_date) index for the date range.
    .where(
      startDate === null
        ? undefined
        : and(
            inArray(type, MEASUREMENT_TYPES),
            gte(localDate, addDaysToDate(startDate, -TIMELINE_LEAD_IN_DAYS)),
          ),
    );
  return buildTimeline(entries, startDate, today);
}

export function useTimeline(range: TimelineRange): Timeline | undefined {
  const today = useToday();
  return useLocalQuery({
    key: ['timeline', range, today],
    topics: ['measurement'],
    read: (db) => readTimeline(db, range, today),
  });
}
