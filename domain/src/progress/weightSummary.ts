import type { DatedValue } from './series';
import type { Profile } from '../records';

export interface GoalProgress {
  goalWeightKg: number;
  /** Zero once the goal is reached. */
  remainingKg: number;
  /** The share of the way from the first weight to the goal, from 0 to 1. */
  fraction: number;
}

export interface WeightSummary {
  first: DatedValue;
  latest: DatedValue;
  /** Negative for a loss. */
  changeKg: number;
  changePercent: number;
  /** Null while the goal is suspended. */
  goal: GoalProgress | null;
}

/** `weights` is a daily series, and needs to hold only the first and latest weigh-ins. */
export function summarizeWeight(
  weights: readonly DatedValue[],
  profile: Pick<Profile, 'goalWeightKg' | 'isPregnantOrBreastfeeding'>,
): WeightSummary | null {
  const [first] = weights;
  const latest = weights.at(-1);
  if (!first || !latest) return null;
  const { goalWeightKg, isPregnantOrBreastfeeding } = profile;
  const changeKg = latest.value - first.value;
  const remainingKg = Math.max(0, latest.value - goalWeightKg);
  const lostKg = Math.max(0, -changeKg);
  const fraction = remainingKg === 0 ? 1 : lostKg / (lostKg + remainingKg);
  return {
    first,
    latest,
    changeKg,
    changePercent: (100 * changeKg) / first.value,
    goal: isPregnantOrBreastfeeding ? null : { goalWeightKg, remainingKg, fraction },
  };
}
