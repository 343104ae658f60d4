import type { ParsedMessage, PreviousTurn } from '@evenweek/domain';

import { findTopic, listQuestions, rankTopics } from './rankTopics';
import { findRestaurantKind } from './suggestDishes';
import { TOPIC_CUES } from '../../../content/coach/cues';
import type { CoachTopic } from '../../../content/coach/types';

/** A cuisine or a venue alone ("Thai tonight") means eating out, unless the member is cooking. */
const COOKS_AT_HOME = 'cook, make, recipe, homemade, home, diet';
const GOES_OUT =
  'go, tonight, at, from, place, get, grab, best, option, pick, choose, what about, how about, ^ and';
const REFERS_BACK =
  'it, its, that, this, they, them, those, what can|should i do, what help, any tips|advice, how long|much|many|often, ones, instead, something, try first, ^ why';
const MAX_BACK_REFERENCE_WORD_COUNT = 12;

function isFallback(topic: CoachTopic): boolean {
  return TOPIC_CUES[topic.id]?.rank === 'fallback';
}

function isAboutEatingOut(message: ParsedMessage, bestTopic: CoachTopic | undefined): boolean {
  if (!findRestaurantKind(message) || message.matches(COOKS_AT_HOME)) return false;
  if (!bestTopic) return true;
  return (isFallback(bestTopic) || bestTopic.id.endsWith('-ideas')) && message.matches(GOES_OUT);
}

/** Returns the topic of a second, separate question in `message`. */
function findSecondTopic(message: ParsedMessage, firstTopic: CoachTopic): CoachTopic | undefined {
  const topics = listQuestions(message).flatMap(
    (question) => rankTopics(question).find(({ hasCue }) => hasCue)?.topic ?? [],
  );
  return topics.includes(firstTopic)
    ? topics.find((topic) => topic !== firstTopic && !isFallback(topic))
    : undefined;
}

/** Returns the one or two topics to answer, or none when Nora does not know the subject. */
export function selectTopics(message: ParsedMessage, previous: PreviousTurn | null): CoachTopic[] {
  const [best] = rankTopics(message);
  const bestTopic = best?.hasCue ? best.topic : undefined;
  if (isAboutEatingOut(message, bestTopic)) return [findTopic('eating-out') ?? []].flat();
  if (bestTopic) return [bestTopic, findSecondTopic(message, bestTopic) ?? []].flat();
  const refersBack =
    message.tokens.length <= MAX_BACK_REFERENCE_WORD_COUNT && message.matches(REFERS_BACK);
  const previousTopic = refersBack ? findTopic(previous?.topicId ?? null) : undefined;
  return [previousTopic ?? best?.topic ?? []].flat();
}
