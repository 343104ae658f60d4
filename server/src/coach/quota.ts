import {
  addDaysToDate,
  FREE_COACH_MESSAGES_PER_DAY,
  getInstantMs,
  getLocalDate,
  HOUR_MS,
  isPremiumActive,
} from '@evenweek/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { DEFAULT_TIME_ZONE } from './readCoachContext';
import type { Member } from '../auth/members';
import type { Database } from '../db/connection';
import { coachQuotas } from '../db/tables/coachUsage';
import { profiles } from '../db/tables/profile';
import type { CoreDependencies } from '../dependencies';
import { ApiError } from '../http/errors';

export const quotaSchema = z
  .object({ remainingCount: z.int(), resetsAtMs: z.int() })
  .meta({ id: 'CoachQuota' });
export type Quota = z.infer<typeof quotaSchema>;

/** Shorter than any real day, and long enough that changing zone cannot earn a second quota. */
const MINIMUM_DAY_MS = 20 * HOUR_MS;

export async function readTimeZone(database: Database, userId: string): Promise<string> {
  const [profile] = await database
    .select({ timeZone: profiles.timeZone })
    .from(profiles)
    .where(eq(profiles.userId, userId));
  return profile?.timeZone ?? DEFAULT_TIME_ZONE;
}

function getNextMidnightMs(afterMs: number, timeZone: string): number {
  return getInstantMs(addDaysToDate(getLocalDate(afterMs, timeZone), 1), '00:00', timeZone);
}

/** Returns the member's free messages for today, or null for a subscriber. */
export async function readQuota(
  { database, getNowMs }: CoreDependencies,
  member: Member,
): Promise<Quota | null> {
  const nowMs = getNowMs();
  if (isPremiumActive(member.premiumExpiresAtMs, nowMs)) return null;
  const [usage] = await database
    .select()
    .from(coachQuotas)
    .where(eq(coachQuotas.userId, member.id));
  if (usage && usage.resetsAtMs > nowMs)
    return {
      remainingCount: FREE_COACH_MESSAGES_PER_DAY - usage.messageCount,
      resetsAtMs: usage.resetsAtMs,
    };
  const earliestResetMs = Math.max(nowMs, (usage?.resetsAtMs ?? 0) + MINIMUM_DAY_MS);
  return {
    remainingCount: FREE_COACH_MESSAGES_PER_DAY,
    resetsAtMs: getNextMidnightMs(earliestResetMs, await readTimeZone(database, member.id)),
  };
}

/** Counts one message, or throws 402. The caller holds the user's row lock, which serialises concurrent requests. */
export async function consumeQuota(dependencies: CoreDependencies, member: Member): Promise<void> {
  const quota = await readQuota(dependencies, member);
  if (!quota) return;
  if (quota.remainingCount <= 0)
    throw new ApiError(
      402,
      'quota_exceeded',
      `The limit of ${FREE_COACH_MESSAGES_PER_DAY} free messages a day is reached`,
    );
  const usage = {
    messageCount: FREE_COACH_MESSAGES_PER_DAY - quota.remainingCount + 1,
    resetsAtMs: quota.resetsAtMs,
  };
  await dependencies.database
    .insert(coachQuotas)
    .values({ userId: member.id, ...usage })
    .onConflictDoUpdate({ target: coachQuotas.userId, set: usage });
}
