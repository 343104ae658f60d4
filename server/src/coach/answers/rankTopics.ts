import { extractFeatures, predictLabels, type ParsedMessage } from '@evenweek/domain';
import MiniSearch from 'minisearch';

import { TOPIC_CUES } from '../../../content/coach/cues';
import topicModel from '../../../content/coach/topicModel.generated.json';
import { COACH_TOPICS } from '../../../content/coach/topics';
import type { CoachTopic, TopicCues } from '../../../content/coach/types';

const RANK_SCORES: Record<TopicCues['rank'], number> = {
  request: 14,
  subject: 10,
  general: 5,
  fallback: 2,
};
const SCORE_PER_SLOT = 1.5;
const MAX_COUNTED_SLOT_COUNT = 4;
const SCORE_PER_EXTRA_MATCH = 0.5;
const MAX_COUNTED_EXTRA_MATCH_COUNT = 3;
/** "I went to the gym. Why am I dizzy?" is about the sentence that asks. */
const QUESTION_SCORE = 2;
const MAX_QUESTION_COUNT = 3;
/** The cue score that a factor of e in the classifier's probability is worth. */
const SCORE_PER_LOG_PROBABILITY = 2;
/** A topic without a cue needs this probability to be answered. */
const MINIMUM_UNCUED_PROBABILITY = 0.7;

export interface RankedTopic {
  topic: CoachTopic;
  score: number;
  /** False when only hints or the classifier point to the topic. */
  hasCue: boolean;
}

export function findTopic(topicId: string | null): CoachTopic | undefined {
  return COACH_TOPICS.find((topic) => topic.id === topicId);
}

function scoreTopic(
  message: ParsedMessage,
  questions: readonly ParsedMessage[],
  { rank, cues, hints }: TopicCues,
): number {
  const matches = message.findMatches(cues);
  const hintCount = hints ? message.findMatches(hints).length : 0;
  if (matches.length === 0)
    return SCORE_PER_EXTRA_MATCH * Math.min(hintCount, MAX_COUNTED_EXTRA_MATCH_COUNT);
  const slotCount = Math.max(...matches.map((match) => match.slotCount));
  const extraMatchCount = matches.length - 1 + hintCount;
  return (
    RANK_SCORES[rank] +
    SCORE_PER_SLOT * Math.min(slotCount, MAX_COUNTED_SLOT_COUNT) +
    SCORE_PER_EXTRA_MATCH * Math.min(extraMatchCount, MAX_COUNTED_EXTRA_MATCH_COUNT) +
    (questions.some((question) => question.matches(cues)) ? QUESTION_SCORE : 0)
  );
}

export function listQuestions(message: ParsedMessage): ParsedMessage[] {
  return message
    .splitIntoSentences()
    .filter((sentence) => sentence.matches('@question'))
    .slice(0, MAX_QUESTION_COUNT);
}

/** Returns the topics that have a cue or a hint in `message` or that the classifier predicts, best first. */
export function rankTopics(message: ParsedMessage): RankedTopic[] {
  const questions = listQuestions(message);
  return predictLabels(topicModel, extractFeatures(message))
    .flatMap(({ label, probability }) => {
      const topic = findTopic(label);
      const cues = TOPIC_CUES[label];
      if (!topic || !cues) return [];
      const cueScore = scoreTopic(message, questions, cues);
      if (cueScore === 0 && probability < MINIMUM_UNCUED_PROBABILITY) return [];
      const score = cueScore + SCORE_PER_LOG_PROBABILITY * Math.log(probability);
      return [{ topic, score, hasCue: cueScore >= RANK_SCORES.fallback }];
    })
    .sort((first, second) => second.score - first.score);
}

const MINIMUM_SEARCH_TERM_LENGTH = 4;
let searchIndex: MiniSearch | undefined;

function createSearchIndex(): MiniSearch {
  const index = new MiniSearch({
    fields: ['question', 'hints', 'text'],
    processTerm: (term) => term.length >= MINIMUM_SEARCH_TERM_LENGTH && term.toLowerCase(),
    searchOptions: { boost: { question: 2, hints: 3 } },
  });
  index.addAll(
    COACH_TOPICS.filter(({ id }) => TOPIC_CUES[id]?.rank !== 'fallback').map(
      ({ id, question, answer, more }) => ({
        id,
        question,
        hints: TOPIC_CUES[id]?.hints ?? '',
        text: JSON.stringify([answer, more]),
      }),
    ),
  );
  return index;
}

const DEFAULT_SUGGESTION_IDS = ['about-nora', 'meal-ideas', 'side-effects-overview'];

/** Returns the topics whose text is closest to a message that selected none. They are only ever suggested. */
export function findNearestTopics(message: ParsedMessage): CoachTopic[] {
  searchIndex ??= createSearchIndex();
  const contentWords = message
    .removeMatches('@question, @determiner, @hedge, about, with, know, tell')
    .tokens.map((token) => token.word);
  const resultIds = searchIndex.search(contentWords.join(' ')).map((result) => String(result.id));
  return [...new Set([...resultIds, ...DEFAULT_SUGGESTION_IDS])]
    .slice(0, DEFAULT_SUGGESTION_IDS.length)
    .flatMap((topicId) => findTopic(topicId) ?? []);
}
