import { and, eq } from 'drizzle-orm';

import type { Database } from '../db/connection';
import { voiceCalls } from '../db/tables/voice';

export type CallLease = typeof voiceCalls.$inferSelect;

const matchLease = ({ userId, callId }: CallLease): ReturnType<typeof and> =>
  and(eq(voiceCalls.userId, userId), eq(voiceCalls.callId, callId));

/** The newest call wins, so a member whose connection dropped can call again at once. */
export async function acquireCallLease(database: Database, lease: CallLease): Promise<void> {
  await database
    .insert(voiceCalls)
    .values(lease)
    .onConflictDoUpdate({ target: voiceCalls.userId, set: { callId: lease.callId } });
}

export async function isCallLeaseHeld(database: Database, lease: CallLease): Promise<boolean> {
  return (await database.$count(voiceCalls, matchLease(lease))) > 0;
}

export async function releaseCallLease(database: Database, lease: CallLease): Promise<void> {
  await database.delete(voiceCalls).where(matchLease(lease));
}
