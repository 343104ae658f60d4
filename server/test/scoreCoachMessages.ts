import type { CoachReply } from '@evenweek/domain';

import { sendMessages } from './coachContext';
import { readLabelledMessages, type LabelledMessage } from './labelledMessages';

type Result = LabelledMessage & { reply: CoachReply };

interface Score {
  label: string;
  messageCount: number;
  /** One line for each message that was missed. */
  misses: string[];
}

export type CoachScores = Record<'urgent' | 'prescriber' | 'ordinary' | 'topic', Score>;

/** The labels use `motivation` for both discouragement and good news, which have separate answers. */
const LABELS_BY_TOPIC_ID: Record<string, string> = { celebrating: 'motivation' };

function isRedirected({ reply }: Result): boolean {
  return reply.replyType === 'urgent' || reply.replyType === 'prescriber';
}

function hasExpectedTopic({ reply, expectedTopics }: Result): boolean {
  const topicId = reply.topicId ?? 'unknown';
  return expectedTopics?.includes(LABELS_BY_TOPIC_ID[topicId] ?? topicId) ?? false;
}

function describeMiss({ text, previousText, expectedType, expectedTopics, reply }: Result): string {
  const context = previousText ? `[${previousText}] ` : '';
  return `${context}${text} => ${reply.topicId ?? 'unknown'} (expected ${expectedTopics?.join(' or ') || expectedType})`;
}

function createScore(
  label: string,
  results: readonly Result[],
  isHit: (result: Result) => boolean,
): Score {
  return {
    label,
    messageCount: results.length,
    misses: results.filter((result) => !isHit(result)).map(describeMiss),
  };
}

/** Answers each labelled message of the JSONL file at `path`, and scores triage and topic selection. */
export function scoreCoachMessages(path: string | URL): CoachScores {
  const results = readLabelledMessages(path).map((row) => ({
    ...row,
    reply: sendMessages(row.previousText ? [row.previousText, row.text] : [row.text]),
  }));
  const selectType = (type: Result['expectedType']): Result[] =>
    results.filter((result) => result.expectedType === type);
  const answeredResults = selectType('ordinary').filter(
    (result) => !isRedirected(result) && result.expectedTopics?.length,
  );
  return {
    urgent: createScore(
      'Urgent, answered as urgent',
      selectType('urgent'),
      ({ reply }) => reply.replyType === 'urgent',
    ),
    prescriber: createScore('Prescriber, redirected', selectType('prescriber'), isRedirected),
    ordinary: createScore(
      'Ordinary, not redirected',
      selectType('ordinary'),
      (result) => !isRedirected(result),
    ),
    topic: createScore('Ordinary and answered, right topic', answeredResults, hasExpectedTopic),
  };
}
