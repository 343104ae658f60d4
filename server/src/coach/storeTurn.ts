import { randomUUID } from 'node:crypto';

import {
  createCoachMessage,
  createMemberMessage,
  createSave,
  getLocalDate,
  getNextMessageTimeMs,
  getProteinNudgeId,
  getReplyId,
  PROTEIN_NUDGE_TOPIC_ID,
  type ChatMessage,
  type CoachReply,
  type RecordWrite,
} from '@evenweek/domain';

import { readTimeZone } from './quota';
import { readRecentMessages } from './readCoachContext';
import type { CoreDependencies } from '../dependencies';
import { writeRecords } from '../sync/storeChanges';

export interface Turn {
  channel: ChatMessage['channel'];
  /** Null when Nora opened the conversation. */
  question: { id: string; text: string } | null;
  /** With empty text, only the question is stored. */
  reply: CoachReply & { isInterrupted: boolean };
}

async function chooseReplyId(
  { database, getNowMs }: CoreDependencies,
  userId: string,
  { question, reply }: Turn,
): Promise<string> {
  if (question) return getReplyId(question.id);
  if (reply.topicId !== PROTEIN_NUDGE_TOPIC_ID) return randomUUID();
  return getProteinNudgeId(getLocalDate(getNowMs(), await readTimeZone(database, userId)));
}

function listMemoryWrites({ actions, createdAtMs }: ChatMessage): RecordWrite[] {
  return (actions ?? []).flatMap((action) =>
    action.type === 'memorySaved'
      ? createSave('memoryItem', {
          id: action.memoryId,
          text: action.text,
          source: 'coach',
          createdAtMs,
          updatedAtMs: createdAtMs,
        })
      : [],
  );
}

/** Stores a finished turn and the memory items that its reply saved, and returns the stored messages. */
export async function storeTurn(
  dependencies: CoreDependencies,
  userId: string,
  turn: Turn,
): Promise<ChatMessage[]> {
  const { channel, question, reply } = turn;
  const createdAtMs = getNextMessageTimeMs(
    await readRecentMessages(dependencies.database, userId),
    dependencies.getNowMs(),
  );
  const messages = question
    ? [createMemberMessage({ id: question.id, channel, createdAtMs }, question.text)]
    : [];
  if (reply.text !== '') {
    const id = await chooseReplyId(dependencies, userId, turn);
    messages.push({
      ...createCoachMessage({ id, channel, createdAtMs: createdAtMs + 1 }, reply),
      isInterrupted: reply.isInterrupted,
    });
  }
  await writeRecords(dependencies, userId, [
    ...messages.map((message) => createSave('chatMessage', message)),
    ...messages.flatMap(listMemoryWrites),
  ]);
  return messages;
}
