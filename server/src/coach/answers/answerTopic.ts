import { createAskActions, type CoachReply } from '@evenweek/domain';

import { createFoodPlaceholders } from './foodPlaceholders';
import { createFoodRules } from './foodRules';
import { isQuotable } from './memories';
import { parseQuestion } from './parseQuestion';
import { createMemberPlaceholders } from './placeholders';
import { findTopic } from './rankTopics';
import { renderPassages } from './renderPassages';
import { describeSymptomLogs, quoteMemory } from './summaries';
import { MEMORY_CUES_BY_TOPIC, MORE_QUESTION } from '../../../content/coach/conversation';
import type { CoachTopic } from '../../../content/coach/types';
import type { CoachContext } from '../readCoachContext';

const SEARCHED_MEMORY_COUNT = 20;

function describeRelevantMemory(topic: CoachTopic, { memories }: CoachContext): string | null {
  const cues = MEMORY_CUES_BY_TOPIC[topic.id];
  if (!cues) return null;
  const memory = memories
    .slice(0, SEARCHED_MEMORY_COUNT)
    .find(({ text }) => parseQuestion(text).matches(cues) && isQuotable(text));
  return memory ? `You told me ${quoteMemory(memory.text)}, so fit this around that.` : null;
}

export function listRelatedQuestions(topic: CoachTopic): string[] {
  return topic.relatedIds.flatMap((topicId) => findTopic(topicId)?.question ?? []);
}

/** Writes `topic`'s answer, or its `more` part, for this member. `text` is the question that raised the topic. */
export function answerTopic(
  topic: CoachTopic,
  part: 'answer' | 'more',
  context: CoachContext,
  text: string,
): CoachReply {
  const { paragraphs, sources } = renderPassages(topic[part], context.snapshot, {
    ...createMemberPlaceholders(context),
    ...createFoodPlaceholders(context, text, createFoodRules(context, text)),
  });
  const personalNotes =
    part === 'answer'
      ? [
          topic.symptom && describeSymptomLogs(context, topic.symptom),
          describeRelevantMemory(topic, context),
        ]
      : [];
  const hasMore = part === 'answer' && !['greeting', 'thanks'].includes(topic.id);
  return {
    text: [...paragraphs, ...personalNotes].filter(Boolean).join('\n\n'),
    replyType: 'answer',
    topicId: topic.id,
    sources,
    actions: createAskActions([
      ...(hasMore ? [MORE_QUESTION] : []),
      ...listRelatedQuestions(topic),
    ]),
  };
}
