import {
  addDaysToDate,
  buildPlanCalendar,
  createSave,
  listUnsavedDays,
  PLAN_DAY_COUNT,
  planWeek,
  type Catalogue,
  type DayPlan,
  type LocalDate,
  type PlanInput,
  type RecordWrite,
} from '@evenweek/domain';
import { desc, eq, gte } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { Topic } from '@/db/store';
import { doseLogs, medications } from '@/db/tables/dose';
import { mealLogs } from '@/db/tables/meal';
import { cycleLogs, planDays } from '@/db/tables/plan';
import { symptomLogs } from '@/db/tables/progress';
import { useLocalQuery } from '@/db/useLocalQuery';
import {
  readPreferences,
  readProfile,
  readTargets,
  TARGET_TOPICS,
} from '@/features/profile/queries';
import { useToday } from '@/services/clock';

import { useCatalogue } from './catalogue/catalogueCache';

const RECENT_DOSE_COUNT = 10;

/** Everything that a plan depends on, other than the stored plan itself. */
export const PLAN_INPUT_TOPICS: readonly Topic[] = [
  ...TARGET_TOPICS,
  'preferences',
  'medication',
  'doseLog',
  'symptomLog',
  'cycleLog',
  'mealLog',
];

export interface Plan {
  catalogue: Catalogue;
  input: PlanInput;
  /** Today, then the six days after it. */
  week: DayPlan[];
}

/** Plans the week from the stored records, without writing. Returns null before onboarding. */
export async function readPlan(
  db: Database,
  catalogue: Catalogue,
  today: LocalDate,
): Promise<Plan | null> {
  const [profile, targets] = await Promise.all([readProfile(db), readTargets(db, today)]);
  if (!profile || !targets) return null;
  const lastWeekDate = addDaysToDate(today, -PLAN_DAY_COUNT);
  const calendar = buildPlanCalendar({
    today,
    profile,
    medications: await db.select().from(medications),
    doses: await db
      .select()
      .from(doseLogs)
      .orderBy(desc(doseLogs.takenAtMs))
      .limit(RECENT_DOSE_COUNT),
    symptomLogs: await db
      .select()
      .from(symptomLogs)
      .where(gte(symptomLogs.localDate, lastWeekDate)),
    periods: await db.select().from(cycleLogs),
  });
  const input: PlanInput = {
    meals: catalogue.meals,
    calendar,
    preferences: await readPreferences(db),
    targets,
    hasProteinLimit: profile.hasProteinLimit,
    storedDays: await db.select().from(planDays).where(gte(planDays.date, lastWeekDate)),
    mealLogs: await db.select().from(mealLogs).where(eq(mealLogs.localDate, today)),
  };
  return { catalogue, input, week: planWeek(input) };
}

export function usePlan(): Plan | undefined {
  const today = useToday();
  const catalogue = useCatalogue();
  const plan = useLocalQuery({
    key: ['plan', today, catalogue?.version],
    topics: [...PLAN_INPUT_TOPICS, 'planDay'],
    read: async (db) => (catalogue ? readPlan(db, catalogue, today) : null),
  });
  return plan ?? undefined;
}

/** Returns the writes that store `week`; none for a day that is already stored. */
export function createPlanWrites(plan: Plan, week: readonly DayPlan[] = plan.week): RecordWrite[] {
  return listUnsavedDays(plan.input, week).map((record) => createSave('planDay', record));
}
