import {
  createMemberSnapshot,
  getCoachContextStart,
  type ChatMessage,
  type MemberSnapshot,
} from '@evenweek/domain';
import { desc, eq, gte } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { chatMessages } from '@/db/tables/coach';
import { mealLogs } from '@/db/tables/meal';
import { measurements, symptomLogs } from '@/db/tables/progress';
import { waterLogs } from '@/db/tables/water';
import { useLocalQuery } from '@/db/useLocalQuery';
import { DOSE_TOPICS, readDoseHistory } from '@/features/dose/queries';
import { INTAKE_TOPICS } from '@/features/intake/queries';
import { readProfile, readTargetOverrides, TARGET_TOPICS } from '@/features/profile/queries';
import { getCurrentMoment, useToday, type Moment } from '@/services/clock';
import { useServices } from '@/services/services';

/** Returns the latest `messageCount` messages, oldest first. */
export async function readMessages(db: Database, messageCount: number): Promise<ChatMessage[]> {
  const newestFirst = await db
    .select()
    .from(chatMessages)
    .orderBy(desc(chatMessages.createdAtMs))
    .limit(messageCount);
  return newestFirst.reverse();
}

export function useMessages(messageCount: number): ChatMessage[] | undefined {
  return useLocalQuery({
    key: ['chatMessages', messageCount],
    topics: ['chatMessage'],
    read: (db) => readMessages(db, messageCount),
  });
}

export async function hasMessage(db: Database, id: string): Promise<boolean> {
  const rows = await db
    .select({ id: chatMessages.id })
    .from(chatMessages)
    .where(eq(chatMessages.id, id));
  return rows.length > 0;
}

export async function readMemberSnapshot(
  db: Database,
  { nowMs, timeZone, today }: Moment,
): Promise<MemberSnapshot> {
  const startDate = getCoachContextStart(today);
  const { localDate, title, proteinG, fibreG, kcal } = mealLogs;
  const [latestWeight] = await db
    .select()
    .from(measurements)
    .where(eq(measurements.type, 'weight_kg'))
    .orderBy(desc(measurements.localDate), desc(measurements.createdAtMs))
    .limit(1);
  const records = {
    ...(await readDoseHistory(db)),
    profile: await readProfile(db),
    targetOverrides: await readTargetOverrides(db),
    meals: await db
      .select({ localDate, title, proteinG, fibreG, kcal })
      .from(mealLogs)
      .where(gte(localDate, startDate)),
    waterLogs: await db.select().from(waterLogs).where(gte(waterLogs.localDate, startDate)),
    symptoms: await db.select().from(symptomLogs).where(gte(symptomLogs.localDate, startDate)),
    latestWeight: latestWeight ?? null,
  };
  return createMemberSnapshot(records, nowMs, timeZone);
}

export function useMemberSnapshot(): MemberSnapshot | undefined {
  const { locale } = useServices();
  return useLocalQuery({
    key: ['memberSnapshot', useToday()],
    topics: [...DOSE_TOPICS, ...INTAKE_TOPICS, ...TARGET_TOPICS, 'symptomLog'],
    read: (db) => readMemberSnapshot(db, getCurrentMoment(locale)),
  });
}
