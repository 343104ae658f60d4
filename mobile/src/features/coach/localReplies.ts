import {
  createCoachMessage,
  createInstantReply,
  createMemberMessage,
  createProteinNudge,
  createSafetyReply,
  createSave,
  findInstantIntents,
  findPreviousTurn,
  getNextMessageTimeMs,
  getProteinNudgeId,
  getReplyId,
  triageMessage,
  type ChatMessage,
  type CoachReply,
} from '@evenweek/domain';

import type { Database } from '@/db/database';
import type { Store } from '@/db/store';
import { readProfile } from '@/features/profile/queries';
import type { Moment } from '@/services/clock';

import { hasMessage, readMemberSnapshot, readMessages } from './queries';

export interface Question {
  /** Kept across retries, so that the server answers it once. */
  id: string;
  text: string;
}

const MESSAGES_PER_TURN = 2;

async function createLocalReply(
  db: Database,
  text: string,
  lastTurn: readonly ChatMessage[],
  moment: Moment,
): Promise<CoachReply | null> {
  const triage = triageMessage(text, findPreviousTurn(lastTurn, moment.nowMs));
  if (triage) return createSafetyReply(triage, await readProfile(db));
  const intents = findInstantIntents(text);
  return intents.length > 0
    ? createInstantReply(intents, await readMemberSnapshot(db, moment))
    : null;
}

/** Stores `question` with its safety reply or instant answer. Returns the reply, or null if the server must answer. */
export async function answerLocally(
  store: Store,
  { id, text }: Question,
  moment: Moment,
): Promise<CoachReply | null> {
  const lastTurn = await readMessages(store.db, MESSAGES_PER_TURN);
  const reply = await createLocalReply(store.db, text, lastTurn, moment);
  if (!reply) return null;
  const createdAtMs = getNextMessageTimeMs(lastTurn, moment.nowMs);
  await store.writeRecords([
    createSave('chatMessage', createMemberMessage({ id, channel: 'text', createdAtMs }, text)),
    createSave(
      'chatMessage',
      createCoachMessage(
        { id: getReplyId(id), channel: 'text', createdAtMs: createdAtMs + 1 },
        reply,
      ),
    ),
  ]);
  return reply;
}

/** Adds the protein nudge to the thread if it is due and today has had none. It waits while an urgent reply is fresh. */
export async function addProteinNudge(store: Store, moment: Moment): Promise<void> {
  const id = getProteinNudgeId(moment.today);
  await store.writeRecords(async (db) => {
    if (await hasMessage(db, id)) return [];
    const nudge = createProteinNudge(await readMemberSnapshot(db, moment));
    const lastTurn = await readMessages(db, MESSAGES_PER_TURN);
    const followsUrgentReply =
      findPreviousTurn(lastTurn, moment.nowMs) !== null && lastTurn.at(-1)?.replyType === 'urgent';
    if (!nudge || followsUrgentReply) return [];
    const createdAtMs = getNextMessageTimeMs(lastTurn, moment.nowMs);
    return [
      createSave('chatMessage', createCoachMessage({ id, channel: 'text', createdAtMs }, nudge)),
    ];
  });
}
