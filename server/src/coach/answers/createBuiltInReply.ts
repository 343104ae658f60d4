import { randomUUID } from 'node:crypto';

import {
  createAskActions,
  createInstantReply,
  createSafetyReply,
  describeEmergencyNumber,
  fillTemplate,
  findInstantIntents,
  findPreviousTurn,
  listPreferenceOffers,
  MAX_REPLY_ACTION_COUNT,
  needsCaution,
  PROTEIN_NUDGE_TOPIC_ID,
  triageMessage,
  type ChatMessage,
  type CoachReply,
  type ParsedMessage,
  type PreviousTurn,
  type ReplyAction,
} from '@evenweek/domain';

import { answerTopic, listRelatedQuestions } from './answerTopic';
import { extractFacts, isRemembered } from './memories';
import { parseQuestion } from './parseQuestion';
import { findNearestTopics, findTopic } from './rankTopics';
import { selectTopics } from './selectTopics';
import {
  ASKS_FOR_HELP,
  CONVERSATION_TEXT,
  FOLLOW_UP_CUES,
  TOPIC_IDS_BY_INSTANT_INTENT,
} from '../../../content/coach/conversation';
import type { CoachTopic } from '../../../content/coach/types';
import type { CoachContext } from '../readCoachContext';

export interface Question {
  text: string;
  /** A second transcript of the same speech. It is used only for triage. */
  alternativeText?: string;
  channel: ChatMessage['channel'];
}

const MEMORY_TOPIC_ID = 'memory-save';

function createPlainReply(
  text: string,
  topicId: string | null,
  actions: ReplyAction[] = [],
): CoachReply {
  return { text, replyType: 'answer', topicId, sources: [], actions };
}

function listMemoryActions(facts: readonly string[], context: CoachContext): ReplyAction[] {
  const newFacts = facts.filter((fact) => !isRemembered(fact, context.memories));
  return [
    ...newFacts.map((text): ReplyAction => ({ type: 'memorySaved', memoryId: randomUUID(), text })),
    ...listPreferenceOffers(facts.join('. '), context.preferences),
  ];
}

/** Adds the facts of a message to `reply`, which is null if the message asked nothing. Heard facts wait for a "yes". */
function addFacts(
  reply: CoachReply | null,
  facts: readonly string[],
  { channel }: Question,
  context: CoachContext,
): CoachReply {
  const memoryActions = listMemoryActions(facts, context);
  const hasNewFact = memoryActions.some((action) => action.type === 'memorySaved');
  if (hasNewFact && channel === 'voice') {
    const confirmation = `I heard “${facts.join(', and ')}”. ${CONVERSATION_TEXT.memoryConfirmation}`;
    return reply
      ? { ...reply, text: `${reply.text}\n\n${confirmation}` }
      : createPlainReply(confirmation, MEMORY_TOPIC_ID);
  }
  const baseReply =
    reply ??
    createPlainReply(
      hasNewFact ? CONVERSATION_TEXT.memorySaved : CONVERSATION_TEXT.memoryKnown,
      MEMORY_TOPIC_ID,
    );
  return {
    ...baseReply,
    actions: [...memoryActions, ...baseReply.actions].slice(0, MAX_REPLY_ACTION_COUNT),
  };
}

function isFollowUp(text: string): boolean {
  const message = parseQuestion(text);
  return message.matches(FOLLOW_UP_CUES.yes) || message.matches(FOLLOW_UP_CUES.more);
}

function answerFollowUp(
  message: ParsedMessage,
  previous: PreviousTurn,
  context: CoachContext,
): CoachReply | null {
  if (message.matches(FOLLOW_UP_CUES.no)) return createPlainReply(CONVERSATION_TEXT.declined, null);
  const isYes = message.matches(FOLLOW_UP_CUES.yes);
  if (!isYes && !message.matches(FOLLOW_UP_CUES.more)) return null;
  const previousReply = context.recentMessages.at(-1);
  if (isYes && previousReply?.text.includes(CONVERSATION_TEXT.memoryConfirmation))
    return createPlainReply(
      CONVERSATION_TEXT.memorySaved,
      MEMORY_TOPIC_ID,
      listMemoryActions(extractFacts(previous.text), context),
    );
  const nextTopic = findTopic(findNextTopicId(previous.topicId, isYes));
  if (nextTopic) return answerTopic(nextTopic, 'answer', context, '');
  const topic = findTopic(previous.topicId);
  if (!topic) return null;
  const reply = answerTopic(topic, 'more', context, previous.text);
  if (reply.text !== previousReply?.text && !isRepeatedFollowUp(previous, context)) return reply;
  return createPlainReply(
    CONVERSATION_TEXT.exhausted,
    topic.id,
    createAskActions(listRelatedQuestions(topic)),
  );
}

/** Whether the previous reply was already the `more` part of its topic. */
function isRepeatedFollowUp(previous: PreviousTurn, { recentMessages }: CoachContext): boolean {
  return isFollowUp(previous.text) && recentMessages.at(-3)?.topicId === previous.topicId;
}

/** A nudge or an instant answer has no `more` part, so a follow-up opens the topic behind it. */
function findNextTopicId(topicId: string | null, isYes: boolean): string | null {
  if (topicId === PROTEIN_NUDGE_TOPIC_ID) return isYes ? 'protein-sources' : 'protein-target';
  return TOPIC_IDS_BY_INSTANT_INTENT[topicId ?? ''] ?? null;
}

function answerTopics(
  [topic, secondTopic]: readonly CoachTopic[],
  { text, channel }: Question,
  context: CoachContext,
): CoachReply | null {
  if (!topic) return null;
  const reply = answerTopic(topic, 'answer', context, text);
  if (!secondTopic) return reply;
  if (channel === 'voice') return { ...reply, actions: createAskActions([secondTopic.question]) };
  const secondReply = answerTopic(secondTopic, 'answer', context, text);
  const newSources = secondReply.sources.filter(
    ({ id }) => !reply.sources.some((source) => source.id === id),
  );
  return {
    ...reply,
    text: `${reply.text}\n\n${CONVERSATION_TEXT.secondQuestion}\n${secondReply.text}`,
    sources: [...reply.sources, ...newSources],
  };
}

function addCaution(reply: CoachReply, { profile }: CoachContext): CoachReply {
  const caution = fillTemplate(CONVERSATION_TEXT.caution, () =>
    describeEmergencyNumber(profile?.region ?? null),
  );
  return { ...reply, text: `${caution}\n\n${reply.text}` };
}

/** Triage can miss indirect wording, so this reply also says where to get help. */
function createClarification(
  message: ParsedMessage,
  { channel }: Question,
  { profile }: CoachContext,
): CoachReply {
  const questions = findNearestTopics(message).map((topic) => topic.question);
  const template =
    channel === 'voice'
      ? `${CONVERSATION_TEXT.spokenUnknown} ${questions[0]}`
      : `${CONVERSATION_TEXT.unknown}\n\n${CONVERSATION_TEXT.suggestion}`;
  const text = fillTemplate(template, () => describeEmergencyNumber(profile?.region ?? null));
  return {
    text,
    replyType: 'clarify',
    topicId: null,
    sources: [],
    actions: createAskActions(questions),
  };
}

/** Answers in the fixed order: urgent signs, prescriber topics, instant answers, then everything else. */
export function createBuiltInReply(question: Question, context: CoachContext): CoachReply {
  const { text, alternativeText } = question;
  const previous = findPreviousTurn(context.recentMessages, context.nowMs);
  const triages = [text, alternativeText].flatMap(
    (transcript) => (transcript && triageMessage(transcript, previous)) || [],
  );
  const triage = triages.find(({ replyType }) => replyType === 'urgent') ?? triages[0];
  if (triage) return createSafetyReply(triage, context.profile);

  const intents = findInstantIntents(text);
  if (intents.length > 0) return createInstantReply(intents, context.snapshot);

  const message = parseQuestion(text);
  const followUpReply = previous && answerFollowUp(message, previous, context);
  if (followUpReply) return followUpReply;

  const facts = extractFacts(text);
  const isOnlyFacts = facts.length > 0 && !text.includes('?') && !message.matches(ASKS_FOR_HELP);
  const reply = isOnlyFacts
    ? null
    : answerTopics(selectTopics(message, previous), question, context);
  const cautiousReply = reply && needsCaution(text) ? addCaution(reply, context) : reply;
  if (facts.length > 0) return addFacts(cautiousReply, facts, question, context);
  return cautiousReply ?? createClarification(message, question, context);
}
