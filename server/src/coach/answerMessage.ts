import { getReplyId, type ChatMessage, type CoachReply } from '@evenweek/domain';
import { and, eq, inArray } from 'drizzle-orm';

import { composeReply, joinSentences } from './composeReply';
import type { CoachDependencies } from './dependencies';
import { consumeQuota, readQuota } from './quota';
import { storeTurn } from './storeTurn';
import type { Member } from '../auth/members';
import type { Database } from '../db/connection';
import { chatMessages } from '../db/tables/coach';
import type { CoreDependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { lockUser } from '../sync/storeChanges';

export interface TypedMessage {
  id: string;
  text: string;
}

/** Safety replies and instant answers are never counted or paywalled. */
function isCounted({ replyType, topicId }: Pick<CoachReply, 'replyType' | 'topicId'>): boolean {
  return replyType !== 'urgent' && replyType !== 'prescriber' && !topicId?.startsWith('instant-');
}

async function findStoredReply(
  database: Database,
  userId: string,
  { id, text }: TypedMessage,
): Promise<ChatMessage | undefined> {
  const messages = await database
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.userId, userId), inArray(chatMessages.id, [id, getReplyId(id)])));
  if (messages.some((message) => message.id === id && message.text !== text))
    throw new ApiError(409, 'id_conflict', 'id already belongs to a message with different text');
  return messages.find((message) => message.id !== id);
}

/** Answers and stores a typed message. Repeating its id returns the stored reply and counts nothing. */
export async function answerMessage(
  dependencies: CoreDependencies & CoachDependencies,
  member: Member,
  question: TypedMessage,
  onModelError: (error: unknown) => void,
): Promise<ChatMessage> {
  const [storedReply, quota] = await Promise.all([
    findStoredReply(dependencies.database, member.id, question),
    readQuota(dependencies, member),
  ]);
  if (storedReply) return storedReply;
  // Past the limit only uncounted replies are sent, and none of those needs the model.
  const coachModelServer = quota?.remainingCount === 0 ? null : dependencies.coachModelServer;
  const { sentences, ...reply } = await composeReply(
    { ...dependencies, coachModelServer },
    { member, text: question.text, channel: 'text', onModelError },
  );
  const text = await joinSentences(sentences);

  return dependencies.database.transaction(async (transaction) => {
    await lockUser(transaction, member.id);
    const concurrentReply = await findStoredReply(transaction, member.id, question);
    if (concurrentReply) return concurrentReply;
    const lockedDependencies = { ...dependencies, database: transaction };
    if (isCounted(reply)) await consumeQuota(lockedDependencies, member);
    const [, replyMessage] = await storeTurn(lockedDependencies, member.id, {
      channel: 'text',
      question,
      reply: { ...reply, text, isInterrupted: false },
    });
    if (!replyMessage) throw new Error(`The reply of topic ${reply.topicId} has no text`);
    return replyMessage;
  });
}
