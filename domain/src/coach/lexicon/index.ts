import { BODY_CONCEPTS } from './body';
import { FOOD_CONCEPTS } from './foods';
import { GRAMMAR_CONCEPTS } from './grammar';
import { MEDICINE_CONCEPTS } from './medicines';
import { NUMBER_CONCEPTS } from './numbers';
import { SIGNAL_CONCEPTS } from './signals';
import type { PatternList } from '../language/patterns';

/** The concepts that a pattern can name with `@`. Words are in the canonical spelling of `rewrites.ts`. */
export const LEXICON: Readonly<Record<string, PatternList>> = {
  ...GRAMMAR_CONCEPTS,
  ...BODY_CONCEPTS,
  ...MEDICINE_CONCEPTS,
  ...FOOD_CONCEPTS,
  ...NUMBER_CONCEPTS,
  ...SIGNAL_CONCEPTS,
};
