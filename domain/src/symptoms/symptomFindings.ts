import { sumBy } from '../quantities';

export type SymptomFinding =
  | { kind: 'peak'; firstDay: number; lastDay: number }
  | { kind: 'change'; recentDayCount: number; earlierDayCount: number; spanDays: number };

/** The totals of one day since the shot. */
export interface ShotDayTotals {
  logCount: number;
  /** The dates on which the symptom was logged. Repeated logs on a date are not independent. */
  symptomDayCount: number;
  /** The dates on which it could have been logged. */
  observedDayCount: number;
}

const MIN_FINDING_DAY_COUNT = 5;
const MIN_FINDING_SHOT_COUNT = 3;
/** About 5% shared between the 13 one-day and two-day windows of a week. */
const PEAK_SIGNIFICANCE = 0.004;
const CHANGE_SIGNIFICANCE = 0.025;

function computeLogBinomial(total: number, chosen: number): number {
  let result = 0;
  for (let index = 1; index <= chosen; index += 1) {
    result += Math.log((total - chosen + index) / index);
  }
  return result;
}

type DayCounts = Pick<ShotDayTotals, 'symptomDayCount' | 'observedDayCount'>;

/**
 * Fisher's exact test, one-sided: the probability that `part` holds at least its number of symptom
 * days if the symptom days of `whole` fall on its observed days at random.
 */
function computeExcessProbability(part: DayCounts, whole: DayCounts): number {
  const otherDayCount = whole.observedDayCount - part.observedDayCount;
  const logTotal = computeLogBinomial(whole.observedDayCount, whole.symptomDayCount);
  const maximumCount = Math.min(part.observedDayCount, whole.symptomDayCount);
  let probability = 0;
  for (let count = part.symptomDayCount; count <= maximumCount; count += 1) {
    probability += Math.exp(
      computeLogBinomial(part.observedDayCount, count) +
        computeLogBinomial(otherDayCount, whole.symptomDayCount - count) -
        logTotal,
    );
  }
  return probability;
}

function sumDayCounts(days: readonly DayCounts[]): DayCounts {
  return {
    symptomDayCount: sumBy(days, (day) => day.symptomDayCount),
    observedDayCount: sumBy(days, (day) => day.observedDayCount),
  };
}

/** Returns the day, or else the two adjacent days, on which a symptom is too frequent for chance. */
export function findSymptomPeak(days: readonly ShotDayTotals[]): SymptomFinding | null {
  const whole = sumDayCounts(days);
  const shotCount = Math.max(0, ...days.map((day) => day.observedDayCount));
  if (whole.symptomDayCount < MIN_FINDING_DAY_COUNT || shotCount < MIN_FINDING_SHOT_COUNT) {
    return null;
  }
  for (const width of [1, 2]) {
    for (let firstDay = 0; firstDay + width <= days.length; firstDay += 1) {
      const inside = days.slice(firstDay, firstDay + width);
      const outside = days.filter((day) => !inside.includes(day));
      // The sentence has to agree with the chart, whose bars count logs.
      const hasTallestBars = inside.every((day) =>
        outside.every((other) => day.logCount > other.logCount),
      );
      if (
        hasTallestBars &&
        computeExcessProbability(sumDayCounts(inside), whole) < PEAK_SIGNIFICANCE
      ) {
        return { kind: 'peak', firstDay, lastDay: firstDay + width - 1 };
      }
    }
  }
  return null;
}

/** Compares the later half of `dailyLogCounts` with the half before it. */
export function findSymptomChange(dailyLogCounts: readonly number[]): SymptomFinding | null {
  const spanDays = Math.floor(dailyLogCounts.length / 2);
  const recentDayCount = dailyLogCounts.slice(-spanDays).filter(Boolean).length;
  const earlierDayCount = dailyLogCounts.slice(-2 * spanDays, -spanDays).filter(Boolean).length;
  const symptomDayCount = recentDayCount + earlierDayCount;
  if (symptomDayCount < MIN_FINDING_DAY_COUNT) return null;
  const probability = computeExcessProbability(
    { symptomDayCount: Math.max(recentDayCount, earlierDayCount), observedDayCount: spanDays },
    { symptomDayCount, observedDayCount: 2 * spanDays },
  );
  return probability < CHANGE_SIGNIFICANCE
    ? { kind: 'change', recentDayCount, earlierDayCount, spanDays }
    : null;
}
