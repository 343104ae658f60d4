import type { ChatMessage } from '../records';
import { HOUR_MS } from '../time';
import type { PreviousTurn } from './triage/triageMessage';

/** After this long, a short message starts a new conversation instead of following up the last one. */
const FOLLOW_UP_TIMEOUT_MS = 2 * HOUR_MS;

/** Returns the turn that a new message may follow up. `messages` are the thread's latest, oldest first. */
export function findPreviousTurn(
  messages: readonly ChatMessage[],
  nowMs: number,
): PreviousTurn | null {
  const reply = messages.at(-1);
  if (reply?.role !== 'coach' || nowMs - reply.createdAtMs > FOLLOW_UP_TIMEOUT_MS) return null;
  const question = messages.at(-2);
  return { text: question?.role === 'user' ? question.text : '', topicId: reply.topicId };
}
