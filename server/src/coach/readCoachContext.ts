import {
  createMemberSnapshot,
  DAY_MS,
  DEFAULT_PREFERENCES,
  DEFAULT_TARGET_OVERRIDES,
  COACH_CONTEXT_DAY_COUNT,
  getLocalDate,
  type ChatMessage,
  type CoachRecords,
  type CycleLog,
  type MemberSnapshot,
  type MemoryItem,
  type Preferences,
} from '@evenweek/domain';
import { and, asc, desc, eq, gte } from 'drizzle-orm';

import type { Database } from '../db/connection';
import { chatMessages, memoryItems } from '../db/tables/coach';
import { doseLogs, medications, titrationSteps } from '../db/tables/dose';
import { mealLogs } from '../db/tables/meal';
import { cycleLogs } from '../db/tables/plan';
import { preferences, profiles, targetOverrides } from '../db/tables/profile';
import { measurements, symptomLogs } from '../db/tables/progress';
import { waterLogs } from '../db/tables/water';
import type { CoreDependencies } from '../dependencies';

export interface ContextRecords extends CoachRecords {
  preferences: Preferences;
  firstWeight: CoachRecords['latestWeight'];
  latestPeriods: readonly CycleLog[];
  /** Most recently changed first. */
  memories: readonly MemoryItem[];
  /** Oldest first. */
  recentMessages: readonly ChatMessage[];
}

export interface CoachContext extends ContextRecords {
  nowMs: number;
  timeZone: string;
  snapshot: MemberSnapshot;
}

/** The zone of a member whose onboarding has not synced. */
export const DEFAULT_TIME_ZONE = 'UTC';
const RECENT_MESSAGE_COUNT = 6;
const MAX_MEMORY_COUNT = 500;

export function createCoachContext(records: ContextRecords, nowMs: number): CoachContext {
  const timeZone = records.profile?.timeZone ?? DEFAULT_TIME_ZONE;
  return { ...records, nowMs, timeZone, snapshot: createMemberSnapshot(records, nowMs, timeZone) };
}

export async function readRecentMessages(
  database: Database,
  userId: string,
): Promise<ChatMessage[]> {
  const newestFirst = await database
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.userId, userId))
    .orderBy(desc(chatMessages.createdAtMs))
    .limit(RECENT_MESSAGE_COUNT);
  return newestFirst.reverse();
}

async function readWeight(
  database: Database,
  userId: string,
  order: typeof asc,
): Promise<CoachRecords['latestWeight']> {
  const [weight] = await database
    .select({ localDate: measurements.localDate, value: measurements.value })
    .from(measurements)
    .where(and(eq(measurements.userId, userId), eq(measurements.type, 'weight_kg')))
    .orderBy(order(measurements.localDate), order(measurements.createdAtMs))
    .limit(1);
  return weight ?? null;
}

/** Reads everything that an answer can use. Nothing is cached, so an edit counts in the next answer. */
export async function readCoachContext(
  { database, getNowMs }: CoreDependencies,
  userId: string,
): Promise<CoachContext> {
  const nowMs = getNowMs();
  // One day more than the context, so that the window covers every zone before the profile is known.
  const startDate = getLocalDate(nowMs - (COACH_CONTEXT_DAY_COUNT + 1) * DAY_MS, 'UTC');
  const { localDate, title, proteinG, fibreG, kcal } = mealLogs;
  const [
    [profile],
    [overrides],
    [foodPreferences],
    medicationRows,
    steps,
    doses,
    meals,
    water,
    symptoms,
    firstWeight,
    latestWeight,
    latestPeriods,
    memories,
    recentMessages,
  ] = await Promise.all([
    database.select().from(profiles).where(eq(profiles.userId, userId)),
    database.select().from(targetOverrides).where(eq(targetOverrides.userId, userId)),
    database.select().from(preferences).where(eq(preferences.userId, userId)),
    database.select().from(medications).where(eq(medications.userId, userId)),
    database.select().from(titrationSteps).where(eq(titrationSteps.userId, userId)),
    // The level is a share of its peak over the whole history, so every dose is read.
    database.select().from(doseLogs).where(eq(doseLogs.userId, userId)),
    database
      .select({ localDate, title, proteinG, fibreG, kcal })
      .from(mealLogs)
      .where(and(eq(mealLogs.userId, userId), gte(localDate, startDate))),
    database
      .select({ localDate: waterLogs.localDate, ml: waterLogs.ml })
      .from(waterLogs)
      .where(and(eq(waterLogs.userId, userId), gte(waterLogs.localDate, startDate))),
    database
      .select()
      .from(symptomLogs)
      .where(and(eq(symptomLogs.userId, userId), gte(symptomLogs.localDate, startDate))),
    readWeight(database, userId, asc),
    readWeight(database, userId, desc),
    database
      .select()
      .from(cycleLogs)
      .where(eq(cycleLogs.userId, userId))
      .orderBy(desc(cycleLogs.periodStart))
      .limit(1),
    database
      .select()
      .from(memoryItems)
      .where(eq(memoryItems.userId, userId))
      .orderBy(desc(memoryItems.updatedAtMs))
      .limit(MAX_MEMORY_COUNT),
    readRecentMessages(database, userId),
  ]);
  return createCoachContext(
    {
      profile: profile ?? null,
      targetOverrides: overrides ?? DEFAULT_TARGET_OVERRIDES,
      preferences: foodPreferences ?? DEFAULT_PREFERENCES,
      medications: medicationRows,
      titrationSteps: steps,
      doses,
      meals,
      waterLogs: water,
      symptoms,
      firstWeight,
      latestWeight,
      latestPeriods,
      memories,
      recentMessages,
    },
    nowMs,
  );
}
