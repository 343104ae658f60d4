import { HOUR_MS } from '../time';
import { solveAbsorptionRatio } from './absorption';

export interface CurveDose {
  takenAtMs: number;
  doseMg: number;
  halfLifeHours: number;
}

/** One exponential of the sum. Its amounts are negative for medicine that is not yet absorbed. */
interface CurveTerm {
  decayPerMs: number;
  /** The term's value immediately after each dose. */
  amountsMg: number[];
}

/**
 * The level as a sum of exponentials with running totals, so that building it is linear in the
 * number of doses and reading it does not depend on them. Plain data: a worklet can capture it.
 */
export interface LevelCurve {
  doseTimesMs: number[];
  terms: CurveTerm[];
}

const MAX_NEWTON_STEP_COUNT = 20;
const PEAK_TOLERANCE_MS = 1;

function buildTerm(
  doses: readonly CurveDose[],
  halfLifeHours: number,
  decayPerMs: number,
  coefficient: number,
): CurveTerm {
  let amountMg = 0;
  let previousMs = doses[0]?.takenAtMs ?? 0;
  const amountsMg = doses.map((dose) => {
    amountMg *= Math.exp(-decayPerMs * (dose.takenAtMs - previousMs));
    if (dose.halfLifeHours === halfLifeHours) amountMg += coefficient * dose.doseMg;
    previousMs = dose.takenAtMs;
    return amountMg;
  });
  return { decayPerMs, amountsMg };
}

/** `doses` are in ascending time order. A null `timeToPeakHours` absorbs each dose instantly. */
export function buildLevelCurve(
  doses: readonly CurveDose[],
  timeToPeakHours: number | null,
): LevelCurve {
  const halfLivesHours = [...new Set(doses.map((dose) => dose.halfLifeHours))];
  const terms = halfLivesHours.flatMap((halfLifeHours) => {
    const eliminationPerMs = Math.LN2 / (halfLifeHours * HOUR_MS);
    if (timeToPeakHours === null) return [buildTerm(doses, halfLifeHours, eliminationPerMs, 1)];
    const rateRatio = solveAbsorptionRatio(halfLifeHours, timeToPeakHours);
    const coefficient = rateRatio / (rateRatio - 1);
    return [
      buildTerm(doses, halfLifeHours, eliminationPerMs, coefficient),
      buildTerm(doses, halfLifeHours, eliminationPerMs * rateRatio, -coefficient),
    ];
  });
  return { doseTimesMs: doses.map((dose) => dose.takenAtMs), terms };
}

/** Returns the index of the last of the ascending `values` that is at most `limit`, or -1. */
export function findLastIndexAtMost(values: readonly number[], limit: number): number {
  'worklet';
  let lowerIndex = 0;
  let upperIndex = values.length;
  while (lowerIndex < upperIndex) {
    const middleIndex = (lowerIndex + upperIndex) >>> 1;
    if ((values[middleIndex] ?? Infinity) <= limit) lowerIndex = middleIndex + 1;
    else upperIndex = middleIndex;
  }
  return lowerIndex - 1;
}

/** Returns the level in mg at `atMs`, counting the doses up to and including `doseIndex`. */
export function evaluateAfterDose(curve: LevelCurve, doseIndex: number, atMs: number): number {
  'worklet';
  if (doseIndex < 0) return 0;
  const elapsedMs = atMs - (curve.doseTimesMs[doseIndex] ?? atMs);
  let levelMg = 0;
  for (const { amountsMg, decayPerMs } of curve.terms) {
    levelMg += (amountsMg[doseIndex] ?? 0) * Math.exp(-decayPerMs * elapsedMs);
  }
  return Math.max(0, levelMg);
}

/** Returns the level in mg at `atMs`, including a dose taken at that instant. */
export function evaluateLevelCurve(curve: LevelCurve, atMs: number): number {
  'worklet';
  return evaluateAfterDose(curve, findLastIndexAtMost(curve.doseTimesMs, atMs), atMs);
}

/**
 * Returns the instant at which the level is highest between dose `doseIndex` and the next dose or
 * `endMs`. Applies Newton's method to ln(absorption / elimination), which is linear in time for one
 * half-life, so that the first step is exact.
 */
export function findPeakTimeMs(curve: LevelCurve, doseIndex: number, endMs: number): number {
  const doseTimeMs = curve.doseTimesMs[doseIndex] ?? endMs;
  const durationMs = Math.min(curve.doseTimesMs[doseIndex + 1] ?? endMs, endMs) - doseTimeMs;
  let elapsedMs = 0;
  for (let step = 0; step < MAX_NEWTON_STEP_COUNT; step += 1) {
    let absorption = 0;
    let absorptionSlope = 0;
    let elimination = 0;
    let eliminationSlope = 0;
    for (const { amountsMg, decayPerMs } of curve.terms) {
      const flow = (amountsMg[doseIndex] ?? 0) * decayPerMs * Math.exp(-decayPerMs * elapsedMs);
      if (flow < 0) {
        absorption -= flow;
        absorptionSlope -= flow * decayPerMs;
      } else {
        elimination += flow;
        eliminationSlope += flow * decayPerMs;
      }
    }
    if (absorption === 0) break;
    const stepMs =
      Math.log(absorption / elimination) /
      (absorptionSlope / absorption - eliminationSlope / elimination);
    const previousMs = elapsedMs;
    elapsedMs = Math.max(0, Math.min(durationMs, elapsedMs + stepMs));
    if (Math.abs(elapsedMs - previousMs) < PEAK_TOLERANCE_MS) break;
  }
  return doseTimeMs + elapsedMs;
}

/** Returns the highest level in mg up to `endMs`. */
export function findPeakLevelMg(curve: LevelCurve, endMs: number): number {
  const lastDoseIndex = findLastIndexAtMost(curve.doseTimesMs, endMs);
  let peakMg = 0;
  for (let doseIndex = 0; doseIndex <= lastDoseIndex; doseIndex += 1) {
    const peakTimeMs = findPeakTimeMs(curve, doseIndex, endMs);
    peakMg = Math.max(peakMg, evaluateAfterDose(curve, doseIndex, peakTimeMs));
  }
  return peakMg;
}
