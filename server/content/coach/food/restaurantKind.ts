import type { PatternList } from '@evenweek/domain';

import type { Dish } from './ingredients';

export interface RestaurantKind {
  id: string;
  /** Opens the sentence that introduces the orders. */
  introduction: string;
  /** Its cuisines, signature dishes and chains. */
  cues: PatternList;
  tip: string;
  dishes: readonly Dish[];
}
