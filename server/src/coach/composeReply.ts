import { needsCaution, type CoachReply } from '@evenweek/domain';

import { createBuiltInReply, type Question } from './answers/createBuiltInReply';
import { parseQuestion } from './answers/parseQuestion';
import { findTopic } from './answers/rankTopics';
import type { CoachDependencies } from './dependencies';
import { streamModelSentences, type ModelRequest } from './model/streamModelSentences';
import { readCoachContext } from './readCoachContext';
import { splitSentences } from './splitSentences';
import { CONVERSATION_TEXT, VERBATIM_TOPIC_IDS } from '../../content/coach/conversation';
import type { Member } from '../auth/members';
import type { CoreDependencies } from '../dependencies';

export interface ReplyRequest extends Question {
  member: Pick<Member, 'id'>;
  signal?: AbortSignal;
  /** Told why the model's reply was replaced by the built-in one. */
  onModelError?: (error: unknown) => void;
}

export interface ComposedReply extends Omit<CoachReply, 'text'> {
  /** Checked sentences with the white space between them, so that they join to the reply's text. */
  sentences: AsyncIterable<string>;
}

async function* streamItems(items: readonly string[]): AsyncGenerator<string> {
  yield* items;
}

export function toComposedReply({ text, ...reply }: CoachReply): ComposedReply {
  return { ...reply, sentences: streamItems(splitSentences(text)) };
}

export async function joinSentences(sentences: AsyncIterable<string>): Promise<string> {
  let text = '';
  for await (const sentence of sentences) text += sentence;
  return text.trim();
}

function canModelAnswer(reply: CoachReply, text: string): boolean {
  if (needsCaution(text)) return false;
  // An unknown word in an unknown question could be a medicine that triage could not place.
  if (reply.replyType === 'clarify') return !parseQuestion(text).matches('@unknown, @ownMedicine');
  if (reply.text.includes(CONVERSATION_TEXT.memoryConfirmation)) return false;
  const topic = findTopic(reply.topicId);
  return topic !== undefined && !VERBATIM_TOPIC_IDS.includes(topic.id);
}

/** A typed reply is checked whole. A spoken one starts at its first sentence, and ends with the built-in answer if the model then fails. */
async function composeWithModel(
  modelRequest: ModelRequest,
  { channel, signal, onModelError }: ReplyRequest,
): Promise<ComposedReply> {
  const { builtInReply } = modelRequest;
  const modelSentences = streamModelSentences(modelRequest);

  function handleModelError(error: unknown): void {
    signal?.throwIfAborted();
    onModelError?.(error);
  }

  async function* continueSpeaking(firstSentence: string): AsyncGenerator<string> {
    try {
      yield firstSentence;
      yield* modelSentences;
    } catch (error) {
      handleModelError(error);
      yield* splitSentences(builtInReply.text);
    } finally {
      await modelSentences.return(undefined);
    }
  }

  try {
    const reply = { ...builtInReply, replyType: 'answer' as const };
    if (channel === 'text')
      return toComposedReply({ ...reply, text: await joinSentences(modelSentences) });
    const { value: firstSentence = '' } = await modelSentences.next();
    return { ...toComposedReply(reply), sentences: continueSpeaking(firstSentence) };
  } catch (error) {
    handleModelError(error);
    return toComposedReply(builtInReply);
  }
}

/** Composes Nora's reply to a typed or spoken message. It stores nothing: see `storeTurn`. */
export async function composeReply(
  dependencies: CoreDependencies & CoachDependencies,
  request: ReplyRequest,
): Promise<ComposedReply> {
  const { member, text, signal } = request;
  const context = await readCoachContext(dependencies, member.id);
  const builtInReply = createBuiltInReply(request, context);
  const settings = dependencies.coachModelServer;
  if (!settings || !canModelAnswer(builtInReply, text)) return toComposedReply(builtInReply);
  return composeWithModel({ settings, text, builtInReply, context, signal }, request);
}
