import { BODY_TOPICS } from './body';
import { DIGESTION_TOPICS } from './digestion';
import { EATING_TOPICS } from './eating';
import { LIFE_TOPICS } from './life';
import { NUTRITION_TOPICS } from './nutrition';
import { WEIGHT_TOPICS } from './weight';
import { WELLBEING_TOPICS } from './wellbeing';
import type { CoachTopic } from '../types';

export const COACH_TOPICS: readonly CoachTopic[] = [
  ...BODY_TOPICS,
  ...WEIGHT_TOPICS,
  ...DIGESTION_TOPICS,
  ...WELLBEING_TOPICS,
  ...NUTRITION_TOPICS,
  ...EATING_TOPICS,
  ...LIFE_TOPICS,
];
