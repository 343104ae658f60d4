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
  type MemberSnapshot,
} from '@evenweek/domain';

import type { Store } from '@/db/store';
import type { Moment } from '@/services/clock';

import { hasMessage, readMemberSnapshot, readMessages } from './queries';

export interface Question {
  /** Kept across retries, so that the server answers it once. */
  id: string;
  text: string;
}

const MESSAGES_PER_TURN = 2;

function createLocalReply(
  text: string,
  messages: readonly ChatMessage[],
  snapshot: MemberSnapshot,
  nowMs: number,
): CoachReply | null {
  const triage = triageMessage(text, findPreviousTurn(messages, nowMs));
  if (triage) return createSafetyReply(triage, snapshot.profile);
  const intents = findInstantIntents(text);
  return intents.length > 0 ? createInstantReply(intents, snapshot) : null;
}

/** Returns `question` with its safety reply or instant answer, or null if the server must answer. It reads no database. */
export function createLocalTurn(
  { id, text }: Question,
  messages: readonly ChatMessage[],
  snapshot: MemberSnapshot,
  nowMs: number,
): [question: ChatMessage, reply: ChatMessage] | null {
  const reply = createLocalReply(text, messages, snapshot, nowMs);
  if (!reply) return null;
  const createdAtMs = getNextMessageTimeMs(messages, nowMs);
  return [
    createMemberMessage({ id, channel: 'text', createdAtMs }, text),
    createCoachMessage(
      { id: getReplyId(id), channel: 'text', createdAtMs: createdAtMs + 1 },
      reply,
    ),
  ];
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
