import { createMessageParser } from '@evenweek/domain';

import {
  FOLLOW_UP_CUES,
  INSTRUCTION_CUES,
  PERSONAL_FACT_CUES,
} from '../../../content/coach/conversation';
import { TOPIC_CUES } from '../../../content/coach/cues';
import { CUISINE_KINDS } from '../../../content/coach/food/cuisines';
import { VENUE_KINDS } from '../../../content/coach/food/venues';

export const RESTAURANT_KINDS = [...VENUE_KINDS, ...CUISINE_KINDS];

/** Parses a message, correcting typos towards the words that select a topic. */
export const parseQuestion = createMessageParser(() => [
  ...Object.values(TOPIC_CUES).flatMap(({ cues, hints = '' }) => [cues, hints]),
  ...RESTAURANT_KINDS.map((kind) => kind.cues),
  ...Object.values(FOLLOW_UP_CUES),
  PERSONAL_FACT_CUES,
  INSTRUCTION_CUES,
]);
