import { BODY_CUES } from './body';
import { EATING_CUES } from './eating';
import { LIFE_CUES } from './life';
import { SYMPTOM_CUES } from './symptoms';
import type { TopicCues } from '../types';

/** By topic id, in the pattern language of the domain's `patterns.ts`. Of two equal scores, the earlier wins. */
export const TOPIC_CUES: Readonly<Record<string, TopicCues>> = {
  ...SYMPTOM_CUES,
  ...BODY_CUES,
  ...EATING_CUES,
  ...LIFE_CUES,
};
